import { countCharacters, formatInteger, normalizeText, parseWholeNumber, parseWonAmount } from '../common';
import {
  MAX_OPTION_TEXT_LENGTH,
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_PRODUCT_VARIANTS,
  MAX_STOCK,
  type Product,
  type ProductOption,
} from './product';
import {
  countVariants,
  expandOptionValues,
  getStockWithoutVariants,
  getVariantKey,
  type EditableProductStatus,
  type ProductInput,
} from './productInput';

export interface OptionFormValues {
  name: string;
  /** Comma-separated. */
  valuesText: string;
}

export interface VariantFormValues {
  stockText: string;
  /** Blank for the product's price. */
  priceText: string;
}

export interface ProductFormValues {
  name: string;
  description: string;
  priceText: string;
  stockText: string;
  status: EditableProductStatus;
  options: OptionFormValues[];
  /** By variant key. Entries outlive their rows, so that retyping an option value loses nothing. */
  variants: Record<string, VariantFormValues>;
}

export type ProductFieldError =
  | 'nameRequired'
  | 'nameTooLong'
  | 'descriptionTooLong'
  | 'priceInvalid'
  | 'stockInvalid'
  | 'optionNameRequired'
  | 'optionValuesRequired'
  | 'optionTooLong'
  | 'optionRepeated'
  | 'tooManyVariants';

/** Option fields end in the option's index, and variant fields in the variant's key. */
export type ProductField =
  | 'name'
  | 'description'
  | 'price'
  | 'stock'
  | 'options'
  | `optionName:${number}`
  | `optionValues:${number}`
  | `variantStock:${string}`
  | `variantPrice:${string}`;

export type ProductFormErrors = Partial<Record<ProductField, ProductFieldError>>;

export type ProductFormResult =
  { input: Omit<ProductInput, 'images'>; errors: null } | { input: null; errors: ProductFormErrors };

export const BLANK_VARIANT_FORM_VALUES: VariantFormValues = { stockText: '', priceText: '' };

export const BLANK_PRODUCT_FORM_VALUES: ProductFormValues = {
  name: '',
  description: '',
  priceText: '',
  stockText: '',
  status: 'on_sale',
  options: [],
  variants: {},
};

/** Accepts "12", "1,200" and "12개". Returns null for anything else and above MAX_STOCK. */
export function parseStock(stockText: string): number | null {
  const stock = parseWholeNumber(normalizeText(stockText).replace(/(개|ea|pcs)$/, ''));
  return stock !== null && stock <= MAX_STOCK ? stock : null;
}

export function getProductFormValues(product: Product): ProductFormValues {
  return {
    name: product.name,
    description: product.description,
    priceText: formatInteger(product.price_krw),
    stockText: formatInteger(product.stock),
    status: product.status === 'sold_out' ? 'on_sale' : product.status,
    options: product.options.map(({ name, values }) => ({ name, valuesText: values.join(', ') })),
    variants: Object.fromEntries(
      product.variants.map((variant) => [
        getVariantKey(variant.option_values),
        {
          stockText: formatInteger(variant.stock),
          priceText: variant.price_krw === null ? '' : formatInteger(variant.price_krw),
        },
      ]),
    ),
  };
}

function parseOption({ name, valuesText }: OptionFormValues): ProductOption {
  const values = valuesText.split(/[,，、]/).map((value) => value.trim());
  return { name: name.trim(), values: values.filter((value) => value !== '') };
}

export function hasRepeatedText(texts: readonly string[]): boolean {
  return new Set(texts.map(normalizeText)).size < texts.length;
}

/** The variant rows to show while options are being typed. Empty above MAX_PRODUCT_VARIANTS. */
export function getFormVariantValues(options: readonly OptionFormValues[]): string[][] {
  const filledOptions = options
    .map(parseOption)
    .map((option) => ({ ...option, values: [...new Set(option.values)] }))
    .filter((option) => option.values.length > 0);
  return countVariants(filledOptions) > MAX_PRODUCT_VARIANTS ? [] : expandOptionValues(filledOptions);
}

