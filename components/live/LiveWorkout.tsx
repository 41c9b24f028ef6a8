import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './Banner';
import { GraphColumn } from './GraphColumn';
import { buildLiveLayout, type Size } from './liveLayout';
import { RideControls } from './RideControls';
import { TileGrid } from './TileGrid';
import { TransitionFlash } from './TransitionFlash';
import { useRideDialogs } from './useRideDialogs';

/** Draws the ride in progress. It reads no live value itself, so a packet never renders the whole screen. */
export function LiveWorkout() {
  const requestEnd = useRideDialogs();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);

  const { width, height } = measuredSize ?? windowSize;
  const layout = buildLiveLayout({
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  });
  const { gap } = layout;
  const tiles = <TileGrid layout={layout} />;
  const graphs = <GraphColumn gap={gap} />;
  const controls = <RideControls layout={layout} onEndPress={requestEnd} />;

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
      onLayout={({ nativeEvent }) => {
        // A screen that is covered by another one can be laid out with no width.
        if (nativeEvent.layout.width > 0) setMeasuredSize(nativeEvent.layout);
      }}
    >
      <View className="flex-1" style={{ ...layout.padding, gap }}>
        <Banner layout={layout} />
        {layout.isLandscape ? (
          <View testID="landscape-layout" className="flex-1 flex-row" style={{ gap }}>
            {graphs}
            <View style={{ gap }}>
              {tiles}
              {controls}
            </View>
          </View>
        ) : (
          <>
            {tiles}
            {graphs}
            {controls}
          </>
        )}
      </View>
      <TransitionFlash />
    </View>
  );
}
