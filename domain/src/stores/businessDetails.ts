import { findEmailProblem, findTextProblem, type FieldProblem, type FieldProblems } from './fieldRules';
import type { BusinessDetails } from './store';

const MAX_NAME_LENGTH = 60;
const MAX_ADDRESS_LENGTH = 200;
const CHECKSUM_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** Checks the last of the ten digits of a Korean business registration number, which catches most typing errors. */
function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = CHECKSUM_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  const carry = Math.floor((Number(digits[8]) * 5) / 10);
  return (weightedSum + carry + Number(digits[9])) % 10 === 0;
}

function findRegistrationNumberProblem(registrationNumber: string): FieldProblem | null {
  const digits = registrationNumber.replace(/[\s-]/g, '');
  if (digits === '') return 'required';
  return /^\d{10}$/.test(digits) && hasValidCheckDigit(digits) ? null : 'invalid_registration_number';
}

function findContactPhoneProblem(phone: string): FieldProblem | null {
  if (phone.trim() === '') return 'required';
  return /^\+?\d([ -]?\d){7,14}$/.test(phone.trim()) ? null : 'invalid_contact_phone';
}

/** Returns `123-45-67891` for ten digits with any separators. */
export function formatRegistrationNumber(registrationNumber: string): string {
  return registrationNumber.replace(/\D/g, '').replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}

export function validateBusinessDetails(details: BusinessDetails): FieldProblems<BusinessDetails> {
  return {
    trade_name: findTextProblem(details.trade_name, MAX_NAME_LENGTH),
    representative_name: findTextProblem(details.representative_name, MAX_NAME_LENGTH),
    address: findTextProblem(details.address, MAX_ADDRESS_LENGTH),
    phone: findContactPhoneProblem(details.phone),
    email: findEmailProblem(details.email),
    registration_number: findRegistrationNumberProblem(details.registration_number),
    // Optional, because the smallest sellers are exempt from mail-order registration.
    mail_order_number: details.mail_order_number.length > MAX_NAME_LENGTH ? 'too_long' : null,
  };
}
