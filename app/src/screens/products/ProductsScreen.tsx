import { useState, type ReactElement } from 'react';
import { Screen, Tabs } from '../../components/common';
import { ALL_PRODUCTS, ProductList } from '../../components/products/ProductList';
import { SupplierCatalogue } from '../../components/products/SupplierCatalogue';
import { useOnSaleCount } from '../../hooks/products/useOnSaleCount';
import { useProductList } from '../../hooks/products/useProductList';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import type { TabScreenProps } from '../../navigation/routes';

export function ProductsScreen({ navigation }: TabScreenProps<'Products'>): ReactElement {
  const strings = useStrings().products;
  const isOffline = useIsOffline();
  const [tab, setTab] = useState<'mine' | 'supplied'>('mine');
  const [criteria, setCriteria] = useState(ALL_PRODUCTS);
  const query = useProductList(criteria);
  const onSaleCount = useOnSaleCount(query.documents);

  return (
    <Screen
      title={strings.title}
      subtitle={onSaleCount === undefined ? undefined : strings.onSaleCount(onSaleCount)}
      actions={[
        {
          icon: 'add',
          label: strings.form.newTitle,
          isDisabled: isOffline,
          onPress: () => navigation.navigate('ProductForm'),
        },
      ]}
      toolbar={
        <Tabs
          options={[
            { value: 'mine', label: strings.myProducts },
            { value: 'supplied', label: strings.suppliedBrands },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
      isScrollable={false}
      cachedAtMs={tab === 'mine' ? query.cachedAtMs : null}
    >
      {tab === 'mine' ? (
        <ProductList
          query={query}
          criteria={criteria}
          onCriteriaChange={setCriteria}
          onBrowseSuppliedBrands={() => setTab('supplied')}
        />
      ) : (
        <SupplierCatalogue />
      )}
    </Screen>
  );
}
