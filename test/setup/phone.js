import 'react-native-gesture-handler/jestSetup';

// Seeing Node's Buffer, the decoder would skip the code that it runs on a phone.
const { Buffer } = globalThis;
delete globalThis.Buffer;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

// The libraries' own mocks, where they ship one.
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

jest.mock('expo-audio', () => {
    const recorder = {
        uri: `${require('expo-file-system').Paths.cache.uri}speech.m4a`,
        prepareToRecordAsync: jest.fn(),
        record: jest.fn(),
        stop: jest.fn(),
    };
    return {
        RecordingPresets: {},
        useAudioRecorder: () => recorder,
        requestRecordingPermissionsAsync: jest.fn(),
        getRecordingPermissionsAsync: async () => ({ granted: false }),
        setAudioModeAsync: jest.fn(),
    };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
