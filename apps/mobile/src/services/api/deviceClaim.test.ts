import { verifyRequestSchema } from '@steadwell/domain/api';

import { deviceClaim } from './deviceClaim';
import { eraseToken } from './tokenVault';

test('a phone names itself, and stays the same device after a sign-out', async () => {
  const claim = await deviceClaim();
  await eraseToken();

  expect(verifyRequestSchema.shape.device.parse(claim)?.name).toMatch(/iOS|Android/);
  expect(await deviceClaim()).toEqual(claim);
});
