import { LANGUAGES, type Language } from '@dangol/domain';

function createFormatter(
  options: Intl.DateTimeFormatOptions,
): (timestampMs: number, language: Language) => string {
  const formats = new Map(
    LANGUAGES.map((language) => [
      language,
      new Intl.DateTimeFormat(language, { ...options, timeZone: 'Asia/Seoul' }),
    ]),
  );
  return (timestampMs, language) => formats.get(language)?.format(timestampMs) ?? '';
}

export const formatDate = createFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

export const formatDateTime = createFormatter({
  month: 'short',
  day: 'numeric',
  weekday: 'short',
  // Node's Korean data writes the day period in English, so times use the 24-hour clock.
  hourCycle: 'h23',
  hour: 'numeric',
  minute: '2-digit',
});
