// Viewers typing on a phone often leave the question mark out, so the wording counts too.
const KOREAN_QUESTION_ENDING_PATTERN =
  /((?<!만|생각|신)나요|까요|[인한은는떤건된]가요|[습됩입합]니까)(?![가-힣])/;
const KOREAN_QUESTION_WORD_PATTERN =
  /얼마(?!나|전| 전|\s?안)|언제(?!나|든)|어떻게|어때요|몇\s?(개|번|시|센치|cm)|문의|궁금/;
const ENGLISH_QUESTION_OPENING_PATTERN =
  /^(is|are|does|do you|can|could|will|when|where|which|what(?! an? )|how (much|many|long|do|does|can|is))\b/;

export function isQuestion(body: string): boolean {
  const text = body.normalize('NFKC').trim().toLowerCase();
  return (
    text.includes('?') ||
    KOREAN_QUESTION_ENDING_PATTERN.test(text) ||
    KOREAN_QUESTION_WORD_PATTERN.test(text) ||
    ENGLISH_QUESTION_OPENING_PATTERN.test(text)
  );
}
