import { MIN_TOUCH_TARGET } from '../../theme';
import type { BodyRegion } from './bodyRegions';

export type FigureView = 'front' | 'back';

/** In points. `x` is measured from the figure's midline, and `y` from its top. */
interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface FigurePart {
  region: BodyRegion;
  /** The outline at positive `x`. */
  path: string;
  /** `path` is drawn once for each scale: 1 as it is, and -1 mirrored. */
  xScales: readonly number[];
  target: Rectangle;
}

const HALF_WIDTH = 2 * MIN_TOUCH_TARGET;

/** The head's touch target starts above its outline, and leaves a full target for the neck. */
export const FIGURE_BOUNDS: Rectangle = {
  x: -HALF_WIDTH,
  y: -12,
  width: 2 * HALF_WIDTH,
  height: 412,
};

const PATHS = {
  head: 'M0 5C11 5 17 13 17 25C17 38 10 49 0 49C-10 49-17 38-17 25C-17 13-11 5 0 5Z',
  neck: 'M-9 50Q0 56 9 50C9 59 15 63 27 67.5Q12 70 0 73.5Q-12 70-27 67.5C-15 63-9 59-9 50Z',
  chest: 'M1.5 77L27.5 71.5C31 82 33 94 33 106C30 116 14 120 1.5 116Z',
  abdomen: 'M1.5 120C13 123 25 121 32.5 113C31 128 26 140 27 152L29 166C20 170 10 176 1.5 180Z',
  upperBack: 'M1.5 77L27.5 71.5C32 84 34 98 33 110C32 116 31 122 30 127C20 128 9 126 1.5 120Z',
  lowerBack: 'M1.5 124.5C9 130 20 132 29 131C27 140 26 147 27 154L29 167C20 166 8 169 1.5 175Z',
  shoulder: 'M31 70C44 69 52 78 52 92L52 103C44 101 38 96 35.5 89C34 82 33 76 31 70Z',
  arm:
    'M37 97C41 102 46 105 52.5 107C56 120 57 132 58 143L44 147C40 132 36 114 37 97Z' +
    'M45 150.5L59 146.5C66 160 67 178 69 194L59 197C53 182 46 168 45 150.5Z',
  hand: 'M59.5 200.5L69.5 197.5C75 204 77 214 75 224C73 231 66 231 64 224L62 215C59 220 55 217 57 212Z',
  hip: 'M1.5 184C11 180 21 173 30 170C33 180 35 190 36 199C24 200 12 207 3.5 213C2 208 1.5 200 1.5 184Z',
  glute: 'M1.5 180C8 173 20 170 30 171C33 180 36 191 35.5 201C32 213 10 217 1.5 207Z',
  thigh:
    'M4 217C13 211 25 204 36.5 203C38 228 34 252 30 272C24 269 16 269 10 273C6 255 4 236 4 217Z',
  hamstring:
    'M4 214C14 220 29 217 36.5 208C37 230 34 252 30 272C24 269 16 269 10 273C6 255 4 236 4 214Z',
  knee: 'M10.5 277C16 273 24 273 29.5 276C30 284 30 292 29 299C24 303 16 303 11.5 299C10 292 10 284 10.5 277Z',
  shin: 'M11.5 303C17 307 24 307 29.5 303C33 322 28 345 25 364L15 364C13 345 8 322 11.5 303Z',
  calf: 'M11.5 303C17 307 24 307 29.5 303C35 322 30 341 26 354L14 354C11 341 6 322 11.5 303Z',
  foot: 'M15 368H25C25 376 30 382 33 389C34 394 28 395 22 395C16 395 12 394 13 388C14 382 15 375 15 368Z',
  heel: 'M15 358H25C24 368 24 376 28 386C30 393 25 395 20 395C15 395 11 393 13 386C16 376 16 368 15 358Z',
};

