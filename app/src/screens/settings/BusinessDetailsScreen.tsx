import type { ReactElement } from 'react';
import { Banner, FormScreen, FormSection, TextField } from '../../components/common';
import { EmailField } from '../../components/settings/EmailField';
import { useBusinessDetailsForm } from '../../hooks/settings/useBusinessDetailsForm';
import { useStrings } from '../../hooks/useStrings';

export function BusinessDetailsScreen(): ReactElement {
  const { business } = useStrings().settings;
  const form = useBusinessDetailsForm();
  return (
    <FormScreen title={business.title} subtitle={business.subtitle} form={form}>
      <Banner tone="primary" message={business.legalNotice} />
      <FormSection title={business.registration}>
        <TextField label={business.tradeName} {...form.getTextFieldProps('trade_name')} />
        <TextField
          label={business.representativeName}
          autoComplete="name"
          {...form.getTextFieldProps('representative_name')}
        />
        <TextField
          label={business.registrationNumber}
          placeholder={business.registrationNumberPlaceholder}
          keyboardType="number-pad"
          {...form.getTextFieldProps('registration_number')}
        />
        <TextField
          label={business.mailOrderNumber}
          hint={business.mailOrderNumberHint}
          {...form.getTextFieldProps('mail_order_number')}
        />
      </FormSection>
      <FormSection title={business.contact}>
        <TextField
          label={business.address}
          autoComplete="street-address"
          {...form.getTextFieldProps('address')}
        />
        <TextField
          label={business.phone}
          keyboardType="phone-pad"
          autoComplete="tel"
          {...form.getTextFieldProps('phone')}
        />
        <EmailField label={business.email} autoComplete="email" {...form.getTextFieldProps('email')} />
      </FormSection>
    </FormScreen>
  );
}
