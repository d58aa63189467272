import type { AuthenticatorState, Clinic, Device } from '@steadwell/domain/api';
import { MINUTE_MS } from '@steadwell/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isRefusal } from '@/core/errors';
import * as accessApi from '@/services/api/accessApi';
import * as accountApi from '@/services/api/accountApi';

import { queryClient } from './queryClient';
import { refreshProfile } from './session';

export { beginEnrolment } from '@/services/api/accessApi';

const DEVICES = ['devices'];

export function useClinic(): Clinic | undefined {
  return useQuery({ queryKey: ['clinic'], queryFn: accessApi.fetchClinic }).data;
}

/** A device whose token has expired no longer syncs. This is how it still learns that it must clear itself. */
export function useRevocationCheck(hasExpired: boolean): void {
  useQuery({
    queryKey: ['revocation'],
    queryFn: accountApi.fetchProfile,
    enabled: hasExpired,
    refetchInterval: MINUTE_MS,
  });
}

export function useDevices(): UseQueryResult<Device[]> {
  return useQuery({ queryKey: DEVICES, queryFn: accessApi.fetchDevices, gcTime: 0 });
}

export async function signOutDevice(id: string): Promise<void> {
  await accessApi.revokeDevice(id).catch((error: unknown) => {
    if (!isRefusal(error, 'not_found')) throw error;
  });
  queryClient.setQueryData<Device[]>(DEVICES, (devices) => devices?.filter((device) => device.id !== id));
}

export function useAuthenticatorState(): UseQueryResult<AuthenticatorState> {
  return useQuery({ queryKey: ['authenticator'], queryFn: accessApi.fetchAuthenticatorState, gcTime: 0 });
}

export async function passAuthenticator(code: string): Promise<void> {
  await accessApi.sendAuthenticatorCode(code);
  await refreshProfile();
}
