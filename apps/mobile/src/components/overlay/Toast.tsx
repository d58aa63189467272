import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, {
  type ToastAnimationConfig,
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { describeError } from '@/core/errors';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Icon } from '../Icon';
import { pageColumn, TAB_BAR_HEIGHT } from '../screen/frame';
import { BarText, Text } from '../Text';
import { CONTROL_HEIGHT, corners, MIN_TARGET, space, themedStyles } from '../theme';
import { Touchable } from '../Touchable';

const VISIBLE_MS = 4000;
const ERROR_VISIBLE_MS = 7000;
const AT_ONCE: ToastAnimationConfig = { type: 'timing', duration: 0 };

interface ToastOptions {
  readonly tone?: 'error';
  readonly onUndo?: () => unknown;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.tone === 'error' ? ERROR_VISIBLE_MS : VISIBLE_MS;
  Toast.show({ type: 'notice', text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showFailure(error: unknown): void {
  showToast(describeError(error), { tone: 'error' });
}

function Notice({ text1, isVisible, hide, props }: ToastConfigParams<ToastOptions>): ReactElement | null {
  const styles = useStyles();
  const { tone, onUndo } = props;
  // The library only moves a finished toast off the screen, where its Undo could still be reached.
  if (!isVisible) return null;
  return (
    <View style={pageColumn({})}>
      <View role="alert" style={styles.toast}>
        {tone === 'error' && <Icon name="alert-circle" color="toastError" />}
        <Text variant="label" color="onToast" style={styles.message}>
          {text1}
        </Text>
        {onUndo && (
          <Touchable
            onPress={() => {
              hide();
              onUndo();
            }}
            style={styles.undo}
          >
            <Text weight="bold" color="toastAction">
              Undo
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const config: ToastConfig = {
  notice: (params) => (
    <BarText>
      <Notice {...params} />
    </BarText>
  ),
};

export function ToastHost(): ReactElement {
  const bottomOffset = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + space.xl;
  const animationConfig = useReducedMotion() ? AT_ONCE : undefined;
  const toast = (
    <Toast
      config={config}
      type="notice"
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={animationConfig}
    />
  );
  if (Platform.OS !== 'ios') return toast;
  // On iOS an editor covers the root view, and would cover the toast with it.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  toast: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.lg,
    borderRadius: corners.control,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: space.md },
  undo: {
    justifyContent: 'center',
    minHeight: MIN_TARGET,
    marginRight: -space.sm,
    paddingHorizontal: space.sm,
  },
}));
