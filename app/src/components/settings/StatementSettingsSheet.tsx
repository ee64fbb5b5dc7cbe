import { findEmailProblem, LANGUAGES } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useCallSellerAction } from '../../hooks/useSellerAction';
import { useStore } from '../../hooks/useSession';
import { useStrings } from '../../hooks/useStrings';
import { ChipRow, Field, FormSheet, showToast } from '../common';
import { EmailField } from './EmailField';

/** Mount it to open it, so that the form starts from the stored values. */
export function StatementSettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { common, settings, storeSetup } = useStrings();
  const store = useStore();
  const callAction = useCallSellerAction();
  const form = useForm({
    initialValues: { statementEmail: store.statement_email, language: store.language },
    validate: ({ statementEmail }) => ({ statementEmail: findEmailProblem(statementEmail) }),
    messages: settings.fieldProblems,
    async onSubmit(values) {
      await callAction('updateStatementSettings', values);
      onClose();
      showToast(common.saved);
    },
  });

  return (
    <FormSheet form={form} title={settings.statements.title} onClose={onClose}>
      <EmailField
        label={storeSetup.statementEmail}
        hint={storeSetup.statementEmailHint}
        {...form.getTextFieldProps('statementEmail')}
      />
      <Field label={settings.statements.language} hint={settings.statements.languageHint}>
        <ChipRow
          options={LANGUAGES.map((language) => ({
            value: language,
            label: settings.languageNames[language],
          }))}
          value={form.values.language}
          onChange={(language) => form.setValue('language', language)}
          contentStyle={styles.languages}
        />
      </Field>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ languages: { paddingHorizontal: 0 } });
