export const CUE_KINDS = [
  'countdown',
  'workStart',
  'restStart',
  'complete',
  'zoneAbove',
  'zoneBelow',
] as const;
export type CueKind = (typeof CUE_KINDS)[number];
