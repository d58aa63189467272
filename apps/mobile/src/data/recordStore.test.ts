import { DAY_MS } from '@steadwell/domain/time';

import { idOf, noteChange, TestDevice, tickChange } from '../../test/testDevice';
import { spanOfDays } from './periods';

const TODAY_MS = Date.parse('2027-06-07T08:00:00Z');

function history(count: number, perDay: number) {
  return Array.from({ length: count }, (_, index) =>
    tickChange(index + 1, TODAY_MS - (1 + Math.floor(index / perDay)) * DAY_MS),
  );
}

function largestValue({ disk }: TestDevice) {
  return Math.max(...[...disk.values.values()].map((value) => new TextEncoder().encode(value).length));
}

describe('saving', () => {
  test('a change shows before it is written, and is still queued after a restart', async () => {
    const device = await TestDevice.start();
    const seen: number[][] = [];
    device.records.subscribe(() => seen.push([device.records.list('notes').length, device.disk.values.size]));

    await device.save(noteChange(1, 'Ask about the cough'));
    await device.restart();

    expect(seen[0]).toEqual([1, 0]);
    expect(await device.notes()).toEqual(['Ask about the cough']);
    expect(device.records.outbox.written()).toHaveLength(1);
  });

  test('one invalid record refuses the whole save, in words for the user', async () => {
    const device = await TestDevice.start();
    const saving = device.save([noteChange(1, 'Fine'), noteChange(2, 'x'.repeat(5001))]);

    await expect(saving).rejects.toThrow(/5,?000 characters/);
    expect(await device.notes()).toEqual([]);
  });

  test('a failed write takes back that change alone', async () => {
    const device = await TestDevice.start();
    await device.save(noteChange(1, 'First'));
    device.disk.stepsLeft = 0;

    await expect(device.save([noteChange(1, 'Second'), noteChange(2, 'New')])).rejects.toThrow();

    expect(await device.notes()).toEqual(['First']);
    expect(await (await device.restart()).notes()).toEqual(['First']);
  });

  test.each([0, 1, 2, 3])('a save of several values that stops after %i leaves no trace', async (steps) => {
    const device = await TestDevice.start();
    device.disk.stepsLeft = steps;
    await expect(device.save(history(2000, 30))).rejects.toThrow();
    device.disk.stepsLeft = Infinity;

    expect(await (await device.restart()).all('plan-actions')).toEqual([]);
    expect(device.disk.values.size).toBe(0);
  });

  test('an edit is stamped after a version that was not even loaded, whatever the clock says', async () => {
    const device = await TestDevice.start();
    await device.save([noteChange(1, 'Old'), tickChange(2, TODAY_MS, 'skipped')]);
    await device.sync();
    device.skewMs = -400 * DAY_MS;
    await device.restart();

    await device.save([noteChange(1, 'New'), tickChange(2, TODAY_MS)]);
    await device.sync();

    expect(await device.notes()).toEqual(['New']);
    expect(await device.all('plan-actions')).toMatchObject([{ status: 'done' }]);
  });
});

describe('a long history', () => {
  test('20,000 actions survive a restart, unsent and sent, with no value near a megabyte', async () => {
    const device = await TestDevice.start();
    await device.save(history(20_000, 5000));
    expect(await (await device.restart()).all('plan-actions')).toHaveLength(20_000);
    expect(largestValue(device)).toBeLessThan(200_000);

    await device.sync();
    expect(await (await device.restart()).all('plan-actions')).toHaveLength(20_000);
    expect(largestValue(device)).toBeLessThan(200_000);
  });

  test('10 MB of notes from one month load on a full disk', async () => {
    const device = await TestDevice.start();
    await device.save(Array.from({ length: 700 }, (_, index) => noteChange(index, '薬'.repeat(5000))));
    await device.sync();
    device.disk.stepsLeft = 0;

    expect(await (await device.restart()).notes()).toHaveLength(700);
    expect(largestValue(device)).toBeLessThan(400_000);
  });

  test('opening a week, ticking and syncing cost the same after a year as after ten days', async () => {
    const costAfter = async (days: number) => {
      const device = await TestDevice.start();
      await device.save(history(days * 3, 3));
      await device.sync();
      Object.assign(device.disk, { readChars: 0, writtenChars: 0 });
      await device.restart();
      await device.records.load('plan-actions', spanOfDays(new Date(TODAY_MS - 7 * DAY_MS)));
      await device.save(tickChange(9999, TODAY_MS));
      await device.sync();
      return device.disk;
    };
    const [short, long] = [await costAfter(10), await costAfter(365)];

    expect(long.readChars / short.readChars).toBeCloseTo(1, 1);
    expect(long.writtenChars / short.writtenChars).toBeCloseTo(1, 1);
  });

  test('a tick renews the list of its own month only, and its echo from the server none', async () => {
    const device = await TestDevice.start();
    await device.save(history(20, 1));
    const before = device.records.actionMonths();
    await device.save(tickChange(99, TODAY_MS));
    const after = device.records.actionMonths();
    await device.sync();

    expect(after['2027-05']).toBe(before['2027-05']);
    expect(after['2027-06']).toHaveLength(7);
    expect(device.records.actionMonths()).toBe(after);
  });

  test('an action that moves across midnight is found on its new day only', async () => {
    const device = await TestDevice.start();
    for (const dueAt of ['2027-05-31T23:30:00Z', '2027-06-01T00:30:00Z']) {
      await device.save(tickChange(1, dueAt));
      await device.sync();
      await device.restart();
    }
    await device.records.load('plan-actions', spanOfDays(undefined, new Date('2027-05-31')));

    expect(device.records.list('plan-actions')).toEqual([]);
    expect(await device.all('plan-actions')).toMatchObject([{ dueAt: '2027-06-01T00:30:00.000Z' }]);
  });
});

describe('what cannot be read', () => {
  const SHARD = 'records/notes/2027-06/0';

  test.each([
    ['cut short', '{"format":1,"data":[{"id"'],
    ['of a later format', '{"format":2,"data":[]}'],
    ['not a list of records', '{"format":1,"data":[7]}'],
  ])('a shard that is %s is kept aside, reported and fetched again', async (_, text) => {
    const device = await TestDevice.start();
    await device.save(noteChange(1, 'Synced'));
    await device.sync();
    device.disk.values.set(SHARD, text);
    await device.restart();

    await device.save(noteChange(2, 'Written since'));
    await device.restart();
    await device.sync();

    expect(await device.notes()).toEqual(['Synced', 'Written since']);
    expect([...device.disk.values.values()]).toContain(text);
    expect(device.damageReports).toBe(1);
  });

  test('a shard is left alone when reading it fails', async () => {
    const device = await TestDevice.start();
    await device.save(noteChange(1, 'Synced'));
    await device.sync();
    await device.restart();
    jest.spyOn(device.disk, 'read').mockRejectedValueOnce(new Error('I/O error'));

    await expect(device.notes()).rejects.toThrow('I/O error');
    expect(await device.notes()).toEqual(['Synced']);
  });

  test('a record that this release does not understand is hidden, and outlives a rewrite of its shard', async () => {
    const device = await TestDevice.start();
    const data = [
      { id: idOf(1), updatedAt: '2027-06-01T00:00:00.000Z', body: { richText: 'From a later release' } },
    ];
    device.disk.values.set(SHARD, JSON.stringify({ format: 1, data }));
    await device.restart();

    await device.save(noteChange(2, 'Plain'));
    await device.sync();

    expect(await device.notes()).toEqual(['Plain']);
    expect(device.disk.values.get(SHARD)).toMatch(/From a later release.*Plain/);
  });
});
