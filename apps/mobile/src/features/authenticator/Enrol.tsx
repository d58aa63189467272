import type { Enrolment } from '@steadwell/domain/api';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { Button, Card, SectionLabel, showFailure, showToast, Text, textScaleLimit } from '@/components';
import { shareText } from '@/services/files/share';
import { beginEnrolment, passAuthenticator } from '@/state/access';

import { CodeForm } from '../signIn/CodeForm';
import { QrCode } from './QrCode';

function Secrets({ secret, uri, recoveryCodes }: Enrolment): ReactElement {
  const codes = recoveryCodes.join('\n');
  const openApp = (): Promise<unknown> =>
    Linking.openURL(uri).catch(() => showToast('No authenticator app was found on this device'));
  const saveCodes = (): Promise<void> =>
    shareText({ name: 'Steadwell recovery codes.txt', mime: 'text/plain', text: codes }).catch(showFailure);
  return (
    <>
      <SectionLabel title="1. Add it to your authenticator app" />
      <Card>
        <QrCode content={uri} label="QR code for your authenticator app" />
        <Text variant="caption" align="center">
          Scan this, or type in the key:
        </Text>
        <Text weight="semibold" align="center" selectable>
          {secret.replace(/.{4}(?!$)/g, '$& ')}
        </Text>
        <Button label="Open the app on this device" variant="tinted" onPress={openApp} />
      </Card>
      <SectionLabel title="2. Keep your recovery codes" />
      <Card>
        <Text variant="caption">
          Each works once if you lose your authenticator. They won’t be shown again. Keep them out of your
          mailbox.
        </Text>
        <Text weight="semibold" align="center" selectable maxFontSizeMultiplier={textScaleLimit.bar}>
          {codes}
        </Text>
        <Button label="Save the codes" variant="tinted" onPress={saveCodes} />
      </Card>
    </>
  );
}

/** The operator's token, then the secrets, and last a first code to prove that the app has them. */
export function Enrol(): ReactElement {
  const [enrolment, setEnrolment] = useState<Enrolment | null>(null);
  const [isProving, setIsProving] = useState(false);

  if (!enrolment) {
    return (
      <>
        <Text>
          Patients’ reports open only with a code from an authenticator app. To set one up, enter the token
          that you got from whoever runs your clinic’s server.
        </Text>
        <CodeForm
          submitLabel="Continue"
          letterCodeLabel="Set-up token"
          onCode={(token) => beginEnrolment(token).then(setEnrolment)}
        />
      </>
    );
  }
  if (!isProving) {
    return (
      <>
        <Secrets {...enrolment} />
        <Button label="I have done both" onPress={() => setIsProving(true)} />
      </>
    );
  }
  return (
    <>
      <Text>Last, enter the six digits that your authenticator app now shows for Steadwell.</Text>
      <CodeForm submitLabel="Finish" onCode={passAuthenticator} />
      <Button label="Show the key again" variant="plain" onPress={() => setIsProving(false)} />
    </>
  );
}
