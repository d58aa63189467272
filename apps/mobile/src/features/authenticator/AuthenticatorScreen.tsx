import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button, Screen, Text } from '@/components';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { passAuthenticator, useAuthenticatorState } from '@/state/access';
import { useSession } from '@/state/session';

import { CodeForm } from '../signIn/CodeForm';
import { Enrol } from './Enrol';

function EnterCode(): ReactElement {
  const [isRecovering, setIsRecovering] = useState(false);
  return (
    <>
      <Text>
        {isRecovering
          ? 'Enter one of the codes that you kept at set-up. If you have none left, ask whoever runs your clinic’s server for a new set-up token.'
          : 'To open patients’ reports, enter the six digits that your authenticator app shows for Steadwell.'}
      </Text>
      <CodeForm
        key={String(isRecovering)}
        submitLabel="Continue"
        letterCodeLabel={isRecovering ? 'Recovery code' : undefined}
        onCode={passAuthenticator}
      />
      <Button
        label={isRecovering ? 'Use the authenticator app' : 'Use a recovery code'}
        variant="plain"
        onPress={() => setIsRecovering(!isRecovering)}
      />
    </>
  );
}

export function AuthenticatorScreen(): ReactElement {
  const profile = useSession((session) => session.profile);
  const state = useAuthenticatorState();
  if (!profile?.needsAuthenticator) return <Redirect href={profile?.role === 'reviewer' ? '/review' : '/'} />;
  const Step = state.data?.enrolled ? EnterCode : Enrol;
  return (
    <Screen title="Specialist sign-in" backTo="/profile">
      {state.data ? <Step /> : <QueryPlaceholder query={state} />}
    </Screen>
  );
}
