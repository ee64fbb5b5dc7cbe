import { createDateFormat, type DateFormat } from '../lib/dateFormat';
import { useLanguage } from './useStrings';

const DATE_FORMATS = { en: createDateFormat('en'), ko: createDateFormat('ko') };

export function useDateFormat(): DateFormat {
  return DATE_FORMATS[useLanguage()];
}
