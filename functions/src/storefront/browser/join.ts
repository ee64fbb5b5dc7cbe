import type { JoinStoreRequest, VerifyBuyerRequest, VerifyBuyerResponse } from '@dangol/domain';
import { getErrorCode, getErrorMessage, postJson } from './api';
import { getElement, getInput, onClick } from './dom';
import { onSubmit, setFormError } from './forms';

export function setUpJoin(root: HTMLElement, handleSignedIn: () => void): void {
  const phoneForm = getElement<HTMLFormElement>(root, '[data-join-step="phone"]');
  const codeForm = getElement<HTMLFormElement>(root, '[data-join-step="code"]');
  const profileForm = getElement<HTMLFormElement>(root, '[data-join-step="profile"]');
  const phoneInput = getInput(root, 'phoneNumber');
  let joinToken = '';

  function showStep(stepForm: HTMLFormElement): void {
    for (const form of [phoneForm, codeForm, profileForm]) form.hidden = form !== stepForm;
    getElement(stepForm, 'input').focus();
  }

  onClick(root, '[data-restart-join]', () => showStep(phoneForm));

  onSubmit(phoneForm, async () => {
    await postJson('/codes', { phoneNumber: phoneInput.value });
    codeForm.reset();
    setFormError(codeForm, '');
    showStep(codeForm);
  });

  onSubmit(codeForm, async () => {
    const request: VerifyBuyerRequest = { phoneNumber: phoneInput.value, code: getInput(root, 'code').value };
    const response = await postJson<VerifyBuyerResponse>('/verify', request);
    if (response.joinToken === null) return handleSignedIn();
    joinToken = response.joinToken;
    showStep(profileForm);
  });

  onSubmit(profileForm, async () => {
    const request: JoinStoreRequest = {
      joinToken,
      name: getInput(root, 'name').value,
      // The consent checkbox is required, so the form is submitted only when it is checked.
      hasConsented: true,
      isLoyalOptIn: getInput(root, 'isLoyalOptIn').checked,
      inviteCode: getInput(root, 'inviteCode').value.trim() || null,
    };
    try {
      await postJson('/join', request);
      handleSignedIn();
    } catch (error) {
      if (getErrorCode(error) !== 'code_expired') throw error;
      showStep(phoneForm);
      setFormError(phoneForm, getErrorMessage('code_expired'));
    }
  });
}
