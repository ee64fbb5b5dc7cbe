import { expect, it } from 'vitest';
import { MAX_NICKNAME_LENGTH, validateBranding } from './branding';
import { validateBusinessDetails } from './businessDetails';
import { findEmailProblem } from './fieldRules';
import { findCardPaymentUrlProblem, validateBankAccount } from './paymentSettings';

const BRANDING = { name: 'Mini Shop', brandColor: '#C2410C', senderNickname: 'minishop' };

it('refuses a nickname of invisible characters, which every text would contain', () => {
  expect(validateBranding({ ...BRANDING, senderNickname: ' \u200b' }).senderNickname).toBe('required');
});

it('counts a decomposed Hangul syllable once', () => {
  const senderNickname = '샵'.repeat(MAX_NICKNAME_LENGTH).normalize('NFD');

  expect(validateBranding({ ...BRANDING, senderNickname }).senderNickname).toBeNull();
});

it.each([
  [' Mina+shop@Naver.com ', null],
  ['', 'required'],
  ['mina@naver', 'invalid_email'],
  ['mina@naver.com, joon@naver.com', 'invalid_email'],
])('findEmailProblem(%j) is %s', (email, expected) => {
  expect(findEmailProblem(email)).toBe(expected);
});

it.each([
  ['https://pay.example.com/shop?id=1', null],
  ['http://pay.example.com', 'invalid_url'],
  ['https://bank.example@pay.example.com', 'invalid_url'],
])('findCardPaymentUrlProblem(%j) is %s', (url, expected) => {
  expect(findCardPaymentUrlProblem(url)).toBe(expected);
});

it.each([
  ['123456-01-234567', null],
  ['3333012345678', null],
  ['1234', 'invalid_account_number'],
  ['국민 12345678', 'invalid_account_number'],
])('the account number %j has the problem %s', (accountNumber, expected) => {
  const account = { bank_name: '국민은행', account_number: accountNumber, holder_name: '김미나' };

  expect(validateBankAccount(account).account_number).toBe(expected);
});

it.each([
  ['123-45-67891', null],
  ['123-45-67890', 'invalid_registration_number'],
  ['123-45-6789', 'invalid_registration_number'],
])('the registration number %j has the problem %s', (registrationNumber, expected) => {
  const details = {
    trade_name: '',
    representative_name: '',
    address: '',
    phone: '',
    email: '',
    mail_order_number: '',
  };

  expect(
    validateBusinessDetails({ ...details, registration_number: registrationNumber }).registration_number,
  ).toBe(expected);
});
