jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const entries = new Map();
  const checked = (name) => {
    if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid key: ${name}`);
    return name;
  };
  return {
    entries,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: jest.fn(async (name) => entries.get(checked(name)) ?? null),
    setItemAsync: jest.fn(async (name, value) => void entries.set(checked(name), value)),
    deleteItemAsync: jest.fn(async (name) => void entries.delete(checked(name))),
  };
});

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(async () => ''),
}));
