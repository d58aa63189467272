import { BLANK_PROFILE } from '@steadwell/domain/records';
import { DAY_MS } from '@steadwell/domain/time';

import { idOf, noteChange, TestDevice, TestServer, tickChange } from '../../test/testDevice';
import { spanOfDays } from './periods';
import { actionsCompleteFrom } from './position';

const DUE = '2027-06-07T08:00:00Z';
const SCAN = {
  id: idOf(5),
  title: 'Scan',
  category: 'other',
  area: '',
  docDate: '2027-06-01',
  fileKey: 'key',
  mime: 'image/png',
  sizeBytes: 1,
} as const;

let server: TestServer;
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  [phone, tablet] = [await TestDevice.start(server), await TestDevice.start(server)];
  await phone.save([noteChange(1, 'Cough'), { kind: 'documents', save: SCAN }]);
  await server.syncInTurn(phone, tablet);
});

const scanOn = async (device: TestDevice) => (await device.all('documents'))[0]!;

test('a line added offline and one added elsewhere are both kept, and the notice outlasts a restart', async () => {
  await tablet.save(noteChange(1, 'Cough\nFever'));
  server.timeMs += 1000;
  await phone.save(noteChange(1, 'Cough\nHeadache'));
  await server.syncInTurn(phone, await tablet.restart(), phone);

  expect([await phone.notes(), await tablet.notes()].flat()).toEqual(Array(2).fill('Cough\nFever\nHeadache'));
  expect((await tablet.restart()).records.clashes.notices).toMatchObject([{ clash: 'bothTexts' }]);
});

test.each(['offline', 'from an open editor'])(
  'a note deleted %s keeps, in a notice, the line that another device had added',
  async (how) => {
    const [seen] = await phone.all('notes');
    await tablet.save(noteChange(1, 'Cough\nFever'));
    await server.syncInTurn(...(how === 'offline' ? [tablet] : [tablet, phone]));
    server.timeMs += 1000;
    await phone.save({ kind: 'notes', remove: idOf(1), seen });
    await server.syncInTurn(phone, tablet);

    expect(await tablet.notes()).toEqual([]);
    expect((await phone.restart()).records.clashes.notices).toMatchObject([
      { clash: 'erased', version: { body: 'Cough\nFever' } },
    ]);
  },
);

test('an editor that was open while another device changed the record undoes nothing', async () => {
  const seen = await scanOn(phone);
  await tablet.save({ kind: 'documents', edit: { category: 'imaging' }, seen });
  await server.syncInTurn(tablet, phone);

  await phone.save({ kind: 'documents', edit: SCAN, seen });
  expect(phone.records.outbox.written()).toEqual([]);
  await phone.save({ kind: 'documents', edit: { title: 'Knee' }, seen });
  await server.syncInTurn(phone, tablet);
  expect(await scanOn(tablet)).toMatchObject({ title: 'Knee', category: 'imaging' });
});

test('a document that was deleted elsewhere stays deleted, and whoever edits it is told', async () => {
  const seen = await scanOn(phone);
  await phone.save({ kind: 'documents', remove: SCAN.id });
  await server.syncInTurn(phone);
  await tablet.save({ kind: 'documents', edit: { title: 'Knee' }, seen });
  await server.syncInTurn(tablet, phone);

  expect([await scanOn(phone), await scanOn(tablet)]).toEqual([undefined, undefined]);
  expect(tablet.records.clashes.notices).toMatchObject([{ clash: 'deleted', version: { title: 'Knee' } }]);
  await expect(tablet.save({ kind: 'documents', edit: { title: 'Hip' }, seen })).rejects.toThrow(
    'was deleted',
  );
});

test.each([365, -365])('the later change to a field wins though one clock is %i days ahead', async (days) => {
  phone.skewMs = days * DAY_MS;
  await server.syncInTurn(phone);
  const [first, second] = days > 0 ? [phone, tablet] : [tablet, phone];
  await first.save({ kind: 'profile', edit: { name: 'Earlier' }, seen: BLANK_PROFILE });
  server.timeMs += 1000;
  await second.save({ kind: 'profile', edit: { name: 'Later' }, seen: BLANK_PROFILE });
  await server.syncInTurn(second, first);

  expect(await first.all('profile')).toMatchObject([{ name: 'Later' }]);
});

