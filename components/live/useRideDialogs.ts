import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useMemo, useState } from 'react';

import { useDialog } from '@/src/hooks/useDialog';
import { useRideControls, useRideState } from '@/src/hooks/useRide';

import { openScan } from './openScan';
import { buildBikeLossDialog, buildDiscardDialog, buildEndDialog } from './rideDialogs';
import { hasRideEnded } from './rideStatus';

/**
 * Shows the End confirmation and the bike loss prompt, and returns the function that asks to end the ride. Both follow
 * the ride, which goes on behind them: "Discard?" becomes the plain confirmation at one minute.
 */
export function useRideDialogs(): () => void {
  const { end, discard, keepWaiting } = useRideControls();
  const isFocused = useIsFocused();
  const status = useRideState((state) => state.status);
  const shouldOfferDiscard = useRideState((state) => state.shouldOfferDiscard);
  const isBikeLossPromptDue = useRideState((state) => state.isBikeLossPromptDue);
  const [isEndRequested, setIsEndRequested] = useState(false);
  const requestEnd = useCallback(() => setIsEndRequested(true), []);

  const endDialog = useMemo(() => {
    const handlers = { onSave: end, onDiscard: discard, onCancel: () => setIsEndRequested(false) };
    return shouldOfferDiscard ? buildDiscardDialog(handlers) : buildEndDialog(handlers);
  }, [shouldOfferDiscard, end, discard]);

  const bikeLossDialog = useMemo(
    () =>
      buildBikeLossDialog({
        onKeepWaiting: keepWaiting,
        onScan() {
          keepWaiting();
          openScan();
        },
        onEnd: shouldOfferDiscard ? requestEnd : end,
      }),
    [shouldOfferDiscard, keepWaiting, requestEnd, end],
  );

  const dueDialog = isEndRequested ? endDialog : isBikeLossPromptDue ? bikeLossDialog : null;
  useDialog(isFocused && !hasRideEnded(status) ? dueDialog : null);
  // Going back asks to end the ride. A link that would close the screen is ignored.
  usePreventRemove(status !== 'idle', ({ data }) => {
    if (data.action.type === 'GO_BACK') requestEnd();
  });
  return requestEnd;
}
