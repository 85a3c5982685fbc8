import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette } from './tokens';

type Scheme = keyof typeof palettes;

/** Pins everything inside it to one scheme, whatever the device prefers. */
export const PinnedScheme = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const preferred = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(PinnedScheme) ?? preferred;
}

export const useColors = (): Palette => palettes[useScheme()];

/** Builds a style sheet once for each scheme and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}
