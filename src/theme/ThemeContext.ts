import { createContext, use } from 'react';

import { type Colors, INK_COLORS, PAPER_COLORS } from './colors';

interface Theme {
  readonly colorScheme: 'light' | 'dark';
  readonly colors: Colors;
}

export const THEMES = {
  paper: { colorScheme: 'light', colors: PAPER_COLORS },
  ink: { colorScheme: 'dark', colors: INK_COLORS },
} as const satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEMES.paper);

export function useTheme(): Theme {
  return use(ThemeContext);
}
