import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { connectFirebase, createBackend } from '../src/services/firebase/backend';
import { DEV_PORTS, PROJECT_ID, TEST_PORTS } from './ports';

/** The emulators are on the machine that served the app. */
export function emulatorBackend() {
    const { hostname, port } =
        Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig.hostUri}`);
    const ports = Number(port) === TEST_PORTS.app ? TEST_PORTS : DEV_PORTS;
    const firebase = connectFirebase({ apiKey: 'emulator', projectId: PROJECT_ID });
    connectAuthEmulator(firebase.auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firebase.db, hostname, ports.firestore);
    connectFunctionsEmulator(firebase.functions, hostname, ports.functions);
    return createBackend(firebase);
}
