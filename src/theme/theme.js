import { Platform } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 };
export const RADIUS = { sm: 8, md: 12, lg: 16, sheet: 24, round: 999 };

export const TOUCH = 44;
export const READABLE_WIDTH = 760;
export const DESK_WIDTH = 900;

// In a browser, rem is what follows the reader's text size, and a fallback shows while a font loads.
const inBrowser = Platform.OS === 'web';
const scaled = (size) => (inBrowser ? `${size / 16}rem` : size);
const family = (name, fallback) => (inBrowser ? `${name}, ${fallback}` : name);

const SERIF = family('Newsreader', 'Georgia, serif');
const REGULAR = family('SchibstedGrotesk', 'sans-serif');
const SEMIBOLD = family('SchibstedGroteskSemiBold', 'sans-serif');

const face = (fontFamily, size, lineHeight) => ({
    fontFamily,
    fontSize: scaled(size),
    lineHeight: scaled(lineHeight),
});

export const TYPE = {
    // Already as large as a phone is wide, so it doesn't grow with the text size.
    clock: { fontFamily: SERIF, fontSize: 72, lineHeight: 80, fontVariant: ['tabular-nums'] },
    figure: face(SERIF, 42, 50),
    title: face(SERIF, 32, 38),
    heading: face(SERIF, 22, 27),
    large: face(REGULAR, 20, 29),
    // Under 16, a phone's browser zooms in on the field.
    input: face(REGULAR, 16, 22),
    inputStrong: face(SEMIBOLD, 16, 22),
    body: face(REGULAR, 15, 21),
    strong: face(SEMIBOLD, 15, 21),
    tab: face(REGULAR, 14, 20),
    tabStrong: face(SEMIBOLD, 14, 20),
    small: face(REGULAR, 13, 18),
    smallStrong: face(SEMIBOLD, 13, 18),
    tiny: face(REGULAR, 12, 16),
    tinyStrong: face(SEMIBOLD, 12, 16),
    label: { ...face(SEMIBOLD, 12, 16), letterSpacing: 0.4, textTransform: 'uppercase' },
};
