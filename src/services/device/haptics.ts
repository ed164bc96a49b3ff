import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from './types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: HapticsService = {
  playFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
