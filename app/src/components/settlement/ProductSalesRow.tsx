import { formatWon, type ProductSales } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { AppText, ListRow, Thumbnail } from '../common';

interface ProductSalesRowProps {
  sales: ProductSales;
  isBestSeller?: boolean;
}

export function ProductSalesRow({ sales, isBestSeller = false }: ProductSalesRowProps): ReactElement {
  const strings = useStrings().settlement;
  const quantity = strings.labels.quantity(sales.quantity);
  return (
    <ListRow
      title={sales.name}
      subtitle={isBestSeller ? `${strings.bestSeller} · ${quantity}` : quantity}
      leading={<Thumbnail url={sales.image_url} size={40} />}
      trailing={<AppText variant="subtitle">{formatWon(sales.sales_krw)}</AppText>}
    />
  );
}
