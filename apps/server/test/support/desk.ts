import { reviewSchema } from '@steadwell/domain/labs';
import type { PrintedRow } from '@steadwell/lab-reader/testing';
import { beforeAll, beforeEach } from 'vitest';

import { TestClient } from './client';
import { submitRows } from './labs';
import { REVIEWER, SECOND_REVIEWER } from './records';
import { useTestServer } from './sharedServer';

/** A server with two reviewers, and `ann`, who is a new patient in each test. */
export function useDesk(env = {}) {
  const server = useTestServer(env);
  const [ann, reviewer, colleague] = [new TestClient(server), new TestClient(server), new TestClient(server)];
  const nextPatient = async () => ann.become(await server.signIn());

  beforeAll(async () => {
    reviewer.become(await server.signIn(REVIEWER));
    colleague.become(await server.signIn(SECOND_REVIEWER));
  });
  beforeEach(nextPatient);

  /** A report that Ann has sent and the reviewer has opened. */
  async function opened(rows: readonly PrintedRow[], fields = {}) {
    const { id, path } = await submitRows(ann, rows, fields);
    const review = reviewSchema.parse((await reviewer.get(path)).body);
    return { id, path, review, rowId: review.biomarkers[0].id };
  }

  return { server, ann, reviewer, colleague, nextPatient, opened };
}
