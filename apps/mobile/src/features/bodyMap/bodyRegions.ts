import type { Schemas } from '../../api/types';

export type BodyRegion = Schemas['BodyRegion'];

/** In the server's order. Each name is lowercase, for use inside a sentence. */
export const BODY_REGION_NAMES: Record<BodyRegion, string> = {
  head: 'head',
  neck: 'neck',
  chest: 'chest',
  abdomen: 'stomach',
  upperBack: 'upper back',
  lowerBack: 'lower back',
  leftShoulder: 'left shoulder',
  rightShoulder: 'right shoulder',
  leftArm: 'left arm',
  rightArm: 'right arm',
  leftHand: 'left wrist/hand',
  rightHand: 'right wrist/hand',
  leftHip: 'left hip/groin',
  rightHip: 'right hip/groin',
  leftGlute: 'left glute',
  rightGlute: 'right glute',
  leftThigh: 'left thigh',
  rightThigh: 'right thigh',
  leftHamstring: 'left hamstring',
  rightHamstring: 'right hamstring',
  leftKnee: 'left knee',
  rightKnee: 'right knee',
  leftShin: 'left shin',
  rightShin: 'right shin',
  leftCalf: 'left calf',
  rightCalf: 'right calf',
  leftFoot: 'left ankle/foot',
  rightFoot: 'right ankle/foot',
  leftHeel: 'left Achilles/heel',
  rightHeel: 'right Achilles/heel',
};

export const BODY_REGIONS = Object.keys(BODY_REGION_NAMES) as BodyRegion[];

export interface RegionSelectionProps {
  regions: readonly BodyRegion[];
  onToggle: (region: BodyRegion) => void;
}

/** Adds or removes `region`. The result is in the order of `BODY_REGIONS`. */
export function toggleRegion(regions: readonly BodyRegion[], region: BodyRegion): BodyRegion[] {
  return BODY_REGIONS.filter((candidate) => regions.includes(candidate) !== (candidate === region));
}

/** Returns "neck, left knee", or "neck, left knee and 2 more" beyond `maxNameCount` regions. */
export function describeRegions(regions: readonly BodyRegion[], maxNameCount = Infinity): string {
  const names = regions.slice(0, maxNameCount).map((region) => BODY_REGION_NAMES[region]);
  const remainingCount = regions.length - names.length;
  return names.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}
