import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme, View } from 'react-native';

import { useLanguage } from '../i18n';
import { COLORS, type ColorScheme, type FontWeight, type Palette } from './tokens';

const FONT_FAMILIES = { en: 'Inter', ar: 'IBMPlexSansArabic' };

function convertToChannels(hexColor: string): string {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, convertToChannels(hex)])));
}

const VARIABLES = { light: createVariables(COLORS.light), dark: createVariables(COLORS.dark) };
const SchemeContext = createContext<ColorScheme>('light');

/** Sets the colour classes and `useColors` for its subtree. Scopes nest: the camera view is always dark. */
export function ThemeScope({
  scheme,
  className = 'flex-1',
  children,
}: PropsWithChildren<{ scheme: ColorScheme; className?: string }>): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View style={VARIABLES[scheme]} className={className}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useThemeScheme(): ColorScheme {
  return useContext(SchemeContext);
}

/** For props that take a colour value instead of a class. */
export function useColors(): Palette {
  return COLORS[useThemeScheme()];
}

/** The name is both the file name, which Android looks up, and the PostScript name, which iOS looks up. */
export function useFontFamily(weight: FontWeight): string {
  return `${FONT_FAMILIES[useLanguage()]}-${weight}`;
}
