import { profileSchema, signInSchema, type Profile } from '@steadwell/domain/api';

import { api, bearer, signInApi } from './client';
import { deviceClaim } from './deviceClaim';

export async function requestCode(email: string): Promise<void> {
  await signInApi.post('/auth/request-code', { email });
}

export async function redeemCode(email: string, code: string): Promise<{ token: string; profile: Profile }> {
  const request = { email, code, device: await deviceClaim() };
  const { accessToken } = signInSchema.parse((await signInApi.post('/auth/verify', request)).data);
  const { data } = await signInApi.get('/me', { headers: bearer(accessToken) });
  return { token: accessToken, profile: profileSchema.parse(data) };
}

export async function revokeToken(token: string): Promise<void> {
  await signInApi.post('/auth/sign-out', {}, { headers: bearer(token) });
}

export async function fetchProfile(): Promise<Profile> {
  return profileSchema.parse((await api.get('/me')).data);
}

export async function eraseAccount(): Promise<void> {
  await api.delete('/me');
}
