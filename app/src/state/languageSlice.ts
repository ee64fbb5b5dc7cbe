import type { Language } from '@dangol/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDeviceLanguage } from '../locales';

interface LanguageState {
  deviceLanguage: Language;
  override: Language | null;
}

export const languageSlice = createSlice({
  name: 'language',
  initialState: (): LanguageState => ({ deviceLanguage: getDeviceLanguage(), override: null }),
  reducers: {
    languageOverrideChanged(state, { payload }: PayloadAction<Language | null>) {
      state.override = payload;
    },
  },
  selectors: { selectLanguage: (state): Language => state.override ?? state.deviceLanguage },
});

export const { languageOverrideChanged } = languageSlice.actions;
export const { selectLanguage } = languageSlice.selectors;
