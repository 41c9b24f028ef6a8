import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ActionRow } from '@/components/ui/Row';

export function PrivacyRow() {
  return (
    <ActionRow
      icon={ShieldCheck}
      title="Privacy"
      subtitle="No account and no tracking"
      onPress={() => router.navigate('/privacy')}
    />
  );
}
