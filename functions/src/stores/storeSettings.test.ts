import type { BusinessDetails, PaymentSettings } from '@dangol/domain';
import { expect, it } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { getStore } from '../core/documents';

const PAYMENT_SETTINGS: PaymentSettings = {
  bankAccount: { bank_name: '신한은행', account_number: '110-123-456789', holder_name: '김미나' },
  cardPaymentUrl: 'https://pay.example.com/minishop',
  paymentDeadlineHours: 3,
};
const BUSINESS_DETAILS: BusinessDetails = {
  trade_name: '미니샵',
  representative_name: '김미나',
  address: '서울 성동구 연무장길 12',
  phone: '02-345-6789',
  email: 'help@minishop.example',
  registration_number: '1234567891',
  mail_order_number: '',
};
const STATEMENT_SETTINGS = { statementEmail: 'Books@MiniShop.example', language: 'ko' } as const;

it('saves payment settings', async () => {
  const { callAction, context } = await createTestServer();
  const { owner, store } = await insertStore(context);

  await callAction(owner, 'updatePaymentSettings', PAYMENT_SETTINGS);

  expect(await getStore(context, store.id)).toMatchObject({
    bank_account: PAYMENT_SETTINGS.bankAccount,
    card_payment_url: PAYMENT_SETTINGS.cardPaymentUrl,
    payment_deadline_hours: 3,
  });
});

it('saves business details with a formatted registration number', async () => {
  const { callAction, context } = await createTestServer();
  const { owner, store } = await insertStore(context);

  await callAction(owner, 'updateBusinessDetails', BUSINESS_DETAILS);

  expect((await getStore(context, store.id)).business_details).toEqual({
    ...BUSINESS_DETAILS,
    registration_number: '123-45-67891',
  });
});

it('saves the statement address in lower case, with the language', async () => {
  const { callAction, context } = await createTestServer();
  const { owner, store } = await insertStore(context);

  await callAction(owner, 'updateStatementSettings', STATEMENT_SETTINGS);

  expect(await getStore(context, store.id)).toMatchObject({
    statement_email: 'books@minishop.example',
    language: 'ko',
  });
});

it.each([
  { cardPaymentUrl: 'javascript:alert(1)' },
  { paymentDeadlineHours: 0 },
  { plan_tier: 'max' },
  { trial_ends_at: 9e12 },
])('refuses payment settings with %o', async (fields) => {
  const { callAction, context } = await createTestServer();
  const { owner } = await insertStore(context);

  await expect(
    callAction(owner, 'updatePaymentSettings', { ...PAYMENT_SETTINGS, ...fields }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

it.each([
  ['updatePaymentSettings', PAYMENT_SETTINGS],
  ['updateBusinessDetails', BUSINESS_DETAILS],
  ['updateStatementSettings', STATEMENT_SETTINGS],
  ['getExportSummary', {}],
  ['exportStoreData', { cursor: null }],
  ['requestStoreDeletion', {}],
  ['cancelStoreDeletion', {}],
  ['removeStaff', { staffMemberId: 'member1' }],
  ['resendStaffInvite', { staffMemberId: 'member1' }],
] as const)('refuses %s from staff', async (action, input) => {
  const { callAction, context } = await createTestServer();
  const { staff } = await insertStore(context);

  await expect(callAction(staff, action, input)).rejects.toMatchObject({ code: 'forbidden' });
});
