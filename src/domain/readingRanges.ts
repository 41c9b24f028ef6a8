/** A reading outside its inclusive range is never stored. */
export const READING_RANGES = {
  watts: { min: 0, max: 3000 },
  rpm: { min: 0, max: 200 },
  bpm: { min: 25, max: 250 },
};
