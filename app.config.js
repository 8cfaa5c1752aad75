const path = require('node:path');
const { version } = require('./package.json');

const asset = (name) => path.join(__dirname, 'assets', name);
const microphonePermission = 'Bellbook listens only while you hold the button, to understand your request.';

module.exports = {
    name: 'Bellbook',
    slug: 'bellbook',
    scheme: 'bellbook',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    ios: { bundleIdentifier: 'app.bellbook', supportsTablet: true },
    android: {
        package: 'app.bellbook',
        adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: '#24456F' },
        // Children's records stay out of the phone's cloud backup; sync is their backup.
        allowBackup: false,
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    web: {
        bundler: 'metro',
        output: 'single',
        favicon: asset('logo.png'),
        description: 'A teacher’s plan book and register.',
    },
    plugins: [
        'expo-font',
        // The words are English and the grids scroll left to right, so the layout isn't mirrored.
        ['expo-localization', { supportsRTL: false }],
        '@react-native-community/datetimepicker',
        [
            'expo-splash-screen',
            {
                image: asset('splash-icon.png'),
                imageWidth: 120,
                backgroundColor: '#F4EEE2',
                dark: { backgroundColor: '#16120E' },
            },
        ],
        ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
        [
            'expo-image-picker',
            {
                cameraPermission: 'Bellbook uses the camera to read the names on a class list.',
                photosPermission: 'Bellbook opens the photo you pick to read the names on a class list.',
                microphonePermission,
            },
        ],
    ],
};
