import { listTargetKinds } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useBroadcastForm, type BroadcastFormOptions } from '../../hooks/broadcasts/useBroadcastForm';
import { useStrings } from '../../hooks/useStrings';
import { InstagramKeyCard } from '../channels/InstagramKeyCard';
import { Banner, DateTimeField, FormScreen, FormSection, ImageSlot, TextField } from '../common';
import { FeaturedProductsSection } from './FeaturedProductsSection';
import { TargetChannelsSection } from './TargetChannelsSection';

export function BroadcastForm({ title, ...options }: BroadcastFormOptions & { title: string }): ReactElement {
  const { broadcasts, common } = useStrings();
  const strings = broadcasts.form;
  const { form, cover, featuredProducts, nowMs } = useBroadcastForm(options);
  const { savedBroadcast } = options;
  const savedState = savedBroadcast?.state;
  const isInstagramSelected = form.values.videoChannelKinds.includes('video_c');
  // Instagram's key is stored with a broadcast that already targets it.
  const canSaveInstagramKey =
    savedBroadcast?.state === 'scheduled' && listTargetKinds(savedBroadcast).includes('video_c');
  const editLabel = savedState === 'failed' ? broadcasts.reschedule : common.save;

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={savedState ? editLabel : strings.create}
      hasOtherEdits={cover.isDirty}
      isSubmitDisabled={cover.isIncomplete}
    >
      <FormSection title={strings.details}>
        <TextField
          label={strings.titleLabel}
          placeholder={strings.titlePlaceholder}
          returnKeyType="done"
          {...form.getTextFieldProps('title')}
        />
        <DateTimeField
          label={strings.timeLabel}
          hint={strings.timeHint}
          valueMs={form.values.scheduledAt}
          minimumMs={nowMs}
          error={form.errors.scheduledAt}
          onChange={(scheduledAt) => form.setValue('scheduledAt', scheduledAt)}
        />
        <ImageSlot media={cover} label={strings.coverLabel} hint={strings.coverHint} />
      </FormSection>
      <FeaturedProductsSection
        featuredProducts={featuredProducts}
        onChange={(productIds) => form.setValue('featuredProductIds', productIds)}
      />
      <TargetChannelsSection
        channels={options.channels}
        selectedKinds={form.values.videoChannelKinds}
        onChange={(kinds) => form.setValue('videoChannelKinds', kinds)}
      />
      {isInstagramSelected &&
        (canSaveInstagramKey ? (
          <InstagramKeyCard broadcastId={savedBroadcast.id} />
        ) : (
          <Banner message={strings.instagramHint} />
        ))}
    </FormScreen>
  );
}
