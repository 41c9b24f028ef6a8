import { DataSection } from '@/components/data/DataSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { DevicesSection } from '@/components/settings/DevicesSection';
import { HeartRateSection } from '@/components/settings/HeartRateSection';
import { RidingSection } from '@/components/settings/RidingSection';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function SettingsScreen() {
  return (
    <Screen isTab header={<PageHeader title="Settings" />}>
      <HeartRateSection />
      <RidingSection />
      <DevicesSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
