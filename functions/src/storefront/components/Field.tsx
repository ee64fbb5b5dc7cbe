/** @jsxImportSource hono/jsx */
import type { FC, JSX, PropsWithChildren } from 'hono/jsx';

type InputProps = JSX.IntrinsicElements['input'];

interface FieldProps extends InputProps {
  name: string;
  label: string;
  /** Shown beside the input when it breaks its HTML constraints. */
  invalidMessage?: string;
}

/** The attribute value that makes a required text input refuse white space alone. */
export const NOT_BLANK_PATTERN = '.*\\S.*';

/** browser/forms.ts finds it by the input's name. */
export const FieldError: FC<{ name: string; message?: string }> = ({ name, message }) => (
  <p id={`${name}-error`} class="field-error" data-message={message} role="alert" />
);

/** Children stand beside the input. */
export const Field: FC<PropsWithChildren<FieldProps>> = ({
  name,
  label,
  invalidMessage,
  children,
  ...input
}) => (
  <div class="field">
    <label for={`${name}-input`}>{label}</label>
    <div class="row">
      <input id={`${name}-input`} name={name} class="input" aria-describedby={`${name}-error`} {...input} />
      {children}
    </div>
    <FieldError name={name} message={invalidMessage} />
  </div>
);

export const Checkbox: FC<FieldProps> = ({ name, label, invalidMessage, ...input }) => (
  <div>
    <label class="checkbox">
      <input type="checkbox" name={name} aria-describedby={`${name}-error`} {...input} />
      {label}
    </label>
    <FieldError name={name} message={invalidMessage} />
  </div>
);

/** Holds a refusal that belongs to no single field. */
export const FormError: FC = () => <p class="banner banner-danger" data-form-error role="alert" />;
