// A browser draws SVG itself, several times faster than through react-native-svg's wrappers.
export const elementFor = (tag) => tag;
