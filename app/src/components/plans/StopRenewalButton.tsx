import { useState, type ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { Button, DestructiveActionDialog } from '../common';

export function StopRenewalButton({ periodEndMs }: { periodEndMs: number }): ReactElement {
  const strings = useStrings().plans;
  const { formatFullDate } = useDateFormat();
  const isOffline = useIsOffline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        variant="link"
        size="small"
        label={strings.stopRenewal}
        onPress={() => setIsDialogVisible(true)}
        isDisabled={isOffline}
      />
      {isDialogVisible && (
        <DestructiveActionDialog
          action="cancelSubscription"
          input={{}}
          icon="card-outline"
          title={strings.stopRenewalTitle}
          message={strings.stopRenewalMessage(formatFullDate(periodEndMs))}
          confirmLabel={strings.stopRenewal}
          cancelLabel={strings.keepPlan}
          successMessage={strings.renewalStopped}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
