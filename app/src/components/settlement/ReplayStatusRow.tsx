import type { Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStrings } from '../../hooks/useStrings';
import { Button, ListRow } from '../common';

function ReplayAction({ broadcast }: { broadcast: Broadcast }): ReactElement | null {
  const { settlement: strings, common } = useStrings();
  const { openUrl } = useDeviceActions();
  const retry = useSellerAction('retryReplay');
  const { vod_url: replayUrl, replay_status: status } = broadcast;

  if (replayUrl)
    return <Button label={strings.watch} variant="link" size="small" onPress={() => openUrl(replayUrl)} />;
  if (status === 'processing') return <ActivityIndicator color={colors.primary} aria-hidden />;
  if (status !== 'failed') return null;
  return (
    <Button
      label={common.retry}
      variant="link"
      size="small"
      isLoading={retry.isPending}
      isDisabled={retry.isDisabled}
      onPress={() => void retry.run({ broadcastId: broadcast.id })}
    />
  );
}

export function ReplayStatusRow({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { title, message } = useStrings().settlement.replayStatuses[broadcast.replay_status];
  const hasFailed = broadcast.replay_status === 'failed';
  return (
    <ListRow
      icon={hasFailed ? 'alert-circle-outline' : 'play-outline'}
      tone="violet"
      title={title}
      subtitle={message}
      isDestructive={hasFailed}
      trailing={<ReplayAction broadcast={broadcast} />}
    />
  );
}
