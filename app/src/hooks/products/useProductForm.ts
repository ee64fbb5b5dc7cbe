import {
  BLANK_PRODUCT_FORM_VALUES,
  getProductFormValues,
  MAX_PRODUCT_IMAGES,
  parseProductForm,
  type Product,
  type ProductFieldError,
  type ProductFormErrors,
  type ProductFormValues,
} from '@dangol/domain';
import { useRef, useState } from 'react';
import { useForm, type Form } from '../useForm';
import { useFormRequestId } from '../useFormRequestId';
import { useMediaUpload, type MediaUploadState } from '../useMediaUpload';
import { useCallSellerAction } from '../useSellerAction';
import { useStrings } from '../useStrings';

export type ProductFormSource = { mode: 'new' } | { mode: 'edit' | 'duplicate'; product: Product };

interface ProductFormState {
  form: Form<ProductFormValues>;
  media: MediaUploadState;
  /** The errors of single option and variant inputs, which `form.errors` reports as one. */
  optionErrors: ProductFormErrors;
  save: (nextStep: NextStep) => void;
}

export type NextStep = 'close' | 'addAnother';

function getInitialValues(
  source: ProductFormSource,
  getCopyName: (name: string) => string,
): ProductFormValues {
  if (source.mode === 'new') return BLANK_PRODUCT_FORM_VALUES;
  const values = getProductFormValues(source.product);
  if (source.mode === 'edit') return values;
  // Stock is not copied, because the units belong to the original.
  const variants = Object.entries(values.variants).map(
    ([key, variant]) => [key, { ...variant, stockText: '' }] as const,
  );
  return { ...values, name: getCopyName(values.name), stockText: '', variants: Object.fromEntries(variants) };
}

function validateProductForm(
  values: ProductFormValues,
): Partial<Record<keyof ProductFormValues, ProductFieldError>> {
  const { name, description, price, stock, ...optionErrors } = parseProductForm(values, null).errors ?? {};
  return { name, description, priceText: price, stockText: stock, options: Object.values(optionErrors)[0] };
}

export function useProductForm(
  source: ProductFormSource,
  onSaved: (name: string, nextStep: NextStep) => void,
): ProductFormState {
  const strings = useStrings().products;
  const callAction = useCallSellerAction();
  // Stock differences are relative to what the form first showed, however the live document changes.
  const [openedProduct] = useState(source.mode === 'edit' ? source.product : null);
  const { requestId, renewRequestId } = useFormRequestId();
  const nextStepRef = useRef<NextStep>('close');
  const initialUrls = source.mode === 'new' ? [] : source.product.images;
  const media = useMediaUpload({ kind: 'product_image', initialUrls, maxCount: MAX_PRODUCT_IMAGES });

  const form: Form<ProductFormValues> = useForm({
    initialValues: getInitialValues(source, strings.form.copyName),
    validate: validateProductForm,
    messages: strings.fieldErrors,
    async onSubmit(values) {
      const nextStep = nextStepRef.current;
      const { input } = parseProductForm(values, openedProduct);
      if (!input) return;
      const productInput = { ...input, images: media.urls };
      if (openedProduct) {
        const openedVariantIds = openedProduct.variants.map(({ id }) => id);
        await callAction(
          'updateProduct',
          { ...productInput, productId: openedProduct.id, openedVariantIds },
          { requestId },
        );
      } else {
        await callAction('createProduct', productInput, { requestId });
      }
      if (nextStep === 'addAnother') {
        form.reset({ ...BLANK_PRODUCT_FORM_VALUES, status: values.status });
        media.reset();
        renewRequestId();
      }
      onSaved(input.name, nextStep);
    },
  });

  function submitProduct(nextStep: NextStep): void {
    nextStepRef.current = nextStep;
    form.submit();
  }

  const optionErrors = form.errors.options ? (parseProductForm(form.values, null).errors ?? {}) : {};
  return { form, media, optionErrors, save: submitProduct };
}