function isBlankOption(option: ProductOption): boolean {
  return option.name === '' && option.values.length === 0;
}

function isOptionTextTooLong(text: string): boolean {
  return countCharacters(text) > MAX_OPTION_TEXT_LENGTH;
}

function validateOptions(options: ProductOption[]): ProductFormErrors {
  const errors: ProductFormErrors = {};
  options.forEach((option, index) => {
    if (isBlankOption(option)) return;
    const earlierNames = options.slice(0, index).map(({ name }) => normalizeText(name));
    const nameField = `optionName:${index}` as const;
    if (option.name === '') errors[nameField] = 'optionNameRequired';
    else if (isOptionTextTooLong(option.name)) errors[nameField] = 'optionTooLong';
    else if (earlierNames.includes(normalizeText(option.name))) errors[nameField] = 'optionRepeated';

    const valuesField = `optionValues:${index}` as const;
    if (option.values.length === 0) errors[valuesField] = 'optionValuesRequired';
    else if (option.values.some(isOptionTextTooLong)) errors[valuesField] = 'optionTooLong';
    else if (hasRepeatedText(option.values)) errors[valuesField] = 'optionRepeated';
  });
  if (countVariants(options.filter((option) => !isBlankOption(option))) > MAX_PRODUCT_VARIANTS) {
    errors.options = 'tooManyVariants';
  }
  return errors;
}

/** `openedProduct` is the product as the form first showed it, or null for a new one. */
export function parseProductForm(
  values: ProductFormValues,
  openedProduct: Product | null,
): ProductFormResult {
  const typedOptions = values.options.map(parseOption);
  const errors = validateOptions(typedOptions);

  function readPrice(priceText: string, field: ProductField): number {
    const priceKrw = parseWonAmount(priceText);
    if (priceKrw === null) errors[field] = 'priceInvalid';
    return priceKrw ?? 0;
  }

  function readStock(stockText: string, field: ProductField): number {
    const stock = parseStock(stockText);
    if (stock === null) errors[field] = 'stockInvalid';
    return stock ?? 0;
  }

  const name = values.name.trim();
  if (normalizeText(name) === '') errors.name = 'nameRequired';
  if (countCharacters(name) > MAX_PRODUCT_NAME_LENGTH) errors.name = 'nameTooLong';
  const description = values.description.trim();
  if (countCharacters(description) > MAX_PRODUCT_DESCRIPTION_LENGTH) {
    errors.description = 'descriptionTooLong';
  }
  const priceKrw = readPrice(values.priceText, 'price');

  const openedStocksByKey = new Map(
    openedProduct?.variants.map((variant) => [getVariantKey(variant.option_values), variant.stock]),
  );
  const variants = getFormVariantValues(values.options).map((optionValues) => {
    const key = getVariantKey(optionValues);
    const { stockText, priceText } = values.variants[key] ?? BLANK_VARIANT_FORM_VALUES;
    const stock = stockText.trim() === '' ? 0 : readStock(stockText, `variantStock:${key}`);
    return {
      optionValues,
      stockDelta: stock - (openedStocksByKey.get(key) ?? 0),
      priceKrw: priceText.trim() === '' ? null : readPrice(priceText, `variantPrice:${key}`),
    };
  });
  const openedStock = openedProduct ? getStockWithoutVariants(openedProduct) : 0;
  const hasVariants = variants.length > 0 || errors.options !== undefined;
  const stockDelta = hasVariants ? 0 : readStock(values.stockText, 'stock') - openedStock;

  if (Object.keys(errors).length > 0) return { input: null, errors };
  const options = typedOptions.filter((option) => !isBlankOption(option));
  const { status } = values;
  return { input: { name, description, priceKrw, stockDelta, status, options, variants }, errors: null };
}
