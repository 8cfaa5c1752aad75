/** 1 for Monday to 7 for Sunday. In a browser expo-localization reports none. */
export function firstWeekday() {
    const locale = new Intl.Locale(navigator.language.replace(/@.*/, ''));
    return (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1;
}

let scale;

// Read once, since asking forces the page's styles to be worked out.
export function textScale() {
    scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
    return scale;
}

// A page can't open the browser's settings, only say where they are.
export const permissionSettings = { where: 'in this site’s settings, beside the address bar' };
