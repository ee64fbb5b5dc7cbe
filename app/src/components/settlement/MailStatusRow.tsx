import type { Settlement } from '@dangol/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { Button, ListRow } from '../common';

const MAIL_APPEARANCES = {
  sending: { icon: 'paper-plane-outline', tone: 'info' },
  sent: { icon: 'mail-outline', tone: 'success' },
  failed: { icon: 'mail-unread-outline', tone: 'danger' },
} as const;

/** `settlement` is null in the moment between the end and the first statement. */
export function MailStatusRow({ settlement }: { settlement: Settlement | null }): ReactElement {
  const strings = useStrings().settlement;
  const { formatRecentTime } = useDateFormat();
  const resend = useSellerAction('resendSettlement');
  const spinner = <ActivityIndicator color={colors.primary} aria-hidden />;
  if (!settlement) {
    return (
      <ListRow
        {...MAIL_APPEARANCES.sending}
        title={strings.preparingStatement}
        subtitle={strings.preparingMessage}
        trailing={spinner}
      />
    );
  }

  const { mail_status: status, sent_to: address, sent_at: sentAtMs } = settlement;
  const resendButton = (
    <Button
      label={strings.resend}
      variant="link"
      size="small"
      isLoading={resend.isPending}
      isDisabled={resend.isDisabled}
      onPress={() => void resend.run({ settlementId: settlement.id })}
    />
  );
  return (
    <ListRow
      {...MAIL_APPEARANCES[status]}
      title={strings.mailStatuses[status]}
      subtitle={
        status === 'sent' && sentAtMs !== null ? `${address}\n${formatRecentTime(sentAtMs)}` : address
      }
      isDestructive={status === 'failed'}
      trailing={status === 'sending' ? spinner : resendButton}
    />
  );
}
