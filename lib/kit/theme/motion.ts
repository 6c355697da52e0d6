import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Follows the phone's setting. One listener serves every control. */
export const useReducedMotion = create<boolean>((set) => {
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  AccessibilityInfo.isReduceMotionEnabled().then(set, console.error);
  return false;
});

/** The share of its size that a pressed button shrinks to. */
export const SHRUNK = 0.97;
