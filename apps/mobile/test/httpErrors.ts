import { generalCodeOf } from '@steadwell/domain/api';
import { AxiosError, AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';

export function noConnection() {
  return new AxiosError('Network Error', 'ERR_NETWORK');
}

export function refusal(
  status: number,
  message = 'Refused.',
  request: Partial<InternalAxiosRequestConfig> = {},
  code = generalCodeOf(status),
) {
  const config = { headers: new AxiosHeaders(), ...request };
  const response = {
    status,
    statusText: '',
    headers: {},
    config,
    data: { statusCode: status, code, message },
  };
  return new AxiosError(
    `Request failed with status code ${status}`,
    'ERR_BAD_RESPONSE',
    config,
    {},
    response,
  );
}
