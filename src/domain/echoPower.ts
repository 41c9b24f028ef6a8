import { scaleLinear } from 'd3-scale';

/** The console derives power from cadence alone, linearly between these points. */
const CURVE_RPM = [0, 20, 30, 40, 50, 60, 70, 80, 90, 100];
const CURVE_WATTS = [0, 15, 41, 82, 148, 240, 379, 544, 753, 1050];

const powerCurve = scaleLinear(CURVE_RPM, CURVE_WATTS);

/** Absorbs the interpolation's floating-point error, so that an exact half rounds up. */
const ROUNDING_EPSILON = 1e-9;

/** The watts that the Echo Bike's console shows at `rpm`. */
export function getEchoWatts(rpm: number): number {
  return Math.round(powerCurve(rpm) + ROUNDING_EPSILON);
}

/** The whole cadence nearest to that at which the Echo Bike produces `watts`. */
export function getEchoRpm(watts: number): number {
  return Math.round(powerCurve.invert(watts));
}
