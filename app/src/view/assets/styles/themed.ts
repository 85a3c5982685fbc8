import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from './tokens';

type Scheme = keyof typeof palettes;

/** The scheme of everything inside it. The root passes the device's, so nothing else listens. */
export const PinnedScheme = createContext<Scheme>('light');

export const useScheme = () => useContext(PinnedScheme);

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
