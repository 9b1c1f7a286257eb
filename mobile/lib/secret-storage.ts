import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// Never in a backup, so a restored phone has to sign in again.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain when the app is deleted. Without this mark, whoever installed it next would be signed in.
const installMark = 'has-kept-secrets';

export const secretStorage = {
  async read(key: string): Promise<string | null> {
    const [mark, secret] = await Promise.all([AsyncStorage.getItem(installMark), getItemAsync(key, options)]);
    return mark ? secret : null;
  },
  async write(key: string, value: string): Promise<void> {
    await setItemAsync(key, value, options);
    await AsyncStorage.setItem(installMark, 'yes');
  },
  remove: (key: string): Promise<void> => deleteItemAsync(key, options),
};
