import type { ReactElement } from 'react';
import { useCustomDomainForm } from '../../hooks/customDomain/useCustomDomainForm';
import { useStrings } from '../../hooks/useStrings';
import { AppText, FormScreen, FormSection, TextField } from '../common';

export function CustomDomainForm({ defaultUrl }: { defaultUrl: string }): ReactElement {
  const strings = useStrings().customDomain;
  const form = useCustomDomainForm();
  return (
    <FormScreen title={strings.title} subtitle={strings.subtitle} form={form} submitLabel={strings.next}>
      <FormSection title={strings.formTitle} description={strings.formDescription}>
        <TextField
          label={strings.hostname}
          hint={strings.hostnameHint}
          prefix="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={form.submit}
          {...form.getTextFieldProps('hostname')}
        />
      </FormSection>
      <FormSection title={strings.defaultAddress} description={strings.defaultAddressNote}>
        <AppText weight="medium" color="primary" selectable>
          {defaultUrl}
        </AppText>
      </FormSection>
    </FormScreen>
  );
}
