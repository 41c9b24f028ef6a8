import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';

import type { Dialog } from '@/src/store/dialogStore';

interface EndHandlers {
  onSave: () => void;
  onDiscard: () => void;
  onCancel: () => void;
}

export function buildEndDialog({ onSave, onCancel }: EndHandlers): Dialog {
  return {
    icon: Flag,
    tone: 'primary',
    title: 'End this ride?',
    message: 'Squall saves it and shows your summary.',
    actions: [
      { label: 'End and save', variant: 'primary', onPress: onSave },
      { label: 'Keep riding', onPress: onCancel },
    ],
    onDismiss: onCancel,
  };
}

export function buildDiscardDialog({ onSave, onDiscard, onCancel }: EndHandlers): Dialog {
  return {
    icon: Trash,
    tone: 'danger',
    title: 'Discard?',
    message: 'This ride is under a minute. Discard it, or save it to History anyway.',
    actions: [
      { label: 'Discard', variant: 'dangerSolid', onPress: onDiscard },
      { label: 'Save', onPress: onSave },
      { label: 'Keep riding', onPress: onCancel },
    ],
    onDismiss: onCancel,
  };
}

interface BikeLossHandlers {
  onKeepWaiting: () => void;
  onScan: () => void;
  onEnd: () => void;
}

export function buildBikeLossDialog({ onKeepWaiting, onScan, onEnd }: BikeLossHandlers): Dialog {
  return {
    icon: BluetoothOff,
    tone: 'warning',
    title: 'Still no bike',
    message:
      'Pedal to wake the console, then hold its CONNECT button until it beeps. Squall keeps trying, and your ride so far is safe.',
    actions: [
      { label: 'Keep waiting', variant: 'primary', onPress: onKeepWaiting },
      { label: 'Change bike', onPress: onScan },
      { label: 'End', variant: 'danger', onPress: onEnd },
    ],
    onDismiss: onKeepWaiting,
  };
}
