import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../theme/palettes';

export const ThemeContext = createContext(PALETTES.light);

export const useColors = () => useContext(ThemeContext);

/** Makes a hook for a component's styles, which are built once for each palette. */
export function themedStyles(build) {
    const sheets = new Map();
    return function useStyles() {
        const colors = useColors();
        if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
        return sheets.get(colors);
    };
}