test('a tick stands against a later skip from a device that did not know of it', async () => {
  await phone.save(tickChange(2, DUE));
  server.timeMs += 1000;
  await tablet.save(tickChange(2, DUE, 'skipped'));
  await server.syncInTurn(tablet, phone, tablet);

  expect(await tablet.all('plan-actions')).toMatchObject([{ status: 'done' }]);
});

test('a device can take back its own tick, though the reply to that was lost', async () => {
  await phone.save(tickChange(2, DUE));
  phone.repliesLeft = 0;
  await expect(phone.sync()).rejects.toThrow('lost');
  phone.repliesLeft = Infinity;
  await phone.save(tickChange(2, DUE, 'skipped'));
  await server.syncInTurn(await phone.restart(), tablet);

  expect(await tablet.all('plan-actions')).toMatchObject([{ status: 'skipped' }]);
});

test.each([1, 2, 3, 4])(
  'an edit that was sent hides no later one, though the disk failed after %i steps of that sync',
  async (steps) => {
    await phone.save(noteChange(1, 'Dry cough'));
    await phone.save(noteChange(2, 'Fever'));
    phone.disk.stepsLeft = steps;
    await Promise.allSettled([phone.sync()]);
    phone.disk.stepsLeft = Infinity;
    await server.syncInTurn(tablet);
    await tablet.save(noteChange(1, 'No cough'));
    await server.syncInTurn(tablet, phone);

    expect(await phone.notes()).toEqual(['No cough', 'Fever']);
  },
);

test('an action that moves by weeks leaves its old day on a device that had not loaded it', async () => {
  await phone.save(tickChange(2, '2027-05-01T08:00:00Z', 'skipped'));
  await server.syncInTurn(phone, tablet);
  await phone.save(tickChange(2, DUE));
  await server.syncInTurn(phone, await tablet.restart());
  await (await tablet.restart()).records.load('plan-actions', spanOfDays(undefined, new Date('2027-05-02')));

  expect(tablet.records.list('plan-actions')).toEqual([]);
});

test('a kind and a field from a later release stop no pull, and outlive an edit', async () => {
  const updatedAt = server.now().toISOString();
  const fromLater = {
    vaccinations: { id: idOf(9), updatedAt, against: 'Tetanus' },
    notes: { id: idOf(1), updatedAt, body: 'Cough', tags: ['chest'] },
  };
  for (const [kind, record] of Object.entries(fromLater)) server.publish(kind, record);
  await server.syncInTurn(phone);
  await (await phone.restart()).save(noteChange(1, 'Dry cough'));
  await phone.sync();

  expect(server.versions('notes')).toMatchObject([{ body: 'Dry cough', tags: ['chest'] }]);
  expect(JSON.parse(phone.disk.values.get('records/vaccinations/2027-06/0')!).data).toEqual([
    fromLater.vaccinations,
  ]);
});

test('a new device has the recent ticks after one request, and knows that older days are still to come', async () => {
  await phone.save([400, 200, 1].map((days) => tickChange(days, Date.parse(DUE) - days * DAY_MS)));
  await phone.sync();
  const added = await TestDevice.start(server);
  added.repliesLeft = 1;
  await expect(added.sync()).rejects.toThrow('lost');

  expect(await (await added.restart()).all('plan-actions')).toMatchObject([{ id: idOf(1) }]);
  expect(actionsCompleteFrom(added.engine.position)).toBe('2027-04-23');
  added.repliesLeft = 1;
  added.engine.hurryActionsSince('2026-11-01');
  await expect(added.sync()).rejects.toThrow('lost');
  expect(await added.all('plan-actions')).toHaveLength(2);
  expect(actionsCompleteFrom(added.engine.position)).toBe('2026-11-01');
  added.repliesLeft = Infinity;
  await added.sync();
  expect(actionsCompleteFrom(added.engine.position)).toBe('0000');
});
