/** None is red, amber or purple, which mean alerts. */
export const TAG_COLORS = [
  { value: '#3CC8F0', label: 'Sky' },
  { value: '#45D494', label: 'Green' },
  { value: '#F58AC4', label: 'Pink' },
  { value: '#5B8DEF', label: 'Blue' },
  { value: '#A8D147', label: 'Lime' },
  { value: '#9BA8B8', label: 'Grey' },
] as const;

/** Returns the first colour that none of `tags` has, or the first colour when all are in use. */
export function suggestTagColor(tags: readonly { color: string }[]): string {
  const unusedColor = TAG_COLORS.find(({ value }) => tags.every(({ color }) => color !== value));
  return (unusedColor ?? TAG_COLORS[0]).value;
}
