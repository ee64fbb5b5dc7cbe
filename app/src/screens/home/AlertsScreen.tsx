import { getAlertText, type Alert, type AlertKind } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  EmptyState,
  IconTile,
  PagedList,
  Pill,
  Screen,
  type IconName,
} from '../../components/common';
import { spacing, type Tone } from '../../constants';
import { useAlerts } from '../../hooks/home/useAlerts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOwner } from '../../hooks/useSession';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

interface AlertPresentation {
  icon: IconName;
  tone: Tone;
  /** The screen on which the seller deals with the alert. */
  screen: 'Channels' | 'Plans' | 'Settlement' | 'BroadcastForm';
}

const ALERT_PRESENTATIONS: Record<AlertKind, AlertPresentation> = {
  channel_error: { icon: 'unlink-outline', tone: 'danger', screen: 'Channels' },
  broadcast_failed: { icon: 'videocam-off-outline', tone: 'warning', screen: 'BroadcastForm' },
  broadcast_idle_ended: { icon: 'timer-outline', tone: 'info', screen: 'Settlement' },
  replay_failed: { icon: 'play-outline', tone: 'warning', screen: 'Settlement' },
  statement_failed: { icon: 'mail-outline', tone: 'danger', screen: 'Settlement' },
  store_suspended: { icon: 'time-outline', tone: 'accent', screen: 'Plans' },
  payment_failed: { icon: 'card-outline', tone: 'danger', screen: 'Plans' },
};

export function AlertsScreen({ navigation }: StackScreenProps<'Alerts'>): ReactElement {
  const strings = useStrings().alerts;
  const language = useLanguage();
  const isOwner = useIsOwner();
  const { formatDateTime } = useDateFormat();
  const { query, newAlertIds } = useAlerts();

  function getOpenHandler({ kind, broadcast_id: broadcastId }: Alert): (() => void) | undefined {
    const { screen } = ALERT_PRESENTATIONS[kind];
    if (screen === 'Channels') return () => navigation.navigate(screen);
    if (screen === 'Plans') return isOwner ? () => navigation.navigate(screen) : undefined;
    return broadcastId === null ? undefined : () => navigation.navigate(screen, { broadcastId });
  }

  function renderAlert(alert: Alert): ReactElement {
    const { icon, tone } = ALERT_PRESENTATIONS[alert.kind];
    const { title, body } = getAlertText(alert.kind, alert.subject, language);
    return (
      <Card onPress={getOpenHandler(alert)} style={styles.card}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText variant="bodySmall" color="body">
            {body}
          </AppText>
          <View style={styles.footer}>
            <AppText variant="caption" color="secondary">
              {formatDateTime(alert.created_at)}
            </AppText>
            {newAlertIds.includes(alert.id) && <Pill label={strings.unread} tone="accent" />}
          </View>
        </View>
      </Card>
    );
  }

  return (
    <Screen
      title={strings.title}
      subtitle={strings.subtitle}
      isScrollable={false}
      cachedAtMs={query.cachedAtMs}
    >
      <PagedList
        query={query}
        renderItem={renderAlert}
        extraData={newAlertIds}
        empty={
          <EmptyState
            icon="notifications-outline"
            sideIcons={['videocam-outline', 'mail-outline']}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
