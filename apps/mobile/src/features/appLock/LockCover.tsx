import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button, space, Text, themedStyles } from '@/components';
import { Logo } from '@/components/Logo';
import { reportError } from '@/services/crashReports';
import { unlockApp, useAppLock } from '@/state/appLock';

function askToUnlock(): void {
  unlockApp().catch(reportError);
}

function LockedNotice(): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    askToUnlock();
  }, []);
  return (
    <>
      <Text variant="title" align="center">
        Steadwell is locked
      </Text>
      <Text color="textSecondary" align="center">
        You can still answer a reminder from its notification.
      </Text>
      <Button label="Unlock" icon="lock-open-outline" onPress={askToUnlock} />
    </>
  );
}

/** Lies over the screens, which stay as they are beneath it, so that nothing typed is lost. */
export function LockCover(): ReactElement | null {
  const styles = useStyles();
  const isLocked = useAppLock((lock) => lock.isLocked);
  const isInSwitcher = useAppLock(({ isOn, isAway }) => isOn && isAway);
  if (!isLocked && !isInSwitcher) return null;

  const cover = (
    <View testID="lock-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo size={88} />
      {isLocked && <LockedNotice />}
    </View>
  );
  // Sheets, and editors on iOS, are windows of their own above the root view.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{cover}</FullWindowOverlay>;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      {isLocked ? (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
          {cover}
        </Modal>
      ) : (
        cover
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    backgroundColor: colors.page,
  },
}));
