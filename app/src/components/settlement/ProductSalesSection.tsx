import type { StatementContent } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { ListGroup, SectionTitle, Sheet } from '../common';
import { ProductSalesRow } from './ProductSalesRow';
import { AmountRow } from './SettlementTotalsTable';

const PREVIEW_ROW_COUNT = 5;

export function ProductSalesSection({ statement }: { statement: StatementContent }): ReactElement {
  const strings = useStrings().settlement;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const productSales = statement.sales_by_product;
  const isTruncated = productSales.length > PREVIEW_ROW_COUNT;
  const pointsRow =
    statement.points_krw > 0 ? (
      <View style={styles.points}>
        <AmountRow label={strings.labels.points} amountKrw={-statement.points_krw} />
      </View>
    ) : null;

  return (
    <>
      <SectionTitle
        title={strings.labels.salesByProduct}
        action={
          isTruncated
            ? { label: strings.allProducts(productSales.length), onPress: () => setIsSheetVisible(true) }
            : undefined
        }
      />
      <ListGroup>
        {productSales.slice(0, PREVIEW_ROW_COUNT).map((sales) => (
          <ProductSalesRow key={sales.product_id} sales={sales} />
        ))}
        {!isTruncated && pointsRow}
      </ListGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={strings.labels.salesByProduct}
        onClose={() => setIsSheetVisible(false)}
        isScrollable={false}
        isTall
      >
        <FlatList
          data={productSales}
          keyExtractor={(sales) => sales.product_id}
          renderItem={({ item }) => <ProductSalesRow sales={item} />}
          ListFooterComponent={pointsRow}
          contentContainerStyle={styles.list}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  points: { paddingVertical: spacing.md },
  list: { paddingHorizontal: spacing.gutter },
});
