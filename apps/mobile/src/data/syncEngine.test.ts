import { DAY_MS } from '@steadwell/domain/time';

import { idOf, noteChange, TestDevice, TestServer, tickChange } from '../../test/testDevice';

let server: TestServer;
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  phone = await TestDevice.start(server);
  tablet = await TestDevice.start(server);
  await phone.sync();
  phone.requests = [];
});

function publishLabResult(number: number) {
  const fields = {
    documentId: idOf(0),
    extraDocumentIds: [],
    goalId: null,
    sampleDate: '2027-06-01',
    fasting: null,
  };
  const result = {
    ...fields,
    id: idOf(number),
    updatedAt: server.now().toISOString(),
    status: 'in_review',
    error: null,
  };
  server.publish('lab-results', result);
}

test('a sync with nothing new is one request', async () => {
  await phone.save(noteChange(1, 'Hello'));
  await phone.sync();
  phone.requests = [];
  await (await phone.restart()).sync();

  expect(phone.requests).toEqual(['pull']);
});

test('a note keeps both texts, the later one last, even when that arrives first', async () => {
  await phone.save(noteChange(1, 'Earlier'));
  server.timeMs += 1000;
  await tablet.save(noteChange(1, 'Later'));
  await server.syncInTurn(tablet, phone, tablet);

  expect([await phone.notes(), await tablet.notes()]).toEqual([['Earlier\nLater'], ['Earlier\nLater']]);
});

test('a device that was away for 100 days brings no deleted note back, and still sends its new ones', async () => {
  await phone.save(noteChange(1, 'Private'));
  await server.syncInTurn(phone, tablet);
  await phone.save({ kind: 'notes', remove: idOf(1) });
  await phone.sync();
  server.timeMs += 100 * DAY_MS;
  await (await tablet.restart()).save(noteChange(2, 'Written offline'));
  await server.syncInTurn(tablet, phone);

  expect([await phone.notes(), await tablet.notes()]).toEqual([['Written offline'], ['Written offline']]);
  expect([...phone.disk.values.values(), ...tablet.disk.values.values()].join()).not.toContain('Private');
});

test('a deleted action goes from a day that the other device has not loaded', async () => {
  await phone.save(tickChange(1, '2025-03-01T08:00:00Z'));
  await server.syncInTurn(phone, tablet);
  await phone.save({ kind: 'plan-actions', remove: idOf(1) });
  await server.syncInTurn(phone, await tablet.restart());

  expect([...tablet.disk.values.keys()].join()).not.toContain('2025-03-01');
});

test('a clock that is a year fast is noticed, and blocks nobody', async () => {
  phone.skewMs = 365 * DAY_MS;
  await phone.save(noteChange(1, 'From the future'));
  await server.syncInTurn(phone, tablet);
  await tablet.save(noteChange(1, 'Corrected'));
  await server.syncInTurn(tablet, phone);

  expect([await phone.notes(), await tablet.notes()]).toEqual([['Corrected'], ['Corrected']]);
  expect([phone.engine.position?.clockOffsetMs, tablet.engine.position?.clockOffsetMs]).toEqual([
    365 * DAY_MS,
    0,
  ]);
});

test('a write from a fast clock whose reply was lost does not win a second time', async () => {
  Object.assign(phone, { skewMs: 365 * DAY_MS, repliesLeft: 0 });
  await phone.save(noteChange(1, 'From the future'));
  await expect(phone.sync()).rejects.toThrow('lost');
  await server.syncInTurn(tablet);
  await tablet.save(noteChange(1, 'Corrected'));
  phone.repliesLeft = Infinity;
  await server.syncInTurn(tablet, await phone.restart(), tablet);

  expect([await phone.notes(), await tablet.notes()]).toEqual([['Corrected'], ['Corrected']]);
});

test('an edit made while its earlier version is being sent stays queued', async () => {
  await phone.save(noteChange(1, 'First'));
  await Promise.all([phone.sync(), phone.save(noteChange(1, 'Second'))]);
  expect(await phone.notes()).toEqual(['Second']);

  await server.syncInTurn(await phone.restart(), tablet);
  expect(await tablet.notes()).toEqual(['Second']);
});

test('an interrupted pull goes on from the page that it had reached', async () => {
  await phone.save([1, 2, 3, 4, 5].map((number) => noteChange(number, `Note ${number}`)));
  await phone.sync();
  server.pageSize = 2;
  tablet.repliesLeft = 3;
  await expect(tablet.sync()).rejects.toThrow('lost');
  expect(tablet.engine.position?.syncedAt).toBeNull();

  Object.assign(tablet, { repliesLeft: Infinity, requests: [] });
  await (await tablet.restart()).sync();

  expect(tablet.requests).toEqual(['pull']);
  expect(await tablet.notes()).toHaveLength(5);
});

test('a rejected record holds up no other, keeps its text, and goes out again once edited', async () => {
  server.refuse = ({ id }) => (id === idOf(1) ? 'The account is full.' : undefined);
  await phone.save([noteChange(1, 'Refused'), noteChange(2, 'Accepted')]);
  await server.syncInTurn(phone, tablet, phone);

  expect(await tablet.notes()).toEqual(['Accepted']);
  expect(await phone.notes()).toEqual(['Refused', 'Accepted']);
  expect(phone.engine.rejections()).toMatchObject([
    { reason: 'The account is full.', version: { body: 'Refused' } },
  ]);
  expect(phone.requests).toEqual(['push notes', 'pull', 'pull']);

  server.refuse = () => undefined;
  await phone.save(noteChange(1, 'Shorter'));
  await server.syncInTurn(phone, tablet);
  expect(await tablet.notes()).toEqual(['Shorter', 'Accepted']);
  expect(phone.records.outbox.written()).toEqual([]);
});

describe('after the server is restored from a backup', () => {
  beforeEach(async () => {
    publishLabResult(10);
    await phone.save([noteChange(1, 'Old text'), noteChange(2, 'Deleted later')]);
    await server.syncInTurn(phone);
    const restore = server.backUp();
    publishLabResult(11);
    await phone.save([noteChange(1, 'New text'), { kind: 'notes', remove: idOf(2) }, noteChange(3, 'Added')]);
    await server.syncInTurn(phone);
    restore();
    await phone.restart();
  });

  test('the device sends its edits and deletions again, and names the lab result that is gone', async () => {
    await server.syncInTurn(phone, tablet);

    expect(await tablet.notes()).toEqual(['New text', 'Added']);
    expect((await phone.restart()).engine.position?.lostLabResultIds).toEqual([idOf(11)]);
    expect(await phone.all('lab-results')).toHaveLength(2);
  });

  test.each([0, 1, 2])('a recovery that stops after %i replies is made again', async (replies) => {
    phone.repliesLeft = replies;
    await expect(phone.sync()).rejects.toThrow('lost');
    phone.repliesLeft = Infinity;
    await server.syncInTurn(await phone.restart(), tablet);

    expect(await tablet.notes()).toEqual(['New text', 'Added']);
    expect(phone.engine.position?.lostLabResultIds).toEqual([idOf(11)]);
  });

  test('a record that the server now refuses is not replaced by the backup’s older one', async () => {
    server.refuse = ({ id }) => (id === idOf(1) ? 'The account is full.' : undefined);
    await phone.sync();

    expect(phone.engine.rejections()).toHaveLength(1);
    expect(await (await phone.restart()).notes()).toEqual(['New text', 'Added']);
  });
});
