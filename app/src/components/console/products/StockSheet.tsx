import { formatInteger, parseStock, type Product } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, radius, spacing } from '../../../constants';
import { useStockDraft, type StockRow } from '../../../hooks/console/useStockDraft';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, AppTextInput, Banner, Button, IconButton, Sheet, showToast } from '../../common';

function StockStepper({ row, onChange }: { row: StockRow; onChange: (stock: number) => void }): ReactElement {
  const { stock: strings, products } = useStrings().console;
  const { label, stock, stockDelta } = row;
  const newStock = stock + stockDelta;
  const deltaText = `${stockDelta > 0 ? '+' : '−'}${formatInteger(Math.abs(stockDelta))}`;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="subtitle" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="caption" color="secondary">
          {products.left(formatInteger(stock))}
          {stockDelta !== 0 && (
            <AppText variant="caption" weight="semibold" color="accent">{`  ${deltaText}`}</AppText>
          )}
        </AppText>
      </View>
      <IconButton
        icon="remove"
        variant="tint"
        label={strings.decrease(label)}
        isDisabled={newStock === 0}
        onPress={() => onChange(newStock - 1)}
      />
      <View style={styles.inputFrame}>
        <AppTextInput
          aria-label={`${products.stock}: ${label}`}
          inputMode="numeric"
          selectTextOnFocus
          value={String(newStock)}
          onChangeText={(text) => onChange(text === '' ? 0 : (parseStock(text) ?? newStock))}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="add"
        variant="tint"
        label={strings.increase(label)}
        onPress={() => onChange(newStock + 1)}
      />
    </View>
  );
}

export function StockSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactElement {
  const {
    common,
    console: { stock: strings },
  } = useStrings();
  const draft = useStockDraft(product);

  async function saveAndClose(): Promise<void> {
    if (!(await draft.save())) return;
    onClose();
    showToast(strings.saved);
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={strings.title}
      footer={
        <>
          {draft.errorMessage && <Banner tone="danger" message={draft.errorMessage} />}
          <Button
            label={common.save}
            isLoading={draft.isSaving}
            isDisabled={!draft.canSave}
            onPress={() => void saveAndClose()}
          />
        </>
      }
    >
      {product.variants.length > 0 && <AppText color="body">{product.name}</AppText>}
      {draft.rows.map((row) => (
        <StockStepper key={row.variantId} row={row} onChange={(stock) => draft.setStock(row, stock)} />
      ))}
      <AppText variant="caption" color="secondary">
        {strings.hint}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flex: 1 },
  inputFrame: {
    flexDirection: 'row',
    width: 80,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: lightTheme.inputBorder,
  },
  input: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
