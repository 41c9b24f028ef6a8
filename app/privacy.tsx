import { PrivacyPolicy } from '@/components/health/PrivacyPolicy';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function PrivacyScreen() {
  return (
    <Screen header={<BackHeader title="Privacy" />}>
      <PrivacyPolicy />
    </Screen>
  );
}
