import { AboutContent } from '@/components/settings/AboutContent';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function AboutScreen() {
  return (
    <Screen header={<BackHeader title="About" />}>
      <AboutContent />
    </Screen>
  );
}
