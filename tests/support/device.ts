import AsyncStorage from '@react-native-async-storage/async-storage';

// The stand-ins that tests/setup/storage.ts installs.

const SecureStore = jest.requireMock('expo-secure-store');

export const storage = () => AsyncStorage.__INTERNAL_MOCK_STORAGE__;
export const keystoreEntries = () => Object.fromEntries(SecureStore.entries);

export function resetDevice({ storage: stored = {}, keystore = {} } = {}) {
  AsyncStorage.__INTERNAL_MOCK_STORAGE__ = { ...stored };
  SecureStore.entries.clear();
  for (const [name, value] of Object.entries(keystore)) SecureStore.entries.set(name, value);
}

/** Calls `before` ahead of every write to either store, until the returned function is called. */
export function interceptWrites(before) {
  const writers = [
    AsyncStorage.multiSet,
    AsyncStorage.multiRemove,
    SecureStore.setItemAsync,
    SecureStore.deleteItemAsync,
  ];
  const originals = writers.map((writer) => writer.getMockImplementation());
  writers.forEach((writer, index) =>
    writer.mockImplementation(async (...args) => {
      before(writer === AsyncStorage.multiSet ? args[0][0] : undefined);
      return originals[index](...args);
    }),
  );
  return () => writers.forEach((writer, index) => writer.mockImplementation(originals[index]));
}

/** What the device would hold if the app were killed before each write of `work`, and after the last. */
export async function killPoints(work) {
  const snapshot = () => ({ storage: { ...storage() }, keystore: keystoreEntries() });
  const points = [];
  const restore = interceptWrites(() => points.push(snapshot()));
  await work().finally(restore);
  return [...points, snapshot()];
}
