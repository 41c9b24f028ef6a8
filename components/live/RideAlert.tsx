import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { View } from 'react-native';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useRideControls } from '@/src/hooks/useRide';
import { ON_FILL_COLOR, ZONE_FILLS } from '@/src/theme/tokens';

import { LiveText } from './LiveText';
import { openScan } from './openScan';

interface RideAlertProps {
  icon: LucideIcon;
  fill: string;
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** Takes the frame of one graph, so that the timer, the tiles and the controls stay where they are. */
function RideAlert({ icon: Icon, fill, title, message, actionLabel, onPress }: RideAlertProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View
      className="flex-1 justify-center gap-1 rounded-card border px-[11px] py-2"
      style={{ backgroundColor: fill, borderColor: fill }}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon size={18} color={ON_FILL_COLOR} strokeWidth={2.6} />
        <LiveText size={15} numberOfLines={2} className="flex-1 font-black tracking-[-0.2px] text-on-fill">
          {title}
        </LiveText>
      </View>
      <View className="flex-row items-center gap-2.5">
        <LiveText size={13} numberOfLines={4} className="flex-1 text-on-fill">
          {message}
        </LiveText>
        <SpringPressable onPress={onPress} className="h-12 justify-center rounded-control bg-on-fill px-4">
          <LiveText variant="heading" className="text-white">
            {actionLabel}
          </LiveText>
        </SpringPressable>
      </View>
    </View>
  );
}

export function BikeLostAlert() {
  return (
    <RideAlert
      icon={BluetoothOff}
      fill={ZONE_FILLS[4]}
      title="Bike disconnected – reconnecting"
      message="Your ride is safe. Keep pedalling, or scan for another bike."
      actionLabel="Scan"
      onPress={openScan}
    />
  );
}

export function WriteFailureAlert() {
  const { retryWrite } = useRideControls();
  return (
    <RideAlert
      icon={HardDrive}
      fill={ZONE_FILLS[5]}
      title="Can’t save to this phone"
      message="Nothing is lost yet. Keep Squall open and free up storage."
      actionLabel="Retry"
      onPress={retryWrite}
    />
  );
}
