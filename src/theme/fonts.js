import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import { SchibstedGrotesk_400Regular } from '@expo-google-fonts/schibsted-grotesk/400Regular';
import { SchibstedGrotesk_600SemiBold } from '@expo-google-fonts/schibsted-grotesk/600SemiBold';

export const FONT_FILES = {
    Newsreader: Newsreader_600SemiBold,
    SchibstedGrotesk: SchibstedGrotesk_400Regular,
    SchibstedGroteskSemiBold: SchibstedGrotesk_600SemiBold,
};
