import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { textScale } from '../services/device';
import { PALETTES } from '../theme/palettes';

export const ThemeContext = createContext(PALETTES.light);

export const useColors = () => useContext(ThemeContext);

/** Makes a hook for a component's styles, which `build(colors, textScale)` makes once for each palette and text size. */
export function themedStyles(build) {
    const sheets = new Map();
    return function useStyles() {
        const colors = useColors();
        const scale = textScale();
        if (sheets.get(colors)?.scale !== scale)
            sheets.set(colors, { scale, styles: StyleSheet.create(build(colors, scale)) });
        return sheets.get(colors).styles;
    };
}
