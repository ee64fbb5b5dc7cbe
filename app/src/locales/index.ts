import type { Language } from '@dangol/domain';
import type { AppErrorCode } from '../lib/appError';
import { en } from './en';
import type { ErrorMessages } from './errorMessages';
import { ko } from './ko';

export type Strings = typeof en;

export const CATALOGS: Record<Language, Strings> = { en, ko };

export function getDeviceLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ko') ? 'ko' : 'en';
}

export function getErrorMessage(strings: Strings, code: AppErrorCode): string {
  const featureCatalogs: { errors: ErrorMessages }[] = Object.values(strings);
  return featureCatalogs.find(({ errors }) => code in errors)?.errors[code] ?? strings.common.errors.unknown;
}
