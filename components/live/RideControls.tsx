import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useRideControls, useRideState } from '@/src/hooks/useRide';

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
  const pauseProps = isRidePaused(status)
    ? ({ label: 'Resume', icon: Play, variant: 'primary', onPress: resume } as const)
    : ({ label: 'Pause', icon: Pause, variant: 'inverse', onPress: pause } as const);
  const skipProps = isSkipPending
    ? { label: 'Cancel', onPress: cancelSkip }
    : { label: 'Skip', icon: SkipForward, onPress: requestSkip };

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
      <Button {...SHARED_PROPS} {...pauseProps} isDisabled={isStepInactive} className="flex-1" />
      {hasSteps && (
        <Button
          {...SHARED_PROPS}
          {...skipProps}
          variant="secondary"
          isDisabled={isStepInactive}
          className="w-[27%]"
        />
      )}
    </View>
  );
}
