import { useEffect } from 'react';
import { FONT_FILES } from '../theme/fonts';

/** A browser redraws text when its font arrives. expo-font would keep measuring the page to find out when. */
export function useFontsReady() {
    useEffect(() => {
        for (const [family, address] of Object.entries(FONT_FILES)) {
            const face = new FontFace(family, `url("${address}")`, { display: 'swap' });
            document.fonts.add(face);
            // If it can't be fetched, the fallback stays.
            face.load().catch(() => {});
        }
    }, []);
    return true;
}
