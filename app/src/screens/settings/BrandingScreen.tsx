import type { ReactElement } from 'react';
import { FormScreen, FormSection, TextField } from '../../components/common';
import { BrandingSections } from '../../components/settings/BrandingSections';
import { StorePreview } from '../../components/settings/StorePreview';
import { useBrandingForm } from '../../hooks/settings/useBrandingForm';
import { useStoreUrl } from '../../hooks/settings/useStoreUrl';
import { useStrings } from '../../hooks/useStrings';

export function BrandingScreen(): ReactElement {
  const { settings, storeSetup } = useStrings();
  const { form, logo } = useBrandingForm();
  const storeUrl = useStoreUrl();
  return (
    <FormScreen
      title={settings.branding.title}
      subtitle={settings.branding.subtitle}
      form={form}
      hasOtherEdits={logo.isDirty}
      isSubmitDisabled={logo.isIncomplete}
      toolbar={<StorePreview branding={form.values} logo={logo} url={storeUrl} />}
    >
      <FormSection>
        <TextField label={storeSetup.storeName} {...form.getTextFieldProps('name')} />
      </FormSection>
      <BrandingSections getFieldProps={form.getTextFieldProps} logo={logo} />
    </FormScreen>
  );
}
