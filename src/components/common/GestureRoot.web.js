// A browser's gestures need no root view, so their library can load after the first screen.
export { View as default } from 'react-native';
