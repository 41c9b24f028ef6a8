import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { useShowDialog } from '@/src/hooks/useDialog';
import { useInterruptedRide } from '@/src/hooks/useInterruptedRide';
import type { InterruptedRide } from '@/src/services/ride/rideState';
import type { Dialog, DialogAction } from '@/src/store/dialogStore';

import { InterruptedRideCard } from './InterruptedRideCard';

interface PromptActions extends Omit<ReturnType<typeof useInterruptedRide>, 'ride'> {
  showDialog(dialog: Dialog): void;
}

function showOffer(ride: InterruptedRide, actions: PromptActions): void {
  const continueAction: DialogAction = {
    label: 'Continue ride',
    variant: 'primary',
    // `RideNavigator` opens the live screen.
    onPress: actions.continueRide,
  };
  actions.showDialog({
    icon: RotateCcw,
    tone: 'warning',
    title: 'Ride interrupted',
    message: ride.canContinue
      ? 'Squall closed during your ride. Carry on, or save it and see the summary.'
      : 'Squall closed during your ride. You can still save it and see the summary.',
    content: <InterruptedRideCard ride={ride} />,
    requiresChoice: true,
    actions: [
      ...(ride.canContinue ? [continueAction] : []),
      {
        label: 'Resume summary',
        variant: ride.canContinue ? 'secondary' : 'primary',
        onPress: () => void saveAndShowSummary(ride, actions),
      },
      { label: 'Discard', variant: 'danger', onPress: () => showDiscardConfirmation(ride, actions) },
    ],
  });
}

async function saveAndShowSummary(ride: InterruptedRide, actions: PromptActions): Promise<void> {
  try {
    const sessionId = await actions.saveRide();
    if (sessionId) router.navigate(`/summary/${sessionId}`);
  } catch {
    showFailure('Couldn’t save the ride', () => saveAndShowSummary(ride, actions), actions);
  }
}

async function discardOrShowFailure(actions: PromptActions): Promise<void> {
  try {
    await actions.discardRide();
  } catch {
    showFailure('Couldn’t discard the ride', () => discardOrShowFailure(actions), actions);
  }
}

function showDiscardConfirmation(ride: InterruptedRide, actions: PromptActions): void {
  const returnToOffer = () => showOffer(ride, actions);
  actions.showDialog({
    icon: Trash,
    tone: 'danger',
    title: 'Discard this ride?',
    message: 'It won’t appear in History. You can’t get it back afterwards.',
    content: <InterruptedRideCard ride={ride} />,
    onDismiss: returnToOffer,
    actions: [
      { label: 'Discard ride', variant: 'dangerSolid', onPress: () => void discardOrShowFailure(actions) },
      { label: 'Keep ride', onPress: returnToOffer },
    ],
  });
}

function showFailure(title: string, retryAction: () => Promise<void>, actions: PromptActions): void {
  actions.showDialog({
    icon: TriangleAlert,
    tone: 'danger',
    title,
    message:
      'Your phone may be out of storage. Nothing is lost. Free some space and try again, now or the next time you open Squall.',
    actions: [
      { label: 'Try again', variant: 'primary', onPress: () => void retryAction() },
      { label: 'Not now' },
    ],
  });
}

function RideOffer({ ride }: { ride: InterruptedRide }) {
  const { saveRide, discardRide, continueRide } = useInterruptedRide();
  const showDialog = useShowDialog();

  useEffect(() => {
    showOffer(ride, { saveRide, discardRide, continueRide, showDialog });
  }, [ride, saveRide, discardRide, continueRide, showDialog]);

  return null;
}

/** Asks what to do with a ride that the app was recording when it was last closed. */
export function InterruptedRidePrompt() {
  const { ride } = useInterruptedRide();
  // Unmounting closes the open dialog, so that none outlives the offer that it was built for.
  return ride && <RideOffer key={`${ride.sessionId}:${ride.canContinue}`} ride={ride} />;
}
