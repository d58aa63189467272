import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionSetting = create<{ isReduced: boolean }>((set) => {
  const update = (isReduced: boolean): void => set({ isReduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return { isReduced: false };
});

/** Whether the system asks for less motion. */
export function useReducedMotion(): boolean {
  return useMotionSetting((setting) => setting.isReduced);
}
