import { formatWon } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { useBroadcastTotals } from '../../hooks/console/useOrderFeed';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { Banner, Button, ConfirmDialog } from '../common';

function TotalsSoFar(): ReactElement | null {
  const { end } = useStrings().console;
  const totals = useBroadcastTotals();
  if (!totals) return null;
  return (
    <Banner
      tone="primary"
      icon="wallet-outline"
      message={end.totals(totals.order_count, formatWon(totals.net_krw))}
    />
  );
}

/** The screen moves to the settlement when the broadcast document says `ended`, whoever ended it. */
export function EndBroadcastButton({ broadcastId }: { broadcastId: string }): ReactElement {
  const { end } = useStrings().console;
  const endAction = useSellerAction('endBroadcast', { shouldToastError: false });
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    endAction.clearError();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={end.button}
        variant="dangerOutline"
        size="small"
        isDisabled={endAction.isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="stop-circle-outline"
        title={end.title}
        message={end.message}
        confirmLabel={end.confirm}
        cancelLabel={end.cancel}
        isLoading={endAction.isPending}
        isConfirmDisabled={endAction.isDisabled}
        error={endAction.errorMessage}
        onConfirm={() => void endAction.run({ broadcastId })}
        onCancel={closeDialog}
      >
        <TotalsSoFar />
      </ConfirmDialog>
    </>
  );
}
