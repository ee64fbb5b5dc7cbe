import { useState, type ReactElement } from 'react';
import { SetupSkeleton } from '../../components/auth/SetupSkeleton';
import { StoreSetupForm } from '../../components/auth/StoreSetupForm';
import { QueryFallback, Screen, type HeaderProps } from '../../components/common';
import { AccountSheet } from '../../components/settings/AccountGroup';
import { useSellerQuery } from '../../hooks/useSellerQuery';
import { useStrings } from '../../hooks/useStrings';

/** Offers the form only after the server has found no invite, so that invited staff never create a store by mistake. */
export function StoreSetupScreen(): ReactElement {
  const { storeSetup, settings } = useStrings();
  const inviteMatch = useSellerQuery('acceptEmailInvite', {});
  const [isAccountSheetVisible, setIsAccountSheetVisible] = useState(false);
  // Latched, so that a later check that fails on a weak connection does not discard what was typed.
  const [isFormOffered, setIsFormOffered] = useState(false);
  if (!isFormOffered && inviteMatch.output?.storeId === null) setIsFormOffered(true);
  const actions: HeaderProps['actions'] = [
    { icon: 'person-outline', label: settings.account.title, onPress: () => setIsAccountSheetVisible(true) },
  ];

  return (
    <>
      {isFormOffered ? (
        <StoreSetupForm header={{ title: storeSetup.title, subtitle: storeSetup.subtitle, actions }} />
      ) : (
        <Screen title={storeSetup.welcome} subtitle={storeSetup.checkingInvites} actions={actions}>
          {/* After a match the skeleton stays until the session's listener opens the store. */}
          <QueryFallback
            query={{ ...inviteMatch, isLoading: inviteMatch.errorMessage === null }}
            skeleton={<SetupSkeleton />}
          />
        </Screen>
      )}
      <AccountSheet isVisible={isAccountSheetVisible} onClose={() => setIsAccountSheetVisible(false)} />
    </>
  );
}
