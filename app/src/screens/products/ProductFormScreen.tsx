import type { ReactElement } from 'react';
import { QueryFallback, Screen } from '../../components/common';
import { ProductForm } from '../../components/products/ProductForm';
import { useDocument } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import type { StackScreenProps } from '../../navigation/routes';

export function ProductFormScreen({ route }: StackScreenProps<'ProductForm'>): ReactElement {
  const strings = useStrings().products.form;
  const { productId, duplicateOfId } = route.params ?? {};
  const sourceId = productId ?? duplicateOfId;
  // Not cached: a form opened on an old copy would overwrite newer edits.
  const query = useDocument('products', sourceId, { isCached: false });

  if (!sourceId) return <ProductForm source={{ mode: 'new' }} />;
  if (query.document)
    return (
      <ProductForm
        key={sourceId}
        source={{ mode: productId ? 'edit' : 'duplicate', product: query.document }}
      />
    );
  return (
    <Screen title={productId ? strings.editTitle : strings.newTitle}>
      <QueryFallback query={query} />
    </Screen>
  );
}
