import type { Language } from '@dangol/domain';
import { CATALOGS, type Strings } from '../locales';
import { writeLanguageOverride } from '../services/deviceStorage';
import { languageOverrideChanged, selectLanguage } from '../state/languageSlice';
import { useAppDispatch, useAppSelector } from './useAppState';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}

export function useStrings(): Strings {
  return CATALOGS[useLanguage()];
}

/** The seller's language choice and its setter. Null follows the device. */
export function useLanguageOverride(): [Language | null, (language: Language | null) => void] {
  const dispatch = useAppDispatch();
  const override = useAppSelector((state) => state.language.override);

  function setOverride(language: Language | null): void {
    dispatch(languageOverrideChanged(language));
    void writeLanguageOverride(language);
  }

  return [override, setOverride];
}
