import { BODY_REGIONS } from '../bodyRegions';
import { FIGURE_PARTS } from '../figureGeometry';

const allParts = [...FIGURE_PARTS.front, ...FIGURE_PARTS.back];

test('the two figures cover every region of the list', () => {
  expect(new Set(allParts.map(({ region }) => region))).toEqual(new Set(BODY_REGIONS));
});

test('every touch target is at least 44 pt wide and high', () => {
  const sizes = allParts.flatMap(({ target }) => [target.width, target.height]);

  expect(Math.min(...sizes)).toBe(44);
});

test.each(['front', 'back'] as const)('no two touch targets of the %s overlap', (view) => {
  const parts = FIGURE_PARTS[view];

  const overlappingParts = parts.filter(({ target: first }) =>
    parts.some(
      ({ target: second }) =>
        first !== second &&
        first.x < second.x + second.width &&
        second.x < first.x + first.width &&
        first.y < second.y + second.height &&
        second.y < first.y + first.height,
    ),
  );

  expect(overlappingParts).toEqual([]);
});

test.each([
  ['front', 0],
  ['back', -44],
] as const)("from the %s, the player's left knee starts at x = %d", (view, expectedX) => {
  const knee = FIGURE_PARTS[view].find(({ region }) => region === 'leftKnee');

  expect(knee?.target.x).toBe(expectedX);
});
