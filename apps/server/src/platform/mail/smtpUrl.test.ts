import { createTransport } from 'nodemailer';
import { expect, it, onTestFinished } from 'vitest';

import { startMailCatcher } from '../../../../../dev/mailCatcher';
import { requiringTls } from './smtpUrl';

it.each([
  ['smtp://127.0.0.1:2525', 'sent'],
  ['smtp://LOCALHOST', 'sent'],
  ['smtp://[::1]:25', 'sent'],
  ['smtp://mail.example:587', 'ETLS'],
  ['smtp://127.0.0.1.example', 'ETLS'],
  ['smtp://192.0.2.1?requireTLS=false', 'ETLS'],
  ['smtp://mail.example?ignoreTLS=true&opportunisticTLS=true', 'ETLS'],
])('if %s offers no TLS, a mail ends as %s', async (smtpUrl, outcome) => {
  const catcher = await startMailCatcher();
  onTestFinished(catcher.close);
  // The catcher stands in for that host, under the options that the host would get.
  const transport = createTransport({ url: catcher.url + new URL(requiringTls(smtpUrl)).search });
  const sending = transport.sendMail({
    from: 'care@clinic.example',
    to: 'ann@patients.example',
    text: 'Code',
  });

  expect(
    await sending.then(
      () => 'sent',
      ({ code }) => code,
    ),
  ).toBe(outcome);
  expect(catcher.mails).toHaveLength(outcome === 'sent' ? 1 : 0);
});
