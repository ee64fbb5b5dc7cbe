import { cleanText, validateBranding, type BrandingFields } from '@dangol/domain';
import { saveBranding } from '../../services/branding';
import { useForm, type Form } from '../useForm';
import { useMediaUpload, type MediaUploadState } from '../useMediaUpload';
import { useServices } from '../useServices';
import { useStore } from '../useSession';
import { useStrings } from '../useStrings';
import { useFinishSaving } from './useFinishSaving';

export function useBrandingForm(): { form: Form<BrandingFields>; logo: MediaUploadState } {
  const { firestore, getMediaStore } = useServices();
  const store = useStore();
  const finishSaving = useFinishSaving();
  const logo = useMediaUpload({ kind: 'logo', initialUrls: store.logo_url ? [store.logo_url] : [] });

  const form = useForm({
    initialValues: { name: store.name, brandColor: store.brand_color, senderNickname: store.sender_nickname },
    validate: validateBranding,
    messages: useStrings().settings.fieldProblems,
    async onSubmit({ name, brandColor, senderNickname }) {
      const replacedLogoUrl = logo.isDirty ? store.logo_url : null;
      await saveBranding(firestore, store.id, {
        name: cleanText(name),
        brand_color: brandColor,
        sender_nickname: cleanText(senderNickname),
        ...(logo.isDirty && { logo_url: logo.urls[0] ?? null }),
      });
      // An object that stays behind costs only storage, so its removal does not fail the save.
      if (replacedLogoUrl)
        getMediaStore(store.id)
          .remove(replacedLogoUrl)
          .catch(() => undefined);
      finishSaving();
    },
  });
  return { form, logo };
}
