import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// Never in a backup, so a restored phone has to sign in again.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage = {
  read: (key: string): Promise<string | null> => getItemAsync(key, options),
  write: (key: string, value: string): Promise<void> => setItemAsync(key, value, options),
  remove: (key: string): Promise<void> => deleteItemAsync(key, options),
};
