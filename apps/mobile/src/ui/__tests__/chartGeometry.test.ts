import { calculateTicks, createScale } from '../charts/scale';
import { splitIntoSegments } from '../lineSegments';

test.each([
  [0, [0, 1]],
  [7, [0, 2, 4, 6, 8]],
  [630, [0, 200, 400, 600, 800]],
  [3000, [0, 1000, 2000, 3000]],
])('the ticks for a maximum of %d are %j', (maxValue, expected) => {
  expect(calculateTicks(maxValue)).toEqual(expected);
});

test('a touch outside the plot selects the nearest column', () => {
  const scale = createScale({ width: 280, height: 100, columnCount: 28, ticks: [0, 100] });

  expect([-20, 15, 400].map(scale.getIndex)).toEqual([0, 1, 27]);
});

test('a missing value splits a line, and 0 does not', () => {
  const segments = splitIntoSegments([80, 0, null, null, 60], (y, x) => ({ x, y }));

  expect(segments).toEqual([
    [
      { x: 0, y: 80 },
      { x: 1, y: 0 },
    ],
    [{ x: 4, y: 60 }],
  ]);
});
