import { fileURLToPath } from 'node:url';

import { labResultSchema, reviewSchema } from '@steadwell/domain/labs';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { REVIEWER, useOwnServer } from '../../../test';
import { everyRow } from '../../../test/support/inspect';
import { newStorage } from '../../../test/support/storage';
import { readStorageSettings } from '../../platform/settings/readSettings';
import { SCHEMA } from '../../schema';
import { restore } from '../backup/restore';

/** Written by the first release, with a result in each state that holds a reviewer's work. */
const BACKUP = fileURLToPath(new URL('../../../test/fixtures/version-1-labs.backup', import.meta.url));
const [AMENDING, WAITING, SENT_BACK] = [1, 2, 3].map(
  (last) => `/lab-results/00000000-0000-4000-8000-00000000000${last}`,
);

const storage = await newStorage(process.env.TEST_DATABASE_URL);
const env = { ...storage.env, SECRET_KEY: '1'.repeat(64) };
await restore(readStorageSettings(env), SCHEMA, BACKUP);
afterAll(storage.remove);
const server = useOwnServer(env);
let ann, reviewer;

beforeAll(async () => {
  [ann, reviewer] = [await server.signIn('ann@patients.example'), await server.signIn(REVIEWER)];
});

describe('lab results that the first release stored', () => {
  it('can no longer be read in the database, and keep their places in the queue', async () => {
    expect(JSON.stringify(await everyRow(server.db))).not.toMatch(
      /Potassium|Tired lately|Ramipril|breakfast|is missing|row 1/,
    );
    expect((await reviewer.get('/lab-results')).body).toMatchObject([
      { work: 'review', urgency: 'emergency', critical: true, rowCount: 1 },
      { work: 'amendment' },
    ]);
  });

  it('keep the comment, the medicines and the page picture of one that waits', async () => {
    expect(reviewSchema.parse((await reviewer.get(WAITING)).body)).toMatchObject({
      thread: [{ from: 'patient', text: 'Tired lately' }],
      patient: { medicines: ['Ramipril 5 mg'] },
      biomarkers: [{ value: 7.3, critical: true }],
    });
    const { uri, width } = (await reviewer.get(`${WAITING}/pages/1`)).body;
    expect(await sharp(Buffer.from(uri.split(',')[1], 'base64')).metadata()).toMatchObject({
      format: 'jpeg',
      width,
    });
  });

  it('keep the approved version, its log and an amendment under way, which can be finished', async () => {
    const released = async () => labResultSchema.parse((await ann.get(AMENDING)).body);
    expect(await released()).toMatchObject({
      summary: 'Taken after breakfast.',
      biomarkers: [{ value: 7.1 }],
    });
    expect((await reviewer.get(`${AMENDING}/log`)).body[0].detail).toContain('row 1: value');

    await reviewer.get(AMENDING);
    await reviewer.patch(AMENDING, { summaryConfirmed: true });
    await reviewer.post(`${AMENDING}/approve`);

    expect(await released()).toMatchObject({
      summary: 'Taken after breakfast.',
      amendments: ['Glucose changed from 7.1 mmol/L to 7.7 mmol/L.'],
    });
  });

  it('keep the reason for which one was sent back', async () => {
    expect((await ann.get(SENT_BACK)).body).toMatchObject({
      sentBack: true,
      error: expect.stringContaining('Page 2 is missing.'),
    });
    expect((await reviewer.get(SENT_BACK)).body.sendBacks).toMatchObject([{ reason: 'Page 2 is missing.' }]);
  });
});
