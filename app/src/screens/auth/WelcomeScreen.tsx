import { IDENTITY_PROVIDER_NAMES } from '@dangol/domain';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '../../components/auth/LegalLinks';
import { SignInStatusBanner } from '../../components/auth/SignInStatusBanner';
import { WelcomeIllustration } from '../../components/auth/WelcomeIllustration';
import { AppText, Button, ThemeProvider } from '../../components/common';
import { colors, darkTheme, spacing } from '../../constants';
import { useProviderSignIn } from '../../hooks/auth/useProviderSignIn';
import { useLanguage, useLanguageOverride, useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

const APP_MARK = require('../../../assets/mark.png') as number;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactElement {
  const { auth, settings } = useStrings();
  const insets = useSafeAreaInsets();
  const { pendingProvider, isSlow, errorMessage, signIn, retry } = useProviderSignIn();
  const [, setLanguage] = useLanguageOverride();
  const otherLanguage = useLanguage() === 'ko' ? 'en' : 'ko';
  const isBlocked = pendingProvider !== null && !isSlow;

  return (
    <ThemeProvider name="dark">
      <LinearGradient
        colors={[colors.heroGradientEnd, colors.header, darkTheme.background]}
        style={styles.screen}
      >
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <View style={styles.topBar}>
            <Image source={APP_MARK} accessibilityLabel="" style={styles.mark} />
            <AppText variant="headline" weight="bold" style={styles.appName}>
              {auth.appName}
            </AppText>
            <Button
              label={settings.languageNames[otherLanguage]}
              icon="globe-outline"
              variant="link"
              size="small"
              onPress={() => setLanguage(otherLanguage)}
            />
          </View>
          <WelcomeIllustration />
          <View style={styles.pitch}>
            <AppText variant="display" role="heading" align="center" style={styles.headline}>
              {auth.headline}
              {'\n'}
              <AppText variant="display" color="accent" style={styles.headline}>
                {auth.headlineEmphasis}
              </AppText>
            </AppText>
            <AppText color="body" align="center">
              {auth.pitch}
            </AppText>
          </View>
          <View style={styles.actions}>
            <SignInStatusBanner errorMessage={errorMessage} isSlow={isSlow} onRetry={retry} />
            {IDENTITY_PROVIDER_NAMES.map((provider) => (
              <Button
                key={provider}
                label={auth.continueWith(auth.providerNames[provider])}
                icon={`logo-${provider}`}
                isLoading={pendingProvider === provider}
                isDisabled={isBlocked}
                onPress={() => signIn(provider)}
              />
            ))}
            <Button
              label={auth.continueWithPhone}
              icon="phone-portrait-outline"
              variant="accent"
              isDisabled={isBlocked}
              onPress={() => navigation.navigate('PhoneSignIn')}
            />
          </View>
          <LegalLinks />
        </ScrollView>
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, overflow: 'hidden' },
  topBar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  // The image has the splash screen's wide transparent margin.
  mark: { width: 60, height: 60, marginVertical: -spacing.sm, marginRight: -spacing.sm },
  appName: { flex: 1 },
  pitch: { gap: 6, paddingTop: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  headline: { lineHeight: 40 },
  actions: { gap: 10, paddingHorizontal: spacing.xl },
});
