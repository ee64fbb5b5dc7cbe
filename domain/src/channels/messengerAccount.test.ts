import { expect, it } from 'vitest';
import { formatReceivingNumber, parseMessengerSenderId, parseReceivingNumber } from './messengerAccount';

it.each([
  ['MiniShop', '@minishop'],
  [' @mini.shop ', '@mini.shop'],
  ['미니샵'.normalize('NFD'), '@미니샵'],
  ['mini shop', null],
  ['m', null],
])('parses the sender id %j as %j', (text, expectedSenderId) => {
  expect(parseMessengerSenderId(text)).toBe(expectedSenderId);
});

it.each([
  ['070-4512-8800', '07045128800'],
  ['+82 70 4512 8800', '07045128800'],
  ['+82 010-2345-6789', '01023456789'],
  ['(02) 345-6789', '023456789'],
  ['1588-1234', '15881234'],
  ['+82 1588 1234', '15881234'],
  ['4512-8800', null],
  ['+1 415 555 0100', null],
])('parses the receiving number %j as %j', (text, expectedDigits) => {
  expect(parseReceivingNumber(text)).toBe(expectedDigits);
});

it.each(['070-4512-8800', '02-345-6789', '031-345-6789', '0507-1234-5678', '1588-1234'])(
  'formats the digits of %s',
  (formattedNumber) => {
    expect(formatReceivingNumber(formattedNumber.replaceAll('-', ''))).toBe(formattedNumber);
  },
);
