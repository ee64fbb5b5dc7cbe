import { findTextProblem, type FieldProblem, type FieldProblems } from './fieldRules';
import type { BankAccount } from './store';

export const PAYMENT_DEADLINE_HOUR_OPTIONS = [1, 3, 12, 24, 48, 72] as const;

const MAX_BANK_TEXT_LENGTH = 40;
const MAX_CARD_URL_LENGTH = 500;

export interface PaymentSettings {
  bankAccount: BankAccount | null;
  cardPaymentUrl: string | null;
  paymentDeadlineHours: number;
}

function findAccountNumberProblem(accountNumber: string): FieldProblem | null {
  if (accountNumber.trim() === '') return 'required';
  return /^\d([ -]?\d){7,15}$/.test(accountNumber.trim()) ? null : 'invalid_account_number';
}

export function validateBankAccount(account: BankAccount): FieldProblems<BankAccount> {
  return {
    bank_name: findTextProblem(account.bank_name, MAX_BANK_TEXT_LENGTH),
    account_number: findAccountNumberProblem(account.account_number),
    holder_name: findTextProblem(account.holder_name, MAX_BANK_TEXT_LENGTH),
  };
}

/** Buyers follow this link, so it must be HTTPS and cannot hide its host behind a user name. */
export function findCardPaymentUrlProblem(url: string): FieldProblem | null {
  if (url.length > MAX_CARD_URL_LENGTH) return 'too_long';
  return /^https:\/\/([a-z0-9-]+\.)+[a-z0-9-]{2,}(:\d{1,4})?([/?#]\S*)?$/i.test(url) ? null : 'invalid_url';
}
