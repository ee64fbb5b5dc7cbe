import { getErrorCode, getErrorMessage } from './api';
import { getElement, getInput } from './dom';

/** The input beside which each refusal is shown. Other refusals go above the submit button. */
const INPUT_NAMES_BY_ERROR_CODE: Record<string, string> = {
  invalid_phone: 'phoneNumber',
  code_incorrect: 'code',
  invite_code_unknown: 'inviteCode',
  insufficient_points: 'pointsToUse',
};

function setInputError(form: HTMLFormElement, input: HTMLInputElement, message: string): void {
  const errorElement = form.querySelector(`#${input.name}-error`);
  if (errorElement) errorElement.textContent = message;
  input.setAttribute('aria-invalid', String(message !== ''));
}

export function setFormError(form: HTMLFormElement, message: string): void {
  getElement(form, '[data-form-error]').textContent = message;
}

/** Shows the message of each input that breaks its HTML constraints, and focuses the first. */
function validateForm(form: HTMLFormElement): boolean {
  const invalidInputs = [...form.querySelectorAll('input')].filter((input) => !input.checkValidity());
  for (const input of invalidInputs) {
    setInputError(form, input, getElement(form, `#${input.name}-error`).dataset.message ?? '');
    input.closest('details')?.setAttribute('open', '');
  }
  invalidInputs[0]?.focus();
  return invalidInputs.length === 0;
}

function showRefusal(form: HTMLFormElement, code: string): void {
  const inputName = INPUT_NAMES_BY_ERROR_CODE[code];
  if (!inputName) return setFormError(form, getErrorMessage(code));
  const input = getInput(form, inputName);
  setInputError(form, input, getErrorMessage(code));
  input.focus();
}

/** Validates, blocks a second submit while `submit` runs, and shows its refusal. Typed text is kept. */
export function onSubmit(form: HTMLFormElement, submit: () => Promise<void>): void {
  form.addEventListener('input', ({ target }) => {
    if (target instanceof HTMLInputElement) setInputError(form, target, '');
  });
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    if (form.hasAttribute('aria-busy') || !validateForm(form)) return;
    setFormError(form, '');
    form.setAttribute('aria-busy', 'true');
    try {
      await submit();
    } catch (error) {
      showRefusal(form, getErrorCode(error));
    } finally {
      form.removeAttribute('aria-busy');
    }
  });
}
