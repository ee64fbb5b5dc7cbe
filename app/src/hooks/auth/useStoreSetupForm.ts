import {
  BRAND_COLOR_PRESETS,
  findEmailProblem,
  findSlugProblem,
  findTextProblem,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_NICKNAME_LENGTH,
  suggestSlug,
  validateBranding,
  type BrandingFields,
} from '@dangol/domain';
import { useState } from 'react';
import { showToast } from '../../components/common';
import { saveBranding } from '../../services/branding';
import type { LocalFile } from '../../services/device/deviceServices';
import { getAccountName } from '../../services/signIn';
import { useForm, type Form } from '../useForm';
import type { MediaUploadState } from '../useMediaUpload';
import { useCallSellerAction } from '../useSellerAction';
import { useServices } from '../useServices';
import { useSessionUser } from '../useSession';
import { useLanguage, useStrings } from '../useStrings';
import { usePickedLogo } from './usePickedLogo';

interface StoreSetupValues extends BrandingFields {
  slug: string;
  ownerName: string;
  statementEmail: string;
}

interface StoreSetupForm {
  form: Form<StoreSetupValues>;
  logo: MediaUploadState;
  isOwnerNameAsked: boolean;
  isEmailAsked: boolean;
  /** Also fills in the slug and the nickname, until the seller edits them. */
  setStoreName: (name: string) => void;
}

function suggestNickname(storeName: string): string {
  return Array.from(storeName.replace(/\s/g, '').toLowerCase()).slice(0, MAX_NICKNAME_LENGTH).join('');
}

export function useStoreSetupForm(): StoreSetupForm {
  const { auth, firestore, getMediaStore } = useServices();
  const callAction = useCallSellerAction();
  const strings = useStrings();
  const language = useLanguage();
  const accountEmail = useSessionUser()?.email ?? '';
  const [accountName] = useState(() => getAccountName(auth) ?? '');
  const logo = usePickedLogo();

  /** Outlives the screen, which Home replaces as soon as the store exists. */
  function uploadLogo(storeId: string, file: LocalFile): Promise<void> {
    return getMediaStore(storeId)
      .upload(file, 'logo')
      .then((url) => saveBranding(firestore, storeId, { logo_url: url }))
      .catch(() => showToast(strings.storeSetup.logoUploadFailed, 'error'));
  }

  const form = useForm({
    initialValues: {
      name: '',
      slug: '',
      brandColor: BRAND_COLOR_PRESETS.orange,
      senderNickname: '',
      ownerName: accountName,
      statementEmail: accountEmail,
    } as StoreSetupValues,
    validate: (values) => ({
      ...validateBranding(values),
      slug: findSlugProblem(values.slug),
      ownerName: findTextProblem(values.ownerName, MAX_DISPLAY_NAME_LENGTH),
      statementEmail: findEmailProblem(values.statementEmail),
    }),
    messages: { ...strings.settings.fieldProblems, ...strings.storeSetup.errors },
    errorFields: { taken: 'slug' },
    async onSubmit(values) {
      const { storeId } = await callAction('createStore', { ...values, language });
      showToast(strings.storeSetup.storeCreated);
      if (logo.file) await uploadLogo(storeId, logo.file);
    },
  });

  function setStoreName(name: string): void {
    const { name: previousName, slug, senderNickname } = form.values;
    form.setValue('name', name);
    if (slug === suggestSlug(previousName)) form.setValue('slug', suggestSlug(name));
    if (senderNickname === suggestNickname(previousName))
      form.setValue('senderNickname', suggestNickname(name));
  }

  return {
    form,
    logo: logo.media,
    isOwnerNameAsked: findTextProblem(accountName, MAX_DISPLAY_NAME_LENGTH) !== null,
    isEmailAsked: findEmailProblem(accountEmail) !== null,
    setStoreName,
  };
}
