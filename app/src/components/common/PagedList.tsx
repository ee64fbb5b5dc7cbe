import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import type { QueryResult } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import { QueryErrorBanner } from './QueryErrorBanner';
import { QueryFallback } from './QueryFallback';
import { useScreenBottomPadding } from './Screen';
import { useTheme } from './ThemeProvider';

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  'numColumns' | 'columnWrapperStyle' | 'contentContainerStyle' | 'extraData' | 'testID'
> {
  /** The result of `usePagedQuery` or `useQuery`. */
  query: QueryResult<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactElement | null;
  skeleton?: ReactElement;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const theme = useTheme();
  const { common } = useStrings();
  const isOffline = useIsOffline();
  const paddingBottom = useScreenBottomPadding();
  const hasItems = query.documents.length > 0;

  return (
    <FlatList
      data={query.documents}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        header || (hasItems && query.errorMessage) ? (
          <>
            {header}
            {hasItems && <QueryErrorBanner query={query} />}
          </>
        ) : null
      }
      ListEmptyComponent={<QueryFallback query={query} skeleton={skeleton} empty={empty} />}
      ListFooterComponent={
        hasItems && query.isLoadingMore && !isOffline ? (
          <ActivityIndicator color={theme.primary} aria-label={common.loading} style={styles.spinner} />
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.listGap, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  header: { gap: spacing.listGap },
  spinner: { padding: spacing.md },
});
