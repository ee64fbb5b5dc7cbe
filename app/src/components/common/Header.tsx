import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants';
import { useAppSelector } from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { useIsTabScreen } from '../../navigation/useIsTabScreen';
import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';
import { StoreLogo } from './StoreLogo';
import { ThemeProvider } from './ThemeProvider';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: readonly Omit<IconButtonProps, 'variant'>[];
  /** Replaces the default back navigation, and shows the arrow on any screen. */
  onBack?: () => void;
}

/** The navy header: the store's logo on a tab, a back arrow on a pushed screen. */
export function Header({ title, subtitle, actions = [], onBack }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const strings = useStrings();
  const store = useAppSelector((state) => state.session.store);
  const isTabScreen = useIsTabScreen();
  const hasBackButton = onBack !== undefined || (!isTabScreen && navigation.canGoBack());

  return (
    <ThemeProvider name="dark">
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.row}>
          {hasBackButton && (
            <View style={styles.backButton}>
              <IconButton
                icon="arrow-back"
                label={strings.common.back}
                onPress={onBack ?? (() => navigation.goBack())}
              />
            </View>
          )}
          {!hasBackButton && store && (
            <StoreLogo name={store.name} logoUrl={store.logo_url} brandColor={store.brand_color} />
          )}
          <View style={styles.titles}>
            <AppText variant="heading" role="heading" numberOfLines={1}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" numberOfLines={1} style={styles.subtitle}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={styles.actions}>
            {actions.map((action) => (
              <IconButton key={action.label} {...action} variant="translucent" />
            ))}
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.header },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  backButton: { marginLeft: -10, marginRight: -spacing.sm },
  titles: { flex: 1 },
  subtitle: { color: colors.textOnHeaderSecondary },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
