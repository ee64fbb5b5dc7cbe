import {
  BLANK_VARIANT_FORM_VALUES,
  getVariantKey,
  parseStock,
  type ProductFieldError,
  type ProductFormErrors,
  type VariantFormValues,
} from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import {
  AppText,
  AppTextInput,
  Button,
  FormSection,
  TextField,
  useInputFrameStyle,
  useInvalidFieldRef,
  type AppTextInputProps,
} from '../common';

/** Two inputs for each of 200 variants would make typing lag, so rows appear in pages. */
const ROW_PAGE_SIZE = 24;

function AmountInput({
  hasError,
  style,
  ...inputProps
}: AppTextInputProps & { hasError: boolean }): ReactElement {
  return (
    <View style={[useInputFrameStyle({ hasError }), style]}>
      <AppTextInput keyboardType="number-pad" selectTextOnFocus style={styles.amount} {...inputProps} />
    </View>
  );
}

interface VariantRowProps {
  label: string;
  values: VariantFormValues;
  productPriceText: string;
  stockError: ProductFieldError | undefined;
  priceError: ProductFieldError | undefined;
  onChange: (values: VariantFormValues) => void;
}

function VariantRow({
  label,
  values,
  productPriceText,
  stockError,
  priceError,
  onChange,
}: VariantRowProps): ReactElement {
  const { form: strings, fieldErrors } = useStrings().products;
  const errorCode = stockError ?? priceError;
  const fieldRef = useInvalidFieldRef(errorCode !== undefined);
  return (
    <View ref={fieldRef} collapsable={false}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.labelColumn}>
          {label}
        </AppText>
        <AmountInput
          aria-label={strings.variantStock(label)}
          placeholder="0"
          value={values.stockText}
          hasError={stockError !== undefined}
          onChangeText={(stockText) => onChange({ ...values, stockText })}
          style={styles.stockColumn}
        />
        <AmountInput
          aria-label={strings.variantPrice(label)}
          placeholder={productPriceText}
          value={values.priceText}
          hasError={priceError !== undefined}
          onChangeText={(priceText) => onChange({ ...values, priceText })}
          style={styles.priceColumn}
        />
      </View>
      {errorCode && (
        <AppText variant="caption" color="danger" align="right" role="alert">
          {fieldErrors[errorCode]}
        </AppText>
      )}
    </View>
  );
}

interface VariantsSectionProps {
  /** The option values of each row. */
  combinations: string[][];
  valuesByKey: Record<string, VariantFormValues>;
  productPriceText: string;
  errors: ProductFormErrors;
  onChange: (valuesByKey: Record<string, VariantFormValues>) => void;
}

export function VariantsSection({
  combinations,
  valuesByKey,
  productPriceText,
  errors,
  onChange,
}: VariantsSectionProps): ReactElement {
  const { form: strings, variantCount } = useStrings().products;
  const [sharedStockText, setSharedStockText] = useState('');
  const [requestedRowCount, setRequestedRowCount] = useState(ROW_PAGE_SIZE);
  const rows = combinations.map((optionValues) => {
    const key = getVariantKey(optionValues);
    const values = valuesByKey[key] ?? BLANK_VARIANT_FORM_VALUES;
    return {
      key,
      label: optionValues.join(' / '),
      values,
      stockError: errors[`variantStock:${key}`],
      priceError: errors[`variantPrice:${key}`],
    };
  });
  const shownRows = rows.filter(
    (row, index) => index < requestedRowCount || row.stockError || row.priceError,
  );
  const totalStock = rows.reduce((sum, { values }) => sum + (parseStock(values.stockText) ?? 0), 0);

  function applySharedStock(): void {
    onChange(
      Object.fromEntries(rows.map(({ key, values }) => [key, { ...values, stockText: sharedStockText }])),
    );
  }

  return (
    <FormSection title={variantCount(rows.length)} description={strings.variantsDescription(totalStock)}>
      <View style={styles.sharedStock}>
        <TextField
          label={strings.stockForAll}
          keyboardType="number-pad"
          value={sharedStockText}
          onChangeText={setSharedStockText}
          style={styles.labelColumn}
        />
        <Button
          label={strings.apply}
          variant="tint"
          size="small"
          isDisabled={parseStock(sharedStockText) === null}
          onPress={applySharedStock}
        />
      </View>
      <View style={styles.rows}>
        <View style={styles.row} aria-hidden>
          <View style={styles.labelColumn} />
          <AppText variant="label" color="body" style={styles.stockColumn}>
            {strings.stock}
          </AppText>
          <AppText variant="label" color="body" style={styles.priceColumn}>
            {strings.price}
          </AppText>
        </View>
        {shownRows.map(({ key, ...row }) => (
          <VariantRow
            key={key}
            {...row}
            productPriceText={productPriceText}
            onChange={(values) => onChange({ ...valuesByKey, [key]: values })}
          />
        ))}
      </View>
      {shownRows.length < rows.length && (
        <Button
          label={strings.showMoreVariants(Math.min(ROW_PAGE_SIZE, rows.length - shownRows.length))}
          variant="link"
          size="small"
          onPress={() => setRequestedRowCount(requestedRowCount + ROW_PAGE_SIZE)}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  sharedStock: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelColumn: { flex: 1 },
  stockColumn: { width: 72 },
  priceColumn: { width: 116 },
  amount: { textAlign: 'right' },
});
