import type { ReactElement } from 'react';
import { ScreenIntroduction } from '../../components/settings/ScreenIntroduction';
import { Banner, FormScreen, FormSection, TextField } from '../../components/common';
import { useJoinStoreForm } from '../../hooks/auth/useJoinStoreForm';
import { useStrings } from '../../hooks/useStrings';

export function JoinStoreScreen(): ReactElement {
  const { join } = useStrings().staff;
  const form = useJoinStoreForm();
  return (
    <FormScreen
      title={join.title}
      subtitle={join.subtitle}
      form={form}
      submitLabel={join.submit}
      submitVariant="accent"
    >
      <ScreenIntroduction icon="key-outline" tone="violet" title={join.heading} message={join.message} />
      <FormSection>
        <TextField
          label={join.codeLabel}
          placeholder={join.codePlaceholder}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
          autoFocus
          {...form.getTextFieldProps('inviteCode')}
        />
        <TextField
          label={join.nameLabel}
          hint={join.nameHint}
          autoComplete="name"
          {...form.getTextFieldProps('displayName')}
        />
      </FormSection>
      <Banner tone="primary" message={join.noCode} />
    </FormScreen>
  );
}