/** The top and bottom of each row of touch targets. */
const ROWS = {
  head: [-12, 32],
  neck: [32, 76],
  upperTorso: [76, 124],
  lowerTorso: [124, 172],
  pelvis: [172, 216],
  thigh: [216, 266],
  knee: [266, 310],
  lowerLeg: [310, 356],
  foot: [356, 400],
  shoulder: [60, 106],
  arm: [106, 172],
  hand: [172, 240],
} as const;

type Range = readonly [number, number];

const TORSO_HALF_WIDTH = 33;
const UPPER_LIMB_COLUMN: Range = [TORSO_HALF_WIDTH, HALF_WIDTH];
const LEG_COLUMN: Range = [0, MIN_TOUCH_TARGET];
const HAND_COLUMN: Range = [MIN_TOUCH_TARGET, HALF_WIDTH];

function createRectangle([left, right]: Range, [top, bottom]: Range): Rectangle {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function createCentralPart(region: BodyRegion & keyof typeof PATHS, row: Range): FigurePart {
  const target = createRectangle([-TORSO_HALF_WIDTH, TORSO_HALF_WIDTH], row);
  return { region, path: PATHS[region], xScales: [1, -1], target };
}

/** "Knee" for "leftKnee". */
type PairName<Region> = Region extends `left${infer Name}` ? Name : never;

/** From the front, the player's left is at positive `x`. From the back, their right is. */
function createPairedParts(
  view: FigureView,
  name: PairName<BodyRegion>,
  path: string,
  [inner, outer]: Range,
  row: Range,
): FigurePart[] {
  const [negativeSide, positiveSide] =
    view === 'front' ? (['right', 'left'] as const) : (['left', 'right'] as const);
  return [
    {
      region: `${negativeSide}${name}`,
      path,
      xScales: [-1],
      target: createRectangle([-outer, -inner], row),
    },
    {
      region: `${positiveSide}${name}`,
      path,
      xScales: [1],
      target: createRectangle([inner, outer], row),
    },
  ];
}

function createCommonParts(view: FigureView): FigurePart[] {
  return [
    createCentralPart('head', ROWS.head),
    createCentralPart('neck', ROWS.neck),
    ...createPairedParts(view, 'Shoulder', PATHS.shoulder, UPPER_LIMB_COLUMN, ROWS.shoulder),
    ...createPairedParts(view, 'Arm', PATHS.arm, UPPER_LIMB_COLUMN, ROWS.arm),
    ...createPairedParts(view, 'Hand', PATHS.hand, HAND_COLUMN, ROWS.hand),
    ...createPairedParts(view, 'Knee', PATHS.knee, LEG_COLUMN, ROWS.knee),
  ];
}

export const FIGURE_PARTS: Record<FigureView, FigurePart[]> = {
  front: [
    ...createCommonParts('front'),
    createCentralPart('chest', ROWS.upperTorso),
    createCentralPart('abdomen', ROWS.lowerTorso),
    ...createPairedParts('front', 'Hip', PATHS.hip, LEG_COLUMN, ROWS.pelvis),
    ...createPairedParts('front', 'Thigh', PATHS.thigh, LEG_COLUMN, ROWS.thigh),
    ...createPairedParts('front', 'Shin', PATHS.shin, LEG_COLUMN, ROWS.lowerLeg),
    ...createPairedParts('front', 'Foot', PATHS.foot, LEG_COLUMN, ROWS.foot),
  ],
  back: [
    ...createCommonParts('back'),
    createCentralPart('upperBack', ROWS.upperTorso),
    createCentralPart('lowerBack', ROWS.lowerTorso),
    ...createPairedParts('back', 'Glute', PATHS.glute, LEG_COLUMN, ROWS.pelvis),
    ...createPairedParts('back', 'Hamstring', PATHS.hamstring, LEG_COLUMN, ROWS.thigh),
    ...createPairedParts('back', 'Calf', PATHS.calf, LEG_COLUMN, ROWS.lowerLeg),
    ...createPairedParts('back', 'Heel', PATHS.heel, LEG_COLUMN, ROWS.foot),
  ],
};
