import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'bellbook.lastUser';

/** Who was signed in, as { uid, email }, so that the app can open before Firebase has loaded. */
export const lastUser = {
    read: async () => JSON.parse(await AsyncStorage.getItem(KEY)),
    write: (user) => (user ? AsyncStorage.setItem(KEY, JSON.stringify(user)) : AsyncStorage.removeItem(KEY)),
};
