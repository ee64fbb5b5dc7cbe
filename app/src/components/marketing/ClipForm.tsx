import { formatWon, MAX_CLIP_PRODUCTS, validateClipTitle, type ShortClip } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useFormRequestId } from '../../hooks/useFormRequestId';
import { useMediaUpload } from '../../hooks/useMediaUpload';
import { useDocuments } from '../../hooks/useQuery';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useStrings } from '../../hooks/useStrings';
import {
  Button,
  FormScreen,
  FormSection,
  IconButton,
  ImageSlot,
  ListRow,
  showToast,
  TextField,
  Thumbnail,
} from '../common';
import { ProductPickerSheet } from '../products/ProductPickerSheet';
import { VideoSlot } from './VideoSlot';

function LinkedProductsSection({
  productIds,
  onChange,
}: {
  productIds: string[];
  onChange: (productIds: string[]) => void;
}): ReactElement {
  const strings = useStrings().marketing.clipForm;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const products = useDocuments('products', productIds, { isCached: false }).documents;
  return (
    <FormSection title={strings.products} description={strings.productsDescription}>
      {products.length > 0 && (
        <View>
          {products.map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={formatWon(product.price_krw)}
              leading={<Thumbnail url={product.images[0]} size={44} />}
              trailing={
                <IconButton
                  icon="close"
                  label={strings.unlink(product.name)}
                  onPress={() => onChange(productIds.filter((id) => id !== product.id))}
                />
              }
            />
          ))}
        </View>
      )}
      <Button
        label={strings.chooseProducts}
        icon="pricetag-outline"
        variant="tint"
        size="small"
        onPress={() => setIsPickerVisible(true)}
      />
      <ProductPickerSheet
        isVisible={isPickerVisible}
        title={strings.products}
        selectedIds={productIds}
        maxCount={MAX_CLIP_PRODUCTS}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </FormSection>
  );
}

/** A null `clip` creates one. */
export function ClipForm({ clip }: { clip: ShortClip | null }): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings().marketing.clipForm;
  const callAction = useCallSellerAction();
  const video = useMediaUpload({ kind: 'clip', initialUrls: clip ? [clip.video_url] : [] });
  const cover = useMediaUpload({ kind: 'cover', initialUrls: clip?.thumb_url ? [clip.thumb_url] : [] });
  const [videoUrl] = video.urls;
  const { requestId } = useFormRequestId();

  const form = useForm({
    // `video` holds no value. It names the field that the missing-video error belongs to.
    initialValues: { title: clip?.title ?? '', productIds: clip?.product_ids ?? [], video: null },
    validate: ({ title }) => ({
      title: validateClipTitle(title) ?? undefined,
      video: video.items.length === 0 ? ('videoRequired' as const) : undefined,
    }),
    messages: strings.fieldErrors,
    async onSubmit({ title, productIds }) {
      if (!videoUrl) return;
      const input = {
        clipId: clip?.id ?? null,
        title,
        productIds,
        videoUrl,
        thumbUrl: cover.urls[0] ?? null,
      };
      await callAction('saveClip', input, { requestId });
      showToast(strings.savedToast);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={clip ? strings.editTitle : strings.newTitle}
      form={form}
      submitLabel={strings.save}
      isSubmitDisabled={video.isIncomplete || cover.isIncomplete}
      hasOtherEdits={video.isDirty || cover.isDirty}
    >
      <FormSection>
        <VideoSlot media={video} error={form.errors.video} />
        <TextField
          label={strings.clipTitle}
          placeholder={strings.clipTitlePlaceholder}
          {...form.getTextFieldProps('title')}
        />
        <ImageSlot label={strings.cover} hint={strings.coverHint} media={cover} />
      </FormSection>
      <LinkedProductsSection
        productIds={form.values.productIds}
        onChange={(productIds) => form.setValue('productIds', productIds)}
      />
    </FormScreen>
  );
}
