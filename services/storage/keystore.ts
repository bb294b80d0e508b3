import * as SecureStore from 'expo-secure-store';

export interface Keystore {
  get: (name: string) => Promise<string | null>;
  set: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

// Without this, iOS would carry the keys to another phone in a backup.
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  get: (name) => SecureStore.getItemAsync(name, THIS_DEVICE_ONLY),
  set: (name, value) => SecureStore.setItemAsync(name, value, THIS_DEVICE_ONLY),
  remove: (name) => SecureStore.deleteItemAsync(name, THIS_DEVICE_ONLY),
};
