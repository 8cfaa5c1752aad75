import { useFonts } from 'expo-font';
import { FONT_FILES } from '../theme/fonts';

/** A phone doesn't redraw text when its font arrives, so the screens wait. */
export function useFontsReady() {
    const [loaded, error] = useFonts(FONT_FILES);
    return loaded || Boolean(error);
}
