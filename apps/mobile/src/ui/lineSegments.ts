export type Point = { x: number; y: number };

/** Splits `values` at each `null` into runs of consecutive points. */
export function splitIntoSegments(
  values: readonly (number | null)[],
  getPoint: (value: number, index: number) => Point,
): Point[][] {
  const segments: Point[][] = [[]];
  values.forEach((value, index) => {
    if (value === null) segments.push([]);
    else segments.at(-1)?.push(getPoint(value, index));
  });
  return segments.filter((segment) => segment.length > 0);
}

/** Returns SVG path data. With round caps, the zero-length `h0` draws a lone point as a dot. */
export function toLinePath(segment: readonly Point[]): string {
  return `M${segment.map(({ x, y }) => `${x} ${y}`).join('L')}h0`;
}
