import type { ChannelCondition } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../constants';
import type { ChannelSummary } from '../../hooks/channels/useChannelOverview';
import { useIsOwner } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { Banner, Button, Card, Icon, Pill, Touchable } from '../common';
import { ChannelHeading } from './ChannelHeading';

const CONDITION_TONES: Record<ChannelCondition, Tone> = {
  always_on: 'neutral',
  connected: 'success',
  chat_paused: 'warning',
  not_streaming: 'warning',
  needs_reconnect: 'danger',
  disconnected: 'neutral',
  not_configured: 'neutral',
};

interface ChannelCardProps {
  summary: ChannelSummary;
  /** Why the latest attempt to connect failed. */
  failureMessage: string | null;
  isConnecting: boolean;
  isDisabled: boolean;
  onConnect: () => void;
  onOpenDetails: () => void;
}

export function ChannelCard({
  summary,
  failureMessage,
  isConnecting,
  isDisabled,
  onConnect,
  onOpenDetails,
}: ChannelCardProps): ReactElement {
  const strings = useStrings().channels;
  const isOwner = useIsOwner();
  const { kind, name, description, condition, channel, problem } = summary;
  const hasDetails = channel !== null && kind !== 'store';
  const buttonProps = { size: 'small', isLoading: isConnecting, isDisabled, onPress: onConnect } as const;
  const canConnect = isOwner && condition === 'disconnected';
  const statusTone = problem?.needsReconnect ? 'danger' : CONDITION_TONES[condition];

  const heading = (
    <ChannelHeading
      kind={kind}
      title={name}
      description={description}
      badge={!canConnect && <Pill label={strings.statuses[condition]} tone={statusTone} />}
      trailing={
        canConnect ? (
          <Button
            {...buttonProps}
            variant="outline"
            label={strings.connect}
            accessibilityLabel={strings.connectChannel(name)}
          />
        ) : (
          hasDetails && <Icon name="chevron-forward" size={18} />
        )
      }
    />
  );

  return (
    <Card style={styles.card} testID={`channel-${kind}`}>
      {hasDetails ? <Touchable onPress={onOpenDetails}>{heading}</Touchable> : heading}
      {problem && <Banner tone={problem.needsReconnect ? 'danger' : 'warning'} message={problem.message} />}
      {failureMessage ? <Banner tone="danger" message={failureMessage} /> : null}
      {isOwner && problem?.needsReconnect && (
        <Button
          {...buttonProps}
          label={strings.reconnect}
          accessibilityLabel={strings.reconnectChannel(name)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
