import { getCalendars } from 'expo-localization';
import { Linking, PixelRatio } from 'react-native';

/** 1 for Monday to 7 for Sunday. The library counts from Sunday. */
export const firstWeekday = () => (getCalendars()[0].firstWeekday ?? 2) - 1 || 7;

export const textScale = () => PixelRatio.getFontScale();

export const permissionSettings = { open: () => Linking.openSettings(), where: 'in your phone’s settings' };
