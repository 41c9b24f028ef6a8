import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { Platform, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/IconSquare';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useHealthStore } from '@/src/hooks/useHealthSync';

const BLUETOOTH_TEXT =
  Platform.OS === 'android'
    ? 'Only to read your bike and heart rate device. Android 11 and older need the location permission for that, but Squall never uses your location.'
    : 'Only to read your bike and heart rate device. Squall never uses your location.';

function PolicyRow({ icon, title, text }: { icon: LucideIcon; title: string; text: string }) {
  return (
    <Row
      className="items-start"
      icon={icon}
      title={title}
      subtitle={<Text className="pt-0.5 text-[14px] leading-[20px] text-muted">{text}</Text>}
    />
  );
}

export function PrivacyPolicy() {
  const { storeName } = useHealthStore();
  return (
    <>
      <View className="items-center gap-2 px-2 py-3">
        <IconSquare icon={ShieldCheck} tone="success" isLarge />
        <Text variant="title" role="heading" className="pt-1 text-center">
          Your rides stay with you
        </Text>
        <Text className="text-center text-muted">
          Squall has no account, ads, analytics or server. We never see your data.
        </Text>
      </View>

      <SectionLabel title="What Squall uses" />
      <RowGroup>
        <PolicyRow
          icon={Activity}
          title={storeName}
          text={`If you allow it, Squall writes each ride to ${storeName}: the workout, active calories, distance, heart rate, power and cadence. It reads nothing back. Turn off health sync in Settings at any time.`}
        />
        <PolicyRow icon={Bluetooth} title="Bluetooth" text={BLUETOOTH_TEXT} />
        <PolicyRow
          icon={Smartphone}
          title="This phone"
          text="Your rides, workouts, zones and remembered devices are stored inside the app, until you delete them."
        />
      </RowGroup>

      <SectionLabel title="What you control" />
      <RowGroup>
        <PolicyRow
          icon={CloudOff}
          title="Backups"
          text="Squall’s data is left out of your phone’s automatic backups. Before you change phones, use Back up in Settings."
        />
        <PolicyRow
          icon={Share}
          title="Sharing"
          text="A file leaves Squall only when you share a ride, export or back up, and goes only where you send it. These files aren’t encrypted."
        />
        <PolicyRow
          icon={Trash}
          title="Deleting"
          text={`Delete all data in Settings erases everything in Squall. Rides already in ${storeName} stay until you delete them there.`}
        />
      </RowGroup>
    </>
  );
}
