import { display, formatDate, formatQuantity, formatWallTime } from '@steadwell/domain/text';
import { act, renderHook } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';

import { deviceDisplay } from '@/services/deviceDisplay';

import { closeApp, signInForTest } from '../../test/account';
import { followDisplaySettings, useDisplay, useScreensHeld } from './display';
import { editPreferences } from './preferences';
import { restoreSession } from './session';

function setDevice(locale: object, calendar: object = {}) {
  jest.mocked(getLocales).mockReturnValue([locale] as never);
  jest.mocked(getCalendars).mockReturnValue([calendar] as never);
}

const IN_THE_US = {
  languageTag: 'en-US',
  regionCode: 'US',
  measurementSystem: 'us',
  temperatureUnit: 'fahrenheit',
};
const sample = () => [formatQuantity('weight', 70), formatWallTime('20:00'), formatDate('2027-05-04')];

beforeAll(() => {
  setDevice(IN_THE_US, { uses24hourClock: false, firstWeekday: 1 });
  followDisplaySettings();
});

afterEach(() => closeApp());

test('a choice overrides the device, also after a start with no screen, and leaves with the account', async () => {
  await signInForTest();
  expect(sample()).toEqual(['154.3 lb', '8:00 pm', 'May 4, 2027']);

  await editPreferences({ weightUnit: 'kg', clock: '24h' });
  expect(sample()).toEqual(['70 kg', '20:00', 'May 4, 2027']);

  await closeApp();
  expect(display().weightUnit).toBe('lb');
  await restoreSession();
  expect(sample()).toEqual(['70 kg', '20:00', 'May 4, 2027']);
});

test('screens are drawn afresh only once an open sheet has closed', async () => {
  await signInForTest();
  const sheet = renderHook(useScreensHeld);
  await act(() => editPreferences({ paper: 'A4' }));
  expect(useDisplay.getState()).toMatchObject({ settings: { paper: 'A4' }, drawnWith: { paper: 'Letter' } });

  sheet.unmount();
  expect(useDisplay.getState().drawnWith.paper).toBe('A4');
});

test('the phone’s own switches win over its region, which fills in what a browser does not say', () => {
  setDevice({ ...IN_THE_US, measurementSystem: 'metric' }, { uses24hourClock: true, firstWeekday: 2 });
  expect(deviceDisplay()).toMatchObject({ weightUnit: 'kg', clock: '24h', firstWeekday: 1, paper: 'Letter' });

  setDevice({ languageTag: 'de-DE', regionCode: 'DE', decimalSeparator: ',' });
  expect(deviceDisplay()).toMatchObject({ clock: '24h', dateOrder: 'dmy', decimalMark: ',', paper: 'A4' });

  setDevice({ languageTag: 'ja-JP', regionCode: 'JP' });
  expect(deviceDisplay()).toMatchObject({ dateOrder: 'ymd', firstWeekday: 7, glucoseUnit: 'mg/dL' });
});
