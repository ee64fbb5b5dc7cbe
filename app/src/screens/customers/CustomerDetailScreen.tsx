import { MINUTE_MS, type Order, type PointLedgerEntry } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, PagedList, QueryFallback, Screen, SkeletonList, Tabs } from '../../components/common';
import { CustomerSummary } from '../../components/customers/CustomerSummary';
import { EraseCustomerDialog } from '../../components/customers/EraseCustomerDialog';
import { LedgerRow } from '../../components/customers/LedgerRow';
import { PointAdjustmentSheet } from '../../components/customers/PointAdjustmentSheet';
import { OrderCard } from '../../components/orders/OrderCard';
import { radius, spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDocument, usePagedQuery } from '../../hooks/useQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { useIsOwner } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

const HISTORY_PAGE_SIZE = 15;

export function CustomerDetailScreen({ route }: StackScreenProps<'CustomerDetail'>): ReactElement {
  const { memberId } = route.params;
  const { customers, orders } = useStrings();
  const { detail } = customers;
  const { formatFullDate } = useDateFormat();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const nowMs = useServerNow(MINUTE_MS);
  const [tab, setTab] = useState<'orders' | 'points'>('orders');
  const [openOverlay, setOpenOverlay] = useState<'adjustPoints' | 'erase' | null>(null);
  const memberQuery = useDocument('members', memberId);
  const filters = [['member_id', '==', memberId]] as const;
  const orderQuery = usePagedQuery(
    { collection: 'orders', filters, orderBy: [['number', 'desc']] },
    { pageSize: HISTORY_PAGE_SIZE },
  );
  const ledgerQuery = usePagedQuery(
    { collection: 'point_ledger', filters, orderBy: [['created_at', 'desc']] },
    { pageSize: HISTORY_PAGE_SIZE },
  );
  const member = memberQuery.document;

  if (!member) {
    return (
      <Screen title={detail.title}>
        <QueryFallback query={memberQuery} />
      </Screen>
    );
  }

  const canManage = isOwner && member.erased_at === null;
  return (
    <Screen
      title={member.name || orders.erasedCustomer}
      subtitle={detail.joined(formatFullDate(member.joined_at))}
      actions={
        canManage
          ? [
              {
                icon: 'trash-outline',
                label: customers.erase.action,
                isDisabled: isOffline,
                onPress: () => setOpenOverlay('erase'),
              },
            ]
          : []
      }
      isScrollable={false}
      cachedAtMs={memberQuery.cachedAtMs}
    >
      <PagedList<Order | PointLedgerEntry>
        query={tab === 'orders' ? orderQuery : ledgerQuery}
        header={
          <>
            <CustomerSummary
              member={member}
              onAdjustPoints={canManage ? () => setOpenOverlay('adjustPoints') : undefined}
            />
            <View style={styles.tabs}>
              <Tabs
                options={[
                  { value: 'orders', label: detail.ordersTab },
                  { value: 'points', label: detail.pointsTab },
                ]}
                value={tab}
                onChange={setTab}
              />
            </View>
          </>
        }
        renderItem={(row) =>
          'delta' in row ? <LedgerRow entry={row} /> : <OrderCard order={row} nowMs={nowMs} />
        }
        skeleton={<SkeletonList rowCount={2} />}
        empty={
          <AppText color="secondary" align="center" style={styles.empty}>
            {tab === 'orders' ? detail.noOrders : detail.noPoints}
          </AppText>
        }
      />
      {openOverlay === 'adjustPoints' && (
        <PointAdjustmentSheet member={member} onClose={() => setOpenOverlay(null)} />
      )}
      {openOverlay === 'erase' && (
        <EraseCustomerDialog member={member} onClose={() => setOpenOverlay(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { overflow: 'hidden', borderRadius: radius.button },
  empty: { padding: spacing.xxl },
});
