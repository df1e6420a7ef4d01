import type { IconName } from '../../ui';

export type WellnessItemKey = 'sleep' | 'pain' | 'fatigue' | 'stress' | 'mood';

export type WellnessAnswers = Record<WellnessItemKey, number>;

export interface WellnessItem {
  key: WellnessItemKey;
  label: string;
  icon: IconName;
  /** The words for the values 1 to 5. 5 is always the best state. */
  answers: readonly [string, string, string, string, string];
}

export const WELLNESS_ITEMS: readonly WellnessItem[] = [
  {
    key: 'sleep',
    label: 'Sleep',
    icon: 'moon-outline',
    answers: ['Barely slept', 'Slept badly', 'Restless', 'Slept well', 'Slept great'],
  },
  {
    key: 'pain',
    label: 'Pain',
    icon: 'bandage-outline',
    answers: ['Severe pain', 'Strong pain', 'Some pain', 'Slight ache', 'No pain'],
  },
  {
    key: 'fatigue',
    label: 'Fatigue',
    icon: 'battery-half-outline',
    answers: ['Exhausted', 'Tired', 'A bit tired', 'Fine', 'Full of energy'],
  },
  {
    key: 'stress',
    label: 'Stress',
    icon: 'leaf-outline',
    answers: ['Very stressed', 'Stressed', 'A bit stressed', 'Calm', 'Relaxed'],
  },
  {
    key: 'mood',
    label: 'Mood',
    icon: 'happy-outline',
    answers: ['Very low', 'Low', 'A bit flat', 'Good', 'Great'],
  },
];
