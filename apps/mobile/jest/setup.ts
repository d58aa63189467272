jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A name in place of a native view renders as a host element, whose props a test can read and call.
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@expo/vector-icons/createIconSet', () => () => 'Ionicons');

jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn(async () => undefined) },
}));
jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn(), isStarted: jest.fn(() => false) }));

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// The library's own mock is a phone in the United States.
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: true, firstWeekday: 2 }]),
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    ...jest.requireActual('expo-secure-store'),
    getItemAsync: jest.fn(async (key: string) => secrets.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void secrets.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void secrets.delete(key)),
  };
});

// FlashList draws nothing until it has a size. Its own jestSetup also swaps the list for an export that
// this version lacks, so only the measuring half of that file is repeated here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const page = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => page,
    measureFirstChildLayout: () => page,
    measureItemLayout: () => ({ ...page, height: 64 }),
  };
});
