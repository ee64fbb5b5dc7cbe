import { getStoreStatus, getTrialDaysLeft } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsOwner, useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { Banner } from '../common';

/** The trial countdown, or the reason why the store cannot go live. A paying store has no banner. */
export function StoreStatusBanner({ nowMs }: { nowMs: number }): ReactElement | null {
  const strings = useStrings().home;
  const navigation = useNavigation();
  const store = useStore();
  const isOwner = useIsOwner();
  const plansAction = isOwner
    ? { label: strings.seePlans, onPress: () => navigation.navigate('Plans') }
    : undefined;
  // The estimate of the server's time may trail a store created a moment ago, which would round up to 16 days.
  const trialDaysLeft = getTrialDaysLeft(store.trial_ends_at, Math.max(nowMs, store.created_at));

  switch (getStoreStatus(store, nowMs)) {
    case 'active':
      return null;
    case 'trial':
      return (
        <Banner
          tone="accent"
          icon="time-outline"
          message={`${strings.freeTrial} · ${strings.daysLeft(trialDaysLeft)}`}
          action={plansAction}
        />
      );
    case 'suspended':
      return (
        <Banner
          tone="danger"
          title={store.paid_until === null ? strings.trialEnded : strings.planEnded}
          message={isOwner ? strings.suspendedForOwner : strings.suspendedForStaff}
          action={plansAction}
        />
      );
    case 'deleted_requested':
      return (
        <Banner
          tone="danger"
          title={strings.deletionRequested}
          message={strings.deletionRequestedMessage}
          action={
            isOwner ? { label: strings.review, onPress: () => navigation.navigate('DeleteStore') } : undefined
          }
        />
      );
  }
}
