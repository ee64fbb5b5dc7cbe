import { SIMULCAST_CHANNEL_KINDS, type Channel, type VideoChannelKind } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOwner } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { Button, ChannelIcon, FormSection, ListRow, Pill, SwitchRow } from '../common';

interface TargetChannelsSectionProps {
  channels: readonly Channel[];
  selectedKinds: readonly VideoChannelKind[];
  onChange: (kinds: VideoChannelKind[]) => void;
}

export function TargetChannelsSection({
  channels,
  selectedKinds,
  onChange,
}: TargetChannelsSectionProps): ReactElement {
  const navigation = useNavigation();
  const { broadcasts, common } = useStrings();
  const strings = broadcasts.form;
  const isOwner = useIsOwner();

  function renderChannel(kind: VideoChannelKind): ReactElement {
    const channel = channels.find((candidate) => candidate.kind === kind);
    const status = channel?.status ?? 'disconnected';
    const subtitles = {
      connected: channel?.account_name ?? undefined,
      error: strings.needsReconnecting,
      disconnected: strings.notConnected,
    };
    return (
      <SwitchRow
        key={kind}
        title={common.channelNames[kind]}
        subtitle={subtitles[status]}
        leading={<ChannelIcon kind={kind} isTile size={40} />}
        value={status !== 'disconnected' && selectedKinds.includes(kind)}
        isDisabled={status === 'disconnected'}
        onChange={(isSelected) =>
          onChange(
            SIMULCAST_CHANNEL_KINDS.filter((other) =>
              other === kind ? isSelected : selectedKinds.includes(other),
            ),
          )
        }
      />
    );
  }

  return (
    <FormSection title={strings.channels} description={strings.channelsHint}>
      <View>
        <ListRow
          title={strings.yourStore}
          subtitle={strings.storeHint}
          leading={<ChannelIcon kind="store" isTile size={40} />}
          trailing={<Pill label={strings.alwaysOn} />}
        />
        {SIMULCAST_CHANNEL_KINDS.map(renderChannel)}
      </View>
      {isOwner && (
        <Button
          label={strings.manageChannels}
          variant="tint"
          size="small"
          onPress={() => navigation.navigate('Channels')}
        />
      )}
    </FormSection>
  );
}
