import { BLANK_PRODUCT_FORM_VALUES, parseProductForm, type ProductFormResult } from '@dangol/domain';
import { useForm, type Form } from '../useForm';
import { useFormRequestId } from '../useFormRequestId';
import { useMediaUpload, type MediaUploadState } from '../useMediaUpload';
import { useCallSellerAction } from '../useSellerAction';
import { useStrings } from '../useStrings';

interface QuickAddValues {
  name: string;
  priceText: string;
  stockText: string;
}

function parseQuickAdd(values: QuickAddValues): ProductFormResult {
  return parseProductForm({ ...BLANK_PRODUCT_FORM_VALUES, ...values }, null);
}

/** Creates a product that is on sale at once, by the same rules as the full product form. */
export function useQuickAddForm(onCreated: (productId: string) => void): {
  form: Form<QuickAddValues>;
  photo: MediaUploadState;
} {
  const callAction = useCallSellerAction();
  const { requestId } = useFormRequestId();
  const photo = useMediaUpload({ kind: 'product_image' });
  const form = useForm({
    initialValues: { name: '', priceText: '', stockText: '' },
    messages: useStrings().products.fieldErrors,
    validate(values) {
      const { errors } = parseQuickAdd(values);
      return { name: errors?.name, priceText: errors?.price, stockText: errors?.stock };
    },
    async onSubmit(values) {
      const { input } = parseQuickAdd(values);
      if (!input) return;
      const { productId } = await callAction(
        'createProduct',
        { ...input, images: photo.urls },
        { requestId },
      );
      onCreated(productId);
    },
  });
  return { form, photo };
}
