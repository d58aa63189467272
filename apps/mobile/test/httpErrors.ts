import { AxiosError, AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';

export function noConnection() {
  return new AxiosError('Network Error', 'ERR_NETWORK');
}

export function refusal(
  status: number,
  message = 'Refused.',
  request: Partial<InternalAxiosRequestConfig> = {},
) {
  const config = { headers: new AxiosHeaders(), ...request };
  const response = { status, statusText: '', headers: {}, config, data: { statusCode: status, message } };
  return new AxiosError(
    `Request failed with status code ${status}`,
    'ERR_BAD_RESPONSE',
    config,
    {},
    response,
  );
}
