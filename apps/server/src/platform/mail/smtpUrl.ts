import ipaddr from 'ipaddr.js';

function isLoopback({ hostname }: URL): boolean {
  const host = hostname.replace(/^\[|\]$/g, '').toLowerCase();
  return ipaddr.isValid(host) ? ipaddr.process(host).range() === 'loopback' : host === 'localhost';
}

/** Sign-in codes leave this machine over TLS or not at all, whatever the address's own options say. */
export function requiringTls(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (isLoopback(url)) return smtpUrl;
  for (const option of ['ignoreTLS', 'opportunisticTLS']) url.searchParams.delete(option);
  url.searchParams.set('requireTLS', 'true');
  return url.href;
}
