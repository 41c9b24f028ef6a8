import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useRideControls, useRideState } from '@/src/hooks/useRide';
import { useThrottledPress } from '@/src/hooks/useThrottledPress';

import type { LiveLayout } from './liveLayout';
import { hasRideEnded, isRidePaused } from './rideStatus';

const SHARED_PROPS = { size: 'medium', isIconFilled: true, hasFixedTextSize: true } as const;

export function RideControls({ layout, onEndPress }: { layout: LiveLayout; onEndPress: () => void }) {
  const { pause, resume, requestSkip, cancelSkip } = useRideControls();
  const status = useRideState((state) => state.status);
  const hasSteps = useRideState((state) => state.mode === 'interval');
  const isSkipPending = useRideState((state) => state.skipCount !== null);

  const hasEnded = hasRideEnded(status);
  const isStepInactive = hasEnded || status === 'getReady';
  const isPaused = isRidePaused(status);
  const togglePause = useThrottledPress(isPaused ? resume : pause);
  const toggleSkip = useThrottledPress(isSkipPending ? cancelSkip : requestSkip);
  const pauseProps = isPaused
    ? ({ label: 'Resume', icon: Play, variant: 'primary' } as const)
    : ({ label: 'Pause', icon: Pause, variant: 'inverse' } as const);
  const skipProps = isSkipPending ? { label: 'Cancel' } : { label: 'Skip', icon: SkipForward };

  return (
    <View className="flex-row" style={{ ...layout.controls, gap: layout.gap }}>
      <Button
        {...SHARED_PROPS}
        label="End"
        icon={Square}
        variant="danger"
        isDisabled={hasEnded}
        onPress={onEndPress}
        className="w-[27%]"
      />
      <Button
        {...SHARED_PROPS}
        {...pauseProps}
        onPress={togglePause}
        isDisabled={isStepInactive}
        className="flex-1"
      />
      {hasSteps && (
        <Button
          {...SHARED_PROPS}
          {...skipProps}
          onPress={toggleSkip}
          variant="secondary"
          isDisabled={isStepInactive}
          className="w-[27%]"
        />
      )}
    </View>
  );
}
