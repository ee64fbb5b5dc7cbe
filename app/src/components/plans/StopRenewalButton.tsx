import { useState, type ReactElement } from 'react';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { Button, ConfirmDialog, showToast } from '../common';

export function StopRenewalButton({ periodEndMs }: { periodEndMs: number }): ReactElement {
  const strings = useStrings().plans;
  const { formatFullDate } = useDateFormat();
  const cancelSubscription = useSellerAction('cancelSubscription', { shouldToastError: false });
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function stopRenewal(): Promise<void> {
    const result = await cancelSubscription.run({});
    if (!result.isSuccess) return;
    setIsDialogVisible(false);
    showToast(strings.renewalStopped, 'success');
  }

  return (
    <>
      <Button
        variant="link"
        size="small"
        label={strings.stopRenewal}
        onPress={() => setIsDialogVisible(true)}
        isDisabled={cancelSubscription.isDisabled}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon="card-outline"
        title={strings.stopRenewalTitle}
        message={strings.stopRenewalMessage(formatFullDate(periodEndMs))}
        confirmLabel={strings.stopRenewal}
        cancelLabel={strings.keepPlan}
        isDestructive
        isLoading={cancelSubscription.isPending}
        error={cancelSubscription.errorMessage}
        onConfirm={() => void stopRenewal()}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
