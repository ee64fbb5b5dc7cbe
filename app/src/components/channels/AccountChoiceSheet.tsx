import type { ChannelAccountChoice } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, spacing } from '../../constants';
import type { ChannelConnection } from '../../hooks/channels/useChannelConnection';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Banner, Button, Icon, IconTile, Sheet, Touchable } from '../common';

interface AccountOptionProps {
  account: ChannelAccountChoice;
  isSelected: boolean;
  onSelect: () => void;
}

function AccountOption({ account, isSelected, onSelect }: AccountOptionProps): ReactElement {
  const strings = useStrings().channels.pageChoice;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!account.isEligible}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <IconTile icon="flag" tone={account.isEligible ? 'info' : 'neutral'} size={40} isRound />
      <View style={styles.texts}>
        <AppText variant="subtitle" color={account.isEligible ? 'text' : 'secondary'} numberOfLines={2}>
          {account.name}
        </AppText>
        {!account.isEligible && (
          <AppText variant="caption" color="secondary">
            {strings.ineligible}
          </AppText>
        )}
      </View>
      {account.isEligible ? (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.primary : undefined}
        />
      ) : (
        <Icon name="lock-closed-outline" />
      )}
    </Touchable>
  );
}

/** Opens by itself when a consent covers several Pages. */
export function AccountChoiceSheet({ connection }: { connection: ChannelConnection }): ReactElement | null {
  const strings = useStrings().channels.pageChoice;
  const isOffline = useIsOffline();
  const [tappedAccountId, setTappedAccountId] = useState<string | null>(null);
  if (!connection.accountChoice) return null;

  const { accounts } = connection.accountChoice;
  const eligibleAccounts = accounts.filter(({ isEligible }) => isEligible);
  const selectedAccount =
    eligibleAccounts.find(({ accountId }) => accountId === tappedAccountId) ?? eligibleAccounts[0];
  return (
    <Sheet
      isVisible
      title={strings.title}
      onClose={connection.cancelAccountChoice}
      footer={
        <>
          {connection.failure && <Banner tone="danger" message={connection.failure.message} />}
          <Button
            label={strings.confirm}
            isLoading={connection.connectingKind !== null}
            isDisabled={!selectedAccount || isOffline}
            onPress={() => selectedAccount && connection.chooseAccount(selectedAccount.accountId)}
          />
        </>
      }
    >
      <AppText variant="bodySmall" color="body">
        {strings.description}
      </AppText>
      <View role="radiogroup" aria-label={strings.title} style={styles.options}>
        {accounts.map((account) => (
          <AccountOption
            key={account.accountId}
            account={account}
            isSelected={account === selectedAccount}
            onSelect={() => setTappedAccountId(account.accountId)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: lightTheme.border,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: 1 },
});
