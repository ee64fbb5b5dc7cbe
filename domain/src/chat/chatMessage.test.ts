import { describe, expect, it } from 'vitest';
import { MAX_CHAT_MESSAGE_LENGTH, validateChatBody } from './chatMessage';
import { isQuestion } from './isQuestion';

describe('validateChatBody', () => {
  it.each(['', ' \n', '\u200b'])('refuses the blank body %j', (body) => {
    expect(validateChatBody(body)).toBe('chat_message_empty');
  });

  it('counts a decomposed Hangul syllable as one character', () => {
    expect(validateChatBody('한'.repeat(MAX_CHAT_MESSAGE_LENGTH).normalize('NFD'))).toBeNull();
  });

  it('refuses one character above the limit', () => {
    expect(validateChatBody('한'.repeat(MAX_CHAT_MESSAGE_LENGTH + 1))).toBe('chat_message_too_long');
  });
});

describe('isQuestion', () => {
  it.each([
    'Is it lined? I am 163 cm',
    'does it come in black',
    'how much is number 3',
    '7번 M 사이즈 아직 있나요',
    '배송 언제 돼요ㅠㅠ',
    '3번 얼마예요',
    '울 100%인가요~',
    '세탁기 돌려도 될까요',
    '블랙도 있어요？',
    '교환 되나요'.normalize('NFD'),
  ])('flags %j', (body) => {
    expect(isQuestion(body)).toBe(true);
  });

  it.each([
    '저요',
    'What a lovely colour',
    'Island vibes',
    '언제나 응원해요',
    '얼마나 예쁜지 몰라요',
    '내일 또 만나요',
    '예쁘니까 살게요',
    '저 이제 가요',
  ])('does not flag %j', (body) => {
    expect(isQuestion(body)).toBe(false);
  });
});
