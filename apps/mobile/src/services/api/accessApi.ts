import {
  type AuthenticatorState,
  authenticatorStateSchema,
  type Clinic,
  clinicSchema,
  type Device,
  deviceSchema,
  type Enrolment,
  enrolmentSchema,
} from '@steadwell/domain/api';

import { api, signInApi } from './client';

export async function fetchClinic(): Promise<Clinic> {
  return clinicSchema.parse((await signInApi.get('/clinic')).data);
}

export async function fetchDevices(): Promise<Device[]> {
  return deviceSchema.array().parse((await api.get('/me/devices')).data);
}

export async function revokeDevice(id: string): Promise<void> {
  await api.delete(`/me/devices/${id}`);
}

export async function fetchAuthenticatorState(): Promise<AuthenticatorState> {
  return authenticatorStateSchema.parse((await api.get('/auth/authenticator')).data);
}

export async function beginEnrolment(token: string): Promise<Enrolment> {
  return enrolmentSchema.parse((await api.post('/auth/authenticator', { token })).data);
}

export async function sendAuthenticatorCode(code: string): Promise<void> {
  await api.post('/auth/authenticator/verify', { code });
}
