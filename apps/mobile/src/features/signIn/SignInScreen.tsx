import { useIsTyping } from '@/hooks/useIsTyping';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner, space, Text, themedStyles } from '@/components';
import { Logo } from '@/components/Logo';
import { ClearedBanner } from '@/features/sync';
import { useSignOut } from '@/hooks/useSignOut';
import { useRevocationCheck } from '@/state/access';
import { useSession } from '@/state/session';

import { AddressStep } from './AddressStep';
import { ClinicNotice } from './ClinicNotice';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const hasExpired = useSession((session) => session.expired);
  useRevocationCheck(hasExpired);
  const knownEmail = useSession((session) => session.profile?.email);
  // On a small phone the logo would push the field and its button under the keyboard.
  const isTyping = useIsTyping();
  const askAndSignOut = useSignOut();
  const [email, setEmail] = useState(knownEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [needsLongCode, setNeedsLongCode] = useState(false);

  function awaitCode(sentTo: string, isLong: boolean): void {
    setNeedsLongCode(isLong);
    setEmail(sentTo);
    setIsCodeSent(true);
  }

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            {!isTyping && <Logo size={76} />}
            <Text variant="figure" role="heading" style={styles.name}>
              Steadwell
            </Text>
            {!isCodeSent && !isTyping && (
              <Text color="textSecondary" align="center" style={styles.promise}>
                Follow your plan, keep your records and understand your lab results.
              </Text>
            )}
          </View>
          {!isCodeSent && <ClinicNotice />}
          {!isCodeSent && <ClearedBanner />}
          {hasExpired && !isCodeSent && (
            <Banner
              message="Please sign in again. Your unsent changes and your reminders are kept."
              action={{ label: 'Sign out and clear this device', onPress: askAndSignOut }}
            />
          )}
          {isCodeSent ? (
            <CodeStep
              email={email}
              startsWithLongCode={needsLongCode}
              onChangeAddress={() => setIsCodeSent(false)}
            />
          ) : (
            <AddressStep initialEmail={email} onSent={awaitCode} />
          )}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: space.lg,
    width: '100%',
    maxWidth: 440,
    padding: space.xl,
  },
  brand: { alignItems: 'center', marginBottom: space.lg },
  name: { marginTop: space.lg, letterSpacing: -0.5 },
  promise: { maxWidth: 280 },
}));
