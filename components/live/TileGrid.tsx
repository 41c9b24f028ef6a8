import type { ComponentType } from 'react';
import { View } from 'react-native';

import { useRideState } from '@/src/hooks/useRide';

import { CaloriesTile } from './CaloriesTile';
import { HeartRateTile } from './HeartRateTile';
import type { LiveLayout, TileFrame, TileName } from './liveLayout';
import { PowerTile } from './PowerTile';
import { AveragePowerTile, CadenceTile, DistanceTile, ElapsedTile, PaceTile } from './SecondaryTiles';

const TILES: Record<TileName, ComponentType<{ frame: TileFrame }>> = {
  power: PowerTile,
  heartRate: HeartRateTile,
  cadence: CadenceTile,
  calories: CaloriesTile,
  elapsed: ElapsedTile,
  distance: DistanceTile,
  pace: PaceTile,
};

/** A free ride's banner shows the elapsed time. */
const FREE_RIDE_TILES = { ...TILES, elapsed: AveragePowerTile };

/** Each tile subscribes to its own values, so a packet renders only the tiles that it changes. */
export function TileGrid({ layout: { tileRows, gap } }: { layout: LiveLayout }) {
  const tiles = useRideState((state) => state.mode === 'free') ? FREE_RIDE_TILES : TILES;
  return (
    <View style={{ gap }}>
      {tileRows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ gap }}>
          {row.map(({ name, frame }) => {
            const NamedTile = tiles[name];
            return <NamedTile key={name} frame={frame} />;
          })}
        </View>
      ))}
    </View>
  );
}
