import { COLOR_PALETTES, type ColorPalette, type ColorScheme } from '@home-care-clock/domain';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { useColorScheme } from 'react-native';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Follows the system setting, for the app's components and for the navigators. */
export function ColorSchemeProvider({ children }: PropsWithChildren): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, text } = COLOR_PALETTES[colorScheme];
  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background, text } }}>
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}

export function usePalette(): ColorPalette {
  return COLOR_PALETTES[use(ColorSchemeContext)];
}
