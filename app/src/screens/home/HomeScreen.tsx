import { MINUTE_MS, toSeoulCalendarDate } from '@dangol/domain';
import type { ReactElement } from 'react';
import { QueryErrorBanner, QueryFallback, Screen, SectionTitle } from '../../components/common';
import { BroadcastHero } from '../../components/home/BroadcastHero';
import { OrderActionCounts } from '../../components/home/OrderActionCounts';
import { RevenueChart, SalesSkeleton, TodayMetrics } from '../../components/home/SalesOverview';
import { SetupChecklist } from '../../components/home/SetupChecklist';
import { ShareStoreRow } from '../../components/home/ShareStoreRow';
import { StoreStatusBanner } from '../../components/home/StoreStatusBanner';
import { UNREAD_ALERTS_QUERY } from '../../hooks/home/homeQueries';
import { useRecentSales } from '../../hooks/home/useRecentSales';
import { useDocument, useQuery } from '../../hooks/useQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useStaffMember, useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import type { TabScreenProps } from '../../navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const strings = useStrings();
  const store = useStore();
  const { display_name: userName } = useStaffMember();
  const nowMs = useServerNow(MINUTE_MS);
  const sales = useRecentSales(nowMs);
  const summaryQuery = useDocument('order_summaries', store.id);
  const unreadAlertCount = useQuery(UNREAD_ALERTS_QUERY).documents.length;
  const failedQuery = [summaryQuery, sales.query].find((query) => query.errorMessage !== null);

  function renderSales(): ReactElement | null {
    const loadingQuery = [summaryQuery, sales.query].find((query) => query.isLoading);
    if (loadingQuery) return <QueryFallback query={loadingQuery} skeleton={<SalesSkeleton />} />;
    // The summary is created with the first order.
    if (summaryQuery.document === null) return failedQuery ? null : <SetupChecklist />;
    return (
      <>
        <SectionTitle title={strings.home.today} />
        <TodayMetrics sales={sales} />
        <OrderActionCounts summary={summaryQuery.document} />
        <RevenueChart sales={sales} />
      </>
    );
  }

  return (
    <Screen
      title={store.name}
      subtitle={strings.home.greeting(toSeoulCalendarDate(nowMs).getUTCHours(), userName)}
      actions={[
        {
          icon: 'notifications-outline',
          label: strings.alerts.title,
          badgeCount: unreadAlertCount,
          onPress: () => navigation.navigate('Alerts'),
        },
      ]}
      cachedAtMs={summaryQuery.cachedAtMs}
    >
      <StoreStatusBanner nowMs={nowMs} />
      <BroadcastHero nowMs={nowMs} />
      <QueryErrorBanner query={failedQuery} title={strings.common.loadFailed} />
      {renderSales()}
      <ShareStoreRow />
    </Screen>
  );
}
