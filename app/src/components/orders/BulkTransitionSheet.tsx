import { formatWon, type Order } from '@dangol/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { lightTheme, radius, spacing } from '../../constants';
import type { BulkOutcome } from '../../hooks/orders/transitionInBatches';
import type { BulkStep, BulkTransition } from '../../hooks/orders/useBulkTransition';
import type { TargetState } from '../../hooks/orders/useOrderActions';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { getErrorMessage } from '../../locales';
import { AppText, Banner, Button, Divider, ListRow, ProgressBar, Sheet } from '../common';

function Confirmation({ orders, toState }: { orders: Order[]; toState: TargetState }): ReactElement {
  const { bulk } = useStrings().orders;
  return (
    <View style={styles.content}>
      <View style={styles.totals}>
        <AppText variant="metric">{bulk.orderCount(orders.length)}</AppText>
        <AppText variant="metric" color="primary">
          {formatWon(orders.reduce((totalKrw, order) => totalKrw + order.total_krw, 0))}
        </AppText>
      </View>
      <AppText color="body">{orders.length > 0 ? bulk.consequences[toState] : bulk.noneLeft}</AppText>
    </View>
  );
}

function Report({ outcome, toState }: { outcome: BulkOutcome; toState: TargetState }): ReactElement {
  const strings = useStrings();
  const { bulk } = strings.orders;
  const { changedCount, refusals, interruption } = outcome;
  return (
    <FlatList
      data={refusals}
      keyExtractor={({ order }) => order.id}
      contentContainerStyle={styles.reportList}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.reportHeader}>
          {changedCount > 0 && <Banner tone="success" message={bulk.results[toState](changedCount)} />}
          {interruption && (
            <Banner
              tone="danger"
              title={bulk.unchanged(interruption.remainingOrders.length)}
              message={getErrorMessage(strings, interruption.code)}
            />
          )}
          {refusals.length > 0 && <AppText variant="subtitle">{bulk.unchanged(refusals.length)}</AppText>}
        </View>
      }
      renderItem={({ item: { order, code } }) => (
        <ListRow
          icon="alert-circle-outline"
          tone="warning"
          title={`#${order.number} · ${order.member_name}`}
          subtitle={getErrorMessage(strings, code)}
        />
      )}
    />
  );
}

function StepContent({ step }: { step: BulkStep }): ReactElement {
  const { bulk } = useStrings().orders;
  if (step.phase === 'confirming') return <Confirmation orders={step.orders} toState={step.toState} />;
  if (step.phase === 'reporting') return <Report outcome={step.outcome} toState={step.toState} />;
  const label = step.phase === 'running' ? bulk.progress(step.doneCount, step.totalCount) : bulk.preparing;
  return (
    <View style={[styles.content, styles.progress]}>
      <View style={styles.progressLabel}>
        <ActivityIndicator color={lightTheme.primary} aria-hidden />
        <AppText variant="title" aria-live="polite">
          {label}
        </AppText>
      </View>
      {step.phase === 'running' && (
        <ProgressBar progress={step.doneCount / step.totalCount} height={8} accessibilityLabel={label} />
      )}
    </View>
  );
}

export function BulkTransitionSheet({
  transition: { step, run, close },
}: {
  transition: BulkTransition;
}): ReactElement | null {
  const {
    common,
    orders: { bulk },
  } = useStrings();
  const isOffline = useIsOffline();
  if (!step) return null;

  const confirmCount = step.phase === 'confirming' ? step.orders.length : 0;
  const retryCount =
    step.phase === 'reporting' ? (step.outcome.interruption?.remainingOrders.length ?? 0) : 0;
  return (
    <Sheet
      isVisible
      title={bulk.titles[step.toState]}
      onClose={close}
      isScrollable={false}
      footer={
        <>
          {confirmCount > 0 && (
            <Button
              label={bulk.confirmations[step.toState](confirmCount)}
              variant={step.toState === 'cancelled' ? 'danger' : 'primary'}
              isDisabled={isOffline}
              onPress={run}
            />
          )}
          {retryCount > 0 && (
            <Button label={bulk.retryRest(retryCount)} isDisabled={isOffline} onPress={run} />
          )}
          {step.phase === 'reporting' && (
            <Button label={common.done} variant={retryCount > 0 ? 'tint' : 'primary'} onPress={close} />
          )}
        </>
      }
    >
      <StepContent step={step} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: lightTheme.tint,
  },
  progress: { minHeight: 140, justifyContent: 'center' },
  progressLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  reportList: { paddingHorizontal: spacing.gutter },
  reportHeader: { gap: spacing.md },
});
