import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow, EmptyState, PagedList, Screen, SearchField } from '../../components/common';
import { CustomerRow } from '../../components/customers/CustomerRow';
import { spacing } from '../../constants';
import { MEMBER_COUNT_QUERY, MEMBER_SORTS, type MemberSort } from '../../hooks/customers/memberQueries';
import { useMemberExport } from '../../hooks/customers/useMemberExport';
import { useMemberList } from '../../hooks/customers/useMemberList';
import { useIsOffline } from '../../hooks/useConnection';
import { useFetchedCount } from '../../hooks/useFetchedCount';
import { useIsOwner } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

export function CustomersScreen({ navigation }: StackScreenProps<'Customers'>): ReactElement {
  const { customers } = useStrings();
  const isOwner = useIsOwner();
  const isOffline = useIsOffline();
  const [sort, setSort] = useState<MemberSort>('newest');
  const [searchText, setSearchText] = useState('');
  const { query, isSearching } = useMemberList(sort, searchText);
  // Counted again on return from a detail screen, where a member may have been erased.
  const memberCount = useFetchedCount(MEMBER_COUNT_QUERY, null, useIsFocused());
  const { shareMemberCsv, isExporting } = useMemberExport();
  const countText = memberCount ? customers.memberCount(memberCount) : undefined;

  return (
    <Screen
      title={customers.title}
      subtitle={isExporting ? customers.exporting : countText}
      actions={
        isOwner
          ? [
              {
                icon: 'share-outline',
                label: customers.exportCsv,
                isDisabled: isOffline || isExporting || memberCount === 0,
                onPress: shareMemberCsv,
              },
            ]
          : []
      }
      isScrollable={false}
      cachedAtMs={query.cachedAtMs}
      toolbar={
        memberCount !== 0 && (
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={customers.searchPlaceholder}
              style={styles.search}
            />
            <ChipRow
              options={MEMBER_SORTS.map((value) => ({ value, label: customers.sorts[value] }))}
              value={sort}
              onChange={setSort}
            />
          </>
        )
      }
    >
      <PagedList
        key={sort}
        query={query}
        contentContainerStyle={styles.list}
        renderItem={(member) => <CustomerRow member={member} />}
        empty={
          isSearching ? (
            <EmptyState icon="search-outline" sideIcons={['heart', 'person']} {...customers.noMatches} />
          ) : (
            <EmptyState
              icon="people-outline"
              sideIcons={['heart', 'gift']}
              {...customers.empty}
              action={{ label: customers.planBroadcast, onPress: () => navigation.navigate('BroadcastForm') }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.md, marginBottom: spacing.xs },
  list: { paddingTop: spacing.xs },
});
