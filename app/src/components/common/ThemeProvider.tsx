import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { darkTheme, lightTheme, type Theme } from '../../constants';

export type ThemeName = 'light' | 'dark';

const ThemeContext = createContext<Theme>(lightTheme);

/** Selects the palette of every common component below it. Providers nest, as for a white card in the console. */
export function ThemeProvider({ name, children }: { name: ThemeName; children: ReactNode }): ReactElement {
  return <ThemeContext value={name === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
