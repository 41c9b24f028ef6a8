import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';

import { RowGroup } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';

import { PrivacyRow } from './PrivacyRow';

export function AboutSection() {
  return (
    <>
      <SectionLabel title="About" />
      <RowGroup>
        <ActionRow
          icon={Info}
          title="About Squall"
          subtitle="Version and credits"
          onPress={() => router.navigate('/about')}
        />
        <PrivacyRow />
      </RowGroup>
    </>
  );
}
