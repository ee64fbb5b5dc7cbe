import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorCode, type AppErrorCode } from '../lib/appError';
import { playHaptic } from '../lib/haptics';
import { getErrorMessage } from '../locales';
import { useStrings } from './useStrings';

type FieldMap<Values, Entry> = Partial<Record<keyof Values, Entry>>;

type TextFieldName<Values> = {
  [Name in keyof Values]: string extends Values[Name] ? Name : never;
}[keyof Values];

interface FormOptions<Values, Code extends string> {
  /** Read on mount, so mount the form after its data has loaded. */
  initialValues: Values;
  /** A domain validator that returns an error code for each invalid field. */
  validate: (values: Values) => FieldMap<Values, Code | null>;
  messages: Record<NoInfer<Code>, string>;
  /** A rejection keeps the values and is shown as `submitError`. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** Server error codes to show under a field instead. */
  errorFields?: Partial<Record<AppErrorCode, keyof Values>>;
}

export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  submitError: string | null;
  /** How many submits have failed, on the phone or on the server. */
  rejectionCount?: number;
  submit: () => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** Messages by field. They appear on the first submit and then follow each edit. */
  errors: FieldMap<Values, string>;
  setValue: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  getTextFieldProps: (name: TextFieldName<Values>) => {
    value: string;
    onChangeText: (text: string) => void;
    error: string | undefined;
  };
  reset: (values?: Values) => void;
}

export function useForm<Values extends object, Code extends string>({
  initialValues,
  validate,
  messages,
  onSubmit,
  errorFields,
}: FormOptions<Values, Code>): Form<Values> {
  const strings = useStrings();
  const [savedValues, setSavedValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [rejectionCount, setRejectionCount] = useState(0);
  const [serverErrorCode, setServerErrorCode] = useState<AppErrorCode | null>(null);

  const invalidFields = (
    Object.entries(validate(values)) as [keyof Values, Code | null | undefined][]
  ).flatMap(([name, code]) => (code ? [[name, messages[code]] as const] : []));
  const serverMessage = serverErrorCode && getErrorMessage(strings, serverErrorCode);
  const serverErrorField = serverErrorCode && errorFields?.[serverErrorCode];
  const shownErrors = [
    ...(hasSubmitted ? invalidFields : []),
    ...(serverErrorField ? [[serverErrorField, serverMessage] as const] : []),
  ];
  const errors = Object.fromEntries(shownErrors) as FieldMap<Values, string>;

  function setValue<Name extends keyof Values>(name: Name, value: Values[Name]): void {
    setValues((currentValues) => ({ ...currentValues, [name]: value }));
    setServerErrorCode(null);
  }

  function resetForm(nextValues: Values = initialValues): void {
    setSavedValues(nextValues);
    setValues(nextValues);
    setHasSubmitted(false);
    setServerErrorCode(null);
  }

  function signalRejection(): void {
    setRejectionCount((count) => count + 1);
    playHaptic('error');
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setHasSubmitted(true);
    if (invalidFields.length > 0) {
      signalRejection();
      return;
    }
    Keyboard.dismiss();
    setServerErrorCode(null);
    setIsSubmitting(true);
    // Before the call, so that a `reset` inside `onSubmit` has the last word.
    setSavedValues(values);
    setHasSubmitted(false);
    void onSubmit(values)
      .catch((error: unknown) => {
        setSavedValues(savedValues);
        setServerErrorCode(getErrorCode(error));
        signalRejection();
      })
      .finally(() => setIsSubmitting(false));
  }

  return {
    values,
    errors,
    isDirty: JSON.stringify(values) !== JSON.stringify(savedValues),
    isSubmitting,
    rejectionCount,
    submitError: shownErrors.length > 0 ? strings.common.checkFields : serverMessage,
    submit: submitForm,
    setValue,
    reset: resetForm,
    getTextFieldProps: (name) => ({
      value: values[name] as string,
      onChangeText: (text) => setValue(name, text as Values[typeof name]),
      error: errors[name],
    }),
  };
}
