import { isBroadcastEditable, type Broadcast } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { Button, Card, RowMenu, Touchable, type RowMenuItem } from '../common';
import { BroadcastSummary } from './BroadcastSummary';

interface BroadcastCardProps {
  broadcast: Broadcast;
  nowMs: number;
  /** Only the next scheduled broadcast offers "Go live". */
  goLiveStatus: 'hidden' | 'enabled' | 'disabled';
  onDelete: (broadcast: Broadcast) => void;
}

export function BroadcastCard({
  broadcast,
  nowMs,
  goLiveStatus,
  onDelete,
}: BroadcastCardProps): ReactElement {
  const navigation = useNavigation();
  const { broadcasts: strings, common } = useStrings();
  const isOffline = useIsOffline();
  const params = { broadcastId: broadcast.id };
  const openForm = (): void => navigation.navigate('BroadcastForm', params);
  const openBroadcast = (): void =>
    navigation.navigate(broadcast.state === 'ended' ? 'Settlement' : 'EncoderSetup', params);

  const duplicateItem: RowMenuItem = {
    label: strings.duplicate,
    icon: 'copy-outline',
    onSelect: () => navigation.navigate('BroadcastForm', { duplicateOfId: broadcast.id }),
  };
  const menuItems: RowMenuItem[] = isBroadcastEditable(broadcast)
    ? [
        { label: common.edit, icon: 'create-outline', onSelect: openForm },
        duplicateItem,
        {
          label: common.delete,
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () => onDelete(broadcast),
        },
      ]
    : [duplicateItem];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={openBroadcast} style={styles.summary}>
          <BroadcastSummary broadcast={broadcast} nowMs={nowMs} />
        </Touchable>
        <RowMenu
          label={strings.moreActions(broadcast.title)}
          items={menuItems.map((item) => ({ ...item, isDisabled: isOffline }))}
        />
      </View>
      {goLiveStatus !== 'hidden' && (
        <Button
          label={strings.goLive}
          icon="radio-outline"
          variant="accent"
          isDisabled={goLiveStatus === 'disabled'}
          onPress={openBroadcast}
        />
      )}
      {broadcast.state === 'failed' && (
        <Button
          label={strings.reschedule}
          variant="tint"
          size="small"
          isDisabled={isOffline}
          onPress={openForm}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  summary: { flex: 1 },
});
