import type { Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import { useSellerQuery } from '../../hooks/useSellerQuery';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStrings } from '../../hooks/useStrings';
import { Banner, FormSection, ListGroup, ListRow, Skeleton } from '../common';
import { EncoderSettingsCard } from './EncoderSettingsCard';

/** The server URL, stream key and public link. A key that anyone replaces is fetched again. */
export function EncoderConnection({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { broadcasts, common } = useStrings();
  const strings = broadcasts.encoder;
  const { shareText } = useDeviceActions();
  const isOffline = useIsOffline();
  const {
    output: settings,
    errorMessage,
    retry,
  } = useSellerQuery('getEncoderSettings', { broadcastId: broadcast.id }, broadcast.stream_key);

  if (settings) {
    return (
      <>
        <EncoderSettingsCard broadcastId={broadcast.id} settings={settings} />
        <ListGroup>
          <ListRow
            icon="megaphone-outline"
            tone="accent"
            title={strings.invite}
            subtitle={strings.inviteHint}
            onPress={() => shareText(`${broadcast.title}\n${settings.watchUrl}`)}
          />
        </ListGroup>
      </>
    );
  }
  if (isOffline)
    return <Banner tone="neutral" icon="cloud-offline-outline" message={strings.offlineMessage} />;
  if (errorMessage)
    return <Banner tone="danger" message={errorMessage} action={{ label: common.retry, onPress: retry }} />;
  return (
    <View role="progressbar" aria-label={common.loading} accessible>
      <FormSection title={strings.connection}>
        <Skeleton width="30%" />
        <Skeleton height={46} borderRadius={radius.input} />
        <Skeleton width="30%" />
        <Skeleton height={46} borderRadius={radius.input} />
      </FormSection>
    </View>
  );
}
