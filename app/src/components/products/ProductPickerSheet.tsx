import type { Product } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, spacing } from '../../constants';
import { useProductList } from '../../hooks/products/useProductList';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Button, EmptyState, PagedList, SearchField, Sheet, showToast, Touchable } from '../common';
import { ProductSummary } from './ProductSummary';
import { TruncatedSearchBanner } from './TruncatedSearchBanner';

interface ProductChoicesProps {
  /** In the order of selection. */
  selectedIds: readonly string[];
  maxCount: number;
  onChange: (selectedIds: string[]) => void;
}

interface ProductPickerSheetProps extends ProductChoicesProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

function ProductChoices({ selectedIds, maxCount, onChange }: ProductChoicesProps): ReactElement {
  const strings = useStrings().products;
  const [searchText, setSearchText] = useState('');
  const query = useProductList({ searchText, status: null });

  function toggleProduct(productId: string): void {
    if (selectedIds.includes(productId)) onChange(selectedIds.filter((id) => id !== productId));
    else if (selectedIds.length < maxCount) onChange([...selectedIds, productId]);
    else showToast(strings.picker.limit(maxCount), 'info');
  }

  function renderProduct(product: Product): ReactElement {
    const position = selectedIds.indexOf(product.id) + 1;
    return (
      <Touchable
        role="checkbox"
        aria-checked={position > 0}
        aria-label={product.name}
        onPress={() => toggleProduct(product.id)}
        style={styles.row}
      >
        <ProductSummary product={product} thumbnailSize={60} />
        <View style={[styles.mark, position > 0 && styles.selectedMark]}>
          {position > 0 && (
            <AppText variant="pill" color="onPrimary">
              {position}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={strings.search}
        style={styles.search}
      />
      <PagedList
        query={query}
        header={query.isTruncated ? <TruncatedSearchBanner /> : null}
        extraData={selectedIds}
        renderItem={renderProduct}
        empty={
          searchText === '' ? (
            <EmptyState
              icon="pricetag-outline"
              title={strings.picker.emptyTitle}
              message={strings.picker.emptyMessage}
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title={strings.noMatchTitle}
              message={strings.picker.noMatchMessage}
            />
          )
        }
      />
    </>
  );
}

export function ProductPickerSheet({
  isVisible,
  title,
  onClose,
  ...choicesProps
}: ProductPickerSheetProps): ReactElement {
  const strings = useStrings().products;
  const footer = <Button label={strings.picker.done(choicesProps.selectedIds.length)} onPress={onClose} />;
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} isScrollable={false} isTall footer={footer}>
      <ProductChoices {...choicesProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.dashedBorder,
  },
  selectedMark: { borderColor: lightTheme.primary, backgroundColor: lightTheme.primary },
});
