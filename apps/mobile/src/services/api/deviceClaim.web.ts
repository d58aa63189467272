import type { DeviceClaim } from '@steadwell/domain/api';

import { newId } from '@/core/ids';

const KEY = 'steadwell-device-secret';
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];

export async function deviceClaim(): Promise<DeviceClaim> {
  const secret = localStorage.getItem(KEY) ?? newId();
  localStorage.setItem(KEY, secret);
  const system = SYSTEMS.find((name) => navigator.userAgent.includes(name));
  return { secret, name: system ? `Browser on ${system}` : 'Browser' };
}
