import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { deviceStore } from '@/data/deviceStore';

import { signInForTest } from './account';
import { fillAccount } from './filledAccount';
import { onTheDay } from './planItems';
import { idOf } from './testDevice';
import { launchApp, settle } from './wholeApp';

const ROUTES = readdirSync(`${__dirname}/../src/app`, { recursive: true })
  .map((file) => `/${file}`.replaceAll('\\', '/'))
  .filter((file) => /\/[^/_+]+\.tsx$/.test(file))
  .map((file) => file.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .filter((route) => route !== '/sign-in' && route !== '/authenticator');

const logged = jest.spyOn(console, 'error');

/** Text outside a Text element shows in a browser, and is an error on a phone. */
function strayText(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(strayText);
  return node.type === 'Text' ? [] : strayText(node.children ?? []);
}

async function expectScreenAt(url: string, answers?: Record<string, unknown>) {
  const app = await launchApp(url, answers);
  await settle();

  expect(logged.mock.calls).toEqual([]);
  expect(app.getPathname()).toBe(url);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(strayText(screen.toJSON())).toEqual([]);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: onTheDay('07:30') });
  logged.mockClear();
  await signInForTest({ role: 'reviewer' });
});

describe.each(ROUTES)('%s', (route) => {
  it('renders offline for an empty account', () => expectScreenAt(route.replace(/\[\w+\]/, idOf(404))));

  it('renders for an account in use', async () => {
    const { idsBySection, answers } = await fillAccount();
    await expectScreenAt(route.replace(/\[\w+\]/, idsBySection[route.split('/')[1]]), answers);
    expect(screen.queryByText(/isn’t here/)).toBeNull();
  });
});

describe('the guards', () => {
  it('show only sign-in to someone who is signed out', async () => {
    await deviceStore.remove(await deviceStore.keys());
    await expectScreenAt('/sign-in');
    screen.unmount();

    expect((await launchApp('/notes')).getPathname()).toBe('/sign-in');
  });

  it.each(ROUTES.filter((route) => /^\/(review|publishing)/.test(route)))(
    'lead a patient from %s to Today',
    async (route) => {
      await signInForTest({ role: 'patient' });

      expect((await launchApp(route.replace('[id]', idOf(1)))).getPathname()).toBe('/');
    },
  );

  it.each([true, false])('ask a reviewer for the second step, enrolled: %s', async (enrolled) => {
    await signInForTest({ role: 'patient', needsAuthenticator: true });
    await expectScreenAt('/authenticator', { '/auth/authenticator': { enrolled } });

    expect(screen.getByLabelText(enrolled ? 'Code' : 'Set-up token')).toBeTruthy();
  });

  it('explain an address that leads nowhere', () => expectScreenAt('/no/such/page'));
});
