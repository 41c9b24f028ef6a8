import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { useDialog } from '@/src/hooks/useDialog';
import { useRideControls, useRideState } from '@/src/hooks/useRide';

import { openScan } from './openScan';
import { buildBikeLossDialog, buildDiscardDialog, buildEndDialog } from './rideDialogs';

/**
 * Shows the End confirmation and the bike loss prompt, and returns the function that asks to end the ride. Both follow
 * the ride, which goes on behind them: "Discard?" becomes the plain confirmation at one minute.
 */
export function useRideDialogs(): () => void {
  const { end, discard, keepWaiting } = useRideControls();
  const isFocused = useIsFocused();
  const hasEnded = useRideState(({ status }) => status === 'saving' || status === 'idle');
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
  useDialog(isFocused && !hasEnded ? dueDialog : null);
  useAndroidBackButton(isFocused ? requestEnd : null);
  return requestEnd;
}
