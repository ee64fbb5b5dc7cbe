import { useState, type ReactElement, type ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useForm';
import { DiscardDialog, FormSubmitBar } from './FormScreen';
import { Sheet } from './Sheet';

interface FormSheetProps {
  form: FormStatus;
  title: string;
  onClose: () => void;
  submitLabel?: string;
  children: ReactNode;
}

/** A short form in a sheet, with the same footer and discard prompt as FormScreen. It is open while mounted. */
export function FormSheet({ form, title, onClose, submitLabel, children }: FormSheetProps): ReactElement {
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
  return (
    <Sheet
      isVisible
      title={title}
      onClose={() => (form.isDirty ? setIsDiscardPromptVisible(true) : onClose())}
      footer={<FormSubmitBar form={form} label={submitLabel} />}
      overlay={
        <DiscardDialog
          isVisible={isDiscardPromptVisible}
          onConfirm={onClose}
          onCancel={() => setIsDiscardPromptVisible(false)}
        />
      }
    >
      {children}
    </Sheet>
  );
}
