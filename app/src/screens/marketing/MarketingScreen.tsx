import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, HeroCard, ListGroup, ListRow, Screen } from '../../components/common';
import { MostWatchedClips } from '../../components/marketing/MostWatchedClips';
import { spacing } from '../../constants';
import { useOpenStore } from '../../hooks/marketing/useOpenStore';
import { useIsOwner, useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

export function MarketingScreen({ navigation }: StackScreenProps<'Marketing'>): ReactElement {
  const strings = useStrings().marketing;
  const store = useStore();
  const isOwner = useIsOwner();
  const { openStore, isPending, isDisabled } = useOpenStore();
  const inviteSummary = store.invite_points_enabled
    ? strings.invitePoints.summaryOn(store.invite_points_amount)
    : strings.invitePoints.summaryOff;

  return (
    <Screen title={strings.title} subtitle={strings.subtitle}>
      <HeroCard style={styles.hero}>
        <AppText variant="headline" role="heading">
          {strings.heroTitle}
        </AppText>
        <AppText color="body">{strings.heroMessage}</AppText>
        <Button
          label={strings.viewStore}
          icon="storefront-outline"
          variant="accent"
          isLoading={isPending}
          isDisabled={isDisabled}
          onPress={openStore}
          style={styles.heroButton}
        />
      </HeroCard>
      <ListGroup>
        <ListRow
          icon="film-outline"
          tone="pink"
          title={strings.clips.title}
          subtitle={strings.clips.summary}
          onPress={() => navigation.navigate('Clips')}
        />
        <ListRow
          icon="gift-outline"
          tone="accent"
          title={strings.invitePoints.title}
          subtitle={isOwner ? inviteSummary : strings.ownerOnly}
          isDisabled={!isOwner}
          onPress={() => navigation.navigate('InvitePoints')}
        />
        <ListRow
          icon="layers-outline"
          tone="violet"
          title={strings.mainPage.title}
          subtitle={isOwner ? strings.mainPage.summary : strings.ownerOnly}
          isDisabled={!isOwner}
          onPress={() => navigation.navigate('MainPageEditor')}
        />
      </ListGroup>
      <MostWatchedClips />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
  heroButton: { marginTop: spacing.md },
});
