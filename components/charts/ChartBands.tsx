import { Path } from 'react-native-svg';

import type { ChartLayout } from './chartLayout';
import type { ChartBand } from './chartTypes';

const Y_BAND_OPACITY = 0.17;
const X_BAND_OPACITY = 0.08;
const X_STRIP_HEIGHT = 4;

interface BandPathsProps {
  bands: readonly ChartBand[];
  buildPath: (band: ChartBand) => string;
  opacity: number;
}

/** One path per colour, so that a ride with 102 intervals draws four elements. */
function BandPaths({ bands, buildPath, opacity }: BandPathsProps) {
  const pathsByColor = new Map<string, string>();
  for (const band of bands)
    pathsByColor.set(band.color, (pathsByColor.get(band.color) ?? '') + buildPath(band));
  return [...pathsByColor].map(([color, path]) => (
    <Path key={color} d={path} fill={color} opacity={opacity} />
  ));
}

interface ChartBandsProps {
  layout: ChartLayout;
  xBands?: readonly ChartBand[];
  yBands?: readonly ChartBand[];
}

/** Shades ranges of both axes. A range of the x axis is shaded faintly, over a solid strip of its colour. */
export function ChartBands({ layout, xBands = [], yBands = [] }: ChartBandsProps) {
  const { left, right, top, bottom, scaleX, scaleY } = layout;
  const buildColumn = ({ from, to }: ChartBand, edgeY: number) =>
    `M${scaleX(from)},${bottom}H${scaleX(to)}V${edgeY}H${scaleX(from)}Z`;
  const buildRow = ({ from, to }: ChartBand) =>
    `M${left},${scaleY(from)}V${scaleY(to)}H${right}V${scaleY(from)}Z`;
  return (
    <>
      <BandPaths bands={yBands} buildPath={buildRow} opacity={Y_BAND_OPACITY} />
      <BandPaths bands={xBands} buildPath={(band) => buildColumn(band, top)} opacity={X_BAND_OPACITY} />
      <BandPaths
        bands={xBands}
        buildPath={(band) => buildColumn(band, bottom + X_STRIP_HEIGHT)}
        opacity={1}
      />
    </>
  );
}
