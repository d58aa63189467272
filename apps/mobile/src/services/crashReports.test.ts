import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { refusal } from '../../test/httpErrors';
import { startHttpMock } from '../../test/httpMock';
import { reportError, startCrashReports } from './crashReports';

// The real library reports here, to a server on loopback.
jest.mock('@bugsnag/expo', () => jest.requireActual('@bugsnag/expo'));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

const bugsnagKey = '0123456789abcdef0123456789abcdef';
const PRIVATE = /Ramipril|secret-token|example\.org|5a1d0c52/;
const endApp = jest.fn();
let bugsnag: Awaited<ReturnType<typeof startHttpMock>>;

const writeFile = jest.spyOn(File.prototype, 'write');
const keptOnDisk = () => writeFile.mock.calls.map(([content]) => content);

async function nextReport() {
  await waitFor(() => expect(bugsnag.posted).toHaveLength(1));
  return bugsnag.posted.pop()!;
}

beforeAll(async () => {
  bugsnag = await startHttpMock();
  ErrorUtils.setGlobalHandler(endApp);
});
afterAll(() => bugsnag.close());

test('nothing starts without a key, or while the keychain is locked', () => {
  jest.requireMock('expo-secure-store').getItem.mockImplementationOnce(() => {
    throw new Error('User interaction is not allowed.');
  });
  startCrashReports({ bugsnagKey: null, bugsnagUrl: bugsnag.url });
  startCrashReports({ bugsnagKey, bugsnagUrl: bugsnag.url });

  expect(jest.requireMock('@bugsnag/expo').isStarted()).toBe(false);
});

describe('with a key', () => {
  beforeAll(() => startCrashReports({ bugsnagKey, bugsnagUrl: bugsnag.url }));

  test('a failed request is reported by its route alone, and not again at each retry', async () => {
    const failure = refusal(503, 'No Ramipril for ann@example.org', {
      method: 'patch',
      baseURL: 'https://clinic.example.org',
      url: '/lab-results/5a1d0c52-7d0e-4b6f-9c35-0f6f1d1f7a01?q=Ramipril',
      data: '{"comment":"Ramipril"}',
    });
    failure.config?.headers.set('Authorization', 'Bearer secret-token');
    const notify = jest.spyOn(jest.requireMock('@bugsnag/expo'), 'notify');
    reportError(failure);
    reportError(failure);

    const report = await nextReport();
    expect(report).toContain('PATCH /lab-results/:id: 503');
    expect(report).not.toMatch(PRIVATE);
    expect(notify).toHaveBeenCalledTimes(1);
  });

  test('an error keeps its class and place, and loses its text and that of its cause', async () => {
    reportError(new RangeError('Bad note:\n    at Ramipril:5:1', { cause: new Error('ann@example.org') }));

    const report = await nextReport();
    expect(report).toMatch(/RangeError.*crashReports\.test/);
    expect(report).not.toMatch(PRIVATE);
  });

  test('a report names the kind of device, and holds no id that would link it to another', async () => {
    reportError(new Error('Anything'));

    const report = await nextReport();
    const [{ device, user }] = JSON.parse(report).events;
    expect([device.osName, device.id, user]).toEqual([Platform.OS, undefined, {}]);
    expect(report).not.toContain(jest.requireMock('expo-secure-store').setItem.mock.lastCall[1]);
  });

  test('a report is dropped while Bugsnag is down, and is not sent later', async () => {
    bugsnag.dropNextReport();
    reportError(new SyntaxError('While down'));
    await waitFor(() => expect(bugsnag.isDropping()).toBe(false));
    reportError(new TypeError('Once it is back'));

    expect(await nextReport()).toContain('TypeError');
    expect(keptOnDisk()).toEqual([]);
  });

  test('a crash is reported without the value that was thrown, and still ends the app', async () => {
    ErrorUtils.getGlobalHandler()({ title: 'Ramipril' }, true);

    const report = await nextReport();
    expect(report).toContain('unhandledException');
    expect(report).not.toMatch(PRIVATE);
    await waitFor(() => expect(endApp).toHaveBeenCalledTimes(1));
  });
});
