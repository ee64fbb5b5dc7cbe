import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  HeroCard,
  ListGroup,
  ListRow,
  Pill,
  Screen,
  SectionTitle,
  StoreLogo,
} from '../../components/common';
import { spacing } from '../../constants';
import { useIsOwner, useStaffMember, useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { common, more } = useStrings();
  const store = useStore();
  const member = useStaffMember();
  const isOwner = useIsOwner();

  return (
    <Screen title={common.tabs.More} subtitle={more.subtitle}>
      <HeroCard style={styles.hero}>
        <StoreLogo name={store.name} logoUrl={store.logo_url} brandColor={store.brand_color} size={56} />
        <View style={styles.heroTexts}>
          <AppText variant="heading" numberOfLines={2}>
            {store.name}
          </AppText>
          <AppText variant="bodySmall" color="body" numberOfLines={1}>
            {member.display_name}
          </AppText>
        </View>
        <Pill label={common.roles[member.role]} tone="accent" />
      </HeroCard>

      <SectionTitle title={more.growSection} />
      <ListGroup>
        <ListRow
          icon="people-outline"
          tone="success"
          {...more.customers}
          onPress={() => navigation.navigate('Customers')}
        />
        <ListRow
          icon="megaphone-outline"
          tone="pink"
          {...more.marketing}
          onPress={() => navigation.navigate('Marketing')}
        />
        <ListRow
          icon="share-social-outline"
          tone="info"
          {...more.channels}
          onPress={() => navigation.navigate('Channels')}
        />
      </ListGroup>

      <SectionTitle title={more.manageSection} />
      <ListGroup>
        {isOwner && (
          <ListRow
            icon="ribbon-outline"
            tone="accent"
            {...more.plans}
            onPress={() => navigation.navigate('Plans')}
          />
        )}
        <ListRow
          icon="settings-outline"
          tone="neutral"
          {...(isOwner ? more.ownerSettings : more.staffSettings)}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heroTexts: { flex: 1 },
});
