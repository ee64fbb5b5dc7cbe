import { isProductPublic, type Product } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { useSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import { Card, RowMenu, showToast, Touchable } from '../common';
import { ProductSummary } from './ProductSummary';

interface ProductRowProps {
  product: Product;
  onDelete: (product: Product) => void;
}

export function ProductRow({ product, onDelete }: ProductRowProps): ReactElement {
  const navigation = useNavigation();
  const { common, products: strings } = useStrings();
  const { run: setProductStatus, isPending, isDisabled } = useSellerAction('setProductStatus');
  const isPublic = isProductPublic(product);

  function openForm(): void {
    navigation.navigate('ProductForm', { productId: product.id });
  }

  async function toggleVisibility(): Promise<void> {
    const result = await setProductStatus({ productId: product.id, status: isPublic ? 'hidden' : 'on_sale' });
    if (result.isSuccess) showToast(isPublic ? strings.hiddenToast : strings.shownToast);
  }

  return (
    <Card style={[styles.card, isPending && styles.pending]} testID="product-row">
      <Touchable onPress={openForm} disabled={isDisabled} style={styles.summary}>
        <ProductSummary product={product} thumbnailSize={72} />
      </Touchable>
      <RowMenu
        label={strings.actionsFor(product.name)}
        items={[
          { label: common.edit, icon: 'create-outline', isDisabled, onSelect: openForm },
          {
            label: strings.duplicate,
            icon: 'copy-outline',
            isDisabled,
            onSelect: () => navigation.navigate('ProductForm', { duplicateOfId: product.id }),
          },
          {
            label: isPublic ? strings.hide : strings.putOnSale,
            icon: isPublic ? 'eye-off-outline' : 'eye-outline',
            isDisabled,
            onSelect: () => void toggleVisibility(),
          },
          {
            label: common.delete,
            icon: 'trash-outline',
            isDestructive: true,
            isDisabled,
            onSelect: () => onDelete(product),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  summary: { flex: 1, flexDirection: 'row', paddingVertical: spacing.md, paddingLeft: spacing.md },
  pending: { opacity: 0.6 },
});
