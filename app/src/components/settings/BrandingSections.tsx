import type { BrandingFields } from '@dangol/domain';
import type { ReactElement } from 'react';
import type { Form } from '../../hooks/useForm';
import type { MediaUploadState } from '../../hooks/useMediaUpload';
import { useStrings } from '../../hooks/useStrings';
import { FormSection, ImageSlot, TextField } from '../common';
import { BrandColorField } from './BrandColorField';

interface BrandingSectionsProps {
  getFieldProps: Form<BrandingFields>['getTextFieldProps'];
  logo: MediaUploadState;
}

/** The logo, colour and nickname, which Store setup and Branding share. */
export function BrandingSections({ getFieldProps, logo }: BrandingSectionsProps): ReactElement {
  const strings = useStrings().storeSetup;
  return (
    <>
      <FormSection>
        <BrandColorField {...getFieldProps('brandColor')} />
        <ImageSlot label={strings.logo} hint={strings.logoHint} media={logo} />
      </FormSection>
      <FormSection>
        <TextField
          label={strings.nickname}
          hint={strings.nicknameHint}
          autoCapitalize="none"
          autoCorrect={false}
          {...getFieldProps('senderNickname')}
        />
      </FormSection>
    </>
  );
}
