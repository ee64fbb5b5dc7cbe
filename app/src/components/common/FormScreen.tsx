import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useConnection';
import type { FormStatus } from '../../hooks/useForm';
import { useStrings } from '../../hooks/useStrings';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button, type ButtonVariant } from './Button';
import { Card } from './Card';
import { ConfirmDialog } from './ConfirmDialog';
import { Screen, type ScreenProps } from './Screen';

interface FormSubmitBarProps {
  form: FormStatus;
  label?: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function FormSubmitBar({
  form,
  label,
  variant,
  isDisabled = false,
}: FormSubmitBarProps): ReactElement {
  const { common } = useStrings();
  const isOffline = useIsOffline();
  return (
    <>
      {form.submitError ? <Banner tone="danger" message={form.submitError} /> : null}
      <Button
        label={label ?? common.save}
        variant={variant}
        isLoading={form.isSubmitting}
        isDisabled={isDisabled || isOffline}
        onPress={form.submit}
      />
    </>
  );
}

export function DiscardDialog(dialogProps: {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}): ReactElement {
  const { common } = useStrings();
  return (
    <ConfirmDialog
      {...dialogProps}
      icon="create-outline"
      title={common.discardTitle}
      message={common.discardMessage}
      cancelLabel={common.keepEditing}
      confirmLabel={common.discard}
      isDestructive
    />
  );
}

interface FormScreenProps extends Omit<ScreenProps, 'footer' | 'rejectionCount'> {
  form: FormStatus;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  isSubmitDisabled?: boolean;
  /** Edits held outside the form's values, such as picked images. */
  hasOtherEdits?: boolean;
  /** Shown below the submit button. */
  footerAccessory?: ReactNode;
}

/** A Screen with a sticky submit button, the submit error above it, and a prompt before edits are discarded. */
export function FormScreen({
  form,
  submitLabel,
  submitVariant,
  isSubmitDisabled = false,
  hasOtherEdits = false,
  footerAccessory,
  ...screenProps
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A submit handler navigates away while `isSubmitting` is still true, so it is never prompted.
  usePreventRemove((form.isDirty || hasOtherEdits) && !form.isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  function discardEdits(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <>
      <Screen
        {...screenProps}
        rejectionCount={form.rejectionCount}
        footer={
          <>
            <FormSubmitBar
              form={form}
              label={submitLabel}
              variant={submitVariant}
              isDisabled={isSubmitDisabled}
            />
            {footerAccessory}
          </>
        }
      />
      <DiscardDialog
        isVisible={blockedAction !== null}
        onConfirm={discardEdits}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}

interface FormSectionProps {
  title?: string;
  description?: string;
  children: ReactNode;
}

export function FormSection({ title, description, children }: FormSectionProps): ReactElement {
  return (
    <Card style={styles.section}>
      {title ? (
        <View style={styles.sectionHeader}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {description ? (
            <AppText variant="caption" color="secondary">
              {description}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: 14, padding: spacing.lg }, sectionHeader: { gap: 2 } });
