import { areSettlementTotalsEqual, formatStatementText } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ListGroup,
  QueryErrorBanner,
  QueryFallback,
  Screen,
} from '../../components/common';
import { MailStatusRow } from '../../components/settlement/MailStatusRow';
import { NetSalesCard } from '../../components/settlement/NetSalesCard';
import { ProductSalesSection } from '../../components/settlement/ProductSalesSection';
import { ReplayStatusRow } from '../../components/settlement/ReplayStatusRow';
import { RevisionCard } from '../../components/settlement/RevisionCard';
import { SalesChartCard } from '../../components/settlement/SalesChartCard';
import { SettlementSkeleton } from '../../components/settlement/SettlementSkeleton';
import { SettlementTotalsTable } from '../../components/settlement/SettlementTotalsTable';
import { StatementsSection } from '../../components/settlement/StatementsSection';
import { useSettlement } from '../../hooks/broadcasts/useSettlement';
import { useIsOffline } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStore } from '../../hooks/useSession';
import { useLanguage, useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

export function SettlementScreen({ navigation, route }: StackScreenProps<'Settlement'>): ReactElement {
  const { broadcastId } = route.params;
  const { settlement: strings, common } = useStrings();
  const { formatDate, formatDuration } = useDateFormat();
  const { shareText } = useDeviceActions();
  const language = useLanguage();
  const store = useStore();
  const isOffline = useIsOffline();
  const {
    broadcast,
    settlements,
    currentStatement,
    unpaidOrderCount,
    broadcastQuery,
    settlementQuery,
    orderQuery,
  } = useSettlement(broadcastId);
  const latestSettlement = settlements[0] ?? null;
  const statement = currentStatement ?? latestSettlement;
  // A failure moves its card to the top, where it stays, so that a retry shows its outcome in place.
  const [hasSeenFailure, setHasSeenFailure] = useState(false);
  const hasFailure = latestSettlement?.mail_status === 'failed' || broadcast?.replay_status === 'failed';
  if (hasFailure && !hasSeenFailure) setHasSeenFailure(true);

  if (broadcast && broadcast.state !== 'ended' && !broadcastQuery.isFromCache) {
    return (
      <Screen title={strings.title} subtitle={broadcast.title}>
        <EmptyState icon="receipt-outline" title={strings.notEndedTitle} message={strings.notEndedMessage} />
      </Screen>
    );
  }
  if (!broadcast || !statement) {
    return (
      <Screen title={strings.title} subtitle={broadcast?.title}>
        <QueryFallback query={broadcast ? orderQuery : broadcastQuery} skeleton={<SettlementSkeleton />} />
      </Screen>
    );
  }

  const isOutdated = latestSettlement !== null && !areSettlementTotalsEqual(latestSettlement, statement);
  const failedQuery = [orderQuery, settlementQuery].find((query) => query.errorMessage !== null);
  const duration = formatDuration(statement.ended_at - statement.started_at);
  // Figures that differ from every issued statement are shared without a revision number.
  const sharedStatement = latestSettlement && !isOutdated ? latestSettlement : { ...statement, revision: 1 };

  const deliveryCard = (
    <ListGroup>
      {(latestSettlement !== null || broadcast.latest_statement === null) && (
        <MailStatusRow settlement={latestSettlement} />
      )}
      <ReplayStatusRow broadcast={broadcast} />
    </ListGroup>
  );

  function openOrders(): void {
    const params = { broadcastId, state: unpaidOrderCount > 0 ? ('pending' as const) : undefined };
    navigation.navigate('Tabs', { screen: 'Orders', params }, { pop: true });
  }

  return (
    <Screen
      title={strings.title}
      subtitle={`${broadcast.title} · ${formatDate(statement.started_at)} · ${duration}`}
      cachedAtMs={settlementQuery.cachedAtMs}
      actions={[
        {
          icon: 'share-outline',
          label: common.share,
          onPress: () => shareText(formatStatementText(sharedStatement, store.name, language)),
        },
      ]}
      footer={
        statement.order_count > 0 && (
          <Button
            label={unpaidOrderCount > 0 ? strings.reviewUnpaid(unpaidOrderCount) : strings.viewOrders}
            onPress={openOrders}
          />
        )
      }
    >
      <QueryErrorBanner query={failedQuery} />
      {!currentStatement && (isOffline || failedQuery) && (
        <Banner tone="neutral" message={strings.showingStatement} />
      )}
      <NetSalesCard totals={statement} />
      {hasSeenFailure && deliveryCard}
      {isOutdated && <RevisionCard settlement={latestSettlement} currentTotals={statement} />}
      <Card>
        <SettlementTotalsTable totals={statement} />
      </Card>
      <SalesChartCard statement={statement} />
      {!hasSeenFailure && deliveryCard}
      {statement.sales_by_product.length > 0 && <ProductSalesSection statement={statement} />}
      {settlements.length > 0 && <StatementsSection settlements={settlements} />}
    </Screen>
  );
}
