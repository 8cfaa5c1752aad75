import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- exported only by the package's React Native build
import { getReactNativePersistence } from 'firebase/auth';

export const persistence = getReactNativePersistence(AsyncStorage);
