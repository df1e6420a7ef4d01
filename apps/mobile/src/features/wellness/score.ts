import type { WellnessAnswers } from './wellnessItems';

/** Returns 0 to 100. It repeats the server's formula, for entries that are not synced yet. */
export function calculateWellnessScore(answers: WellnessAnswers): number {
  const { sleep, pain, fatigue, stress, mood } = answers;
  return (sleep + pain + fatigue + stress + mood - 5) * 5;
}
