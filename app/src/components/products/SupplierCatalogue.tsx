import type { SupplierItem } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { useSupplierCatalogue } from '../../hooks/products/useSupplierCatalogue';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { Banner, Button, Card, ChipRow, EmptyState, PagedList, Pill } from '../common';
import { AddSupplierItemSheet } from './AddSupplierItemSheet';
import { SupplierItemSummary } from './SupplierItemSummary';

/** No brand has a blank name. */
const ALL_BRANDS = '';

interface SupplierItemCardProps {
  item: SupplierItem;
  /** The store's copy of the item, if it has one. */
  productId: string | undefined;
  onAdd: (item: SupplierItem) => void;
}

function SupplierItemCard({ item, productId, onAdd }: SupplierItemCardProps): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings().products.supplier;
  const isOffline = useIsOffline();
  const addedBadge = productId ? <Pill label={strings.added} tone="success" icon="checkmark" /> : null;
  return (
    <Card style={styles.card} testID="supplier-item">
      <SupplierItemSummary
        item={item}
        badge={item.available ? addedBadge : <Pill label={strings.unavailable} />}
      />
      {productId ? (
        <Button
          label={strings.openProduct}
          variant="tint"
          size="small"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('ProductForm', { productId })}
        />
      ) : (
        <Button
          label={strings.addToStore}
          accessibilityLabel={strings.addItem(item.name)}
          icon="add"
          variant="outline"
          size="small"
          isDisabled={isOffline || !item.available}
          onPress={() => onAdd(item)}
        />
      )}
    </Card>
  );
}

export function SupplierCatalogue(): ReactElement {
  const { common, products } = useStrings();
  const strings = products.supplier;
  const [brandName, setBrandName] = useState(ALL_BRANDS);
  const [itemToAdd, setItemToAdd] = useState<SupplierItem | null>(null);
  const { brands, items, productIdsByItemId } = useSupplierCatalogue(
    brandName === ALL_BRANDS ? null : brandName,
  );
  const brandOptions = [
    { value: ALL_BRANDS, label: common.all },
    ...brands.map(({ name }) => ({ value: name, label: name })),
  ];

  return (
    <>
      {brands.length > 0 && (
        <ChipRow
          options={brandOptions}
          value={brandName}
          onChange={setBrandName}
          contentStyle={styles.brands}
        />
      )}
      <PagedList
        query={items}
        extraData={productIdsByItemId}
        header={
          items.documents.length > 0 ? (
            <Banner tone="primary" icon="sparkles-outline" message={strings.intro} />
          ) : null
        }
        renderItem={(item) => (
          <SupplierItemCard item={item} productId={productIdsByItemId.get(item.id)} onAdd={setItemToAdd} />
        )}
        empty={<EmptyState icon="ribbon-outline" title={strings.emptyTitle} message={strings.emptyMessage} />}
        contentContainerStyle={brands.length > 0 && styles.listBelowBrands}
      />
      {itemToAdd && <AddSupplierItemSheet item={itemToAdd} onClose={() => setItemToAdd(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  brands: { paddingTop: spacing.sm },
  listBelowBrands: { paddingTop: spacing.xs },
  card: { gap: spacing.md, padding: spacing.md },
});
