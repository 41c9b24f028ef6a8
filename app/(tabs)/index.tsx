import { useState } from 'react';

import { BikeCard } from '@/components/train/BikeCard';
import { HrSourceCard } from '@/components/train/HrSourceCard';
import { QuickStart } from '@/components/train/QuickStart';
import { StartFooter } from '@/components/train/StartFooter';
import { PageHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { SessionMode } from '@/src/domain/session';

export default function TrainScreen() {
  const [selectedMode, setSelectedMode] = useState<SessionMode>('free');
  const request = { mode: selectedMode === 'zone2' ? 'zone2' : 'free' } as const;

  return (
    <Screen isTab header={<PageHeader title="Train" />} footer={<StartFooter request={request} />}>
      <BikeCard />
      <HrSourceCard />
      <QuickStart selectedMode={request.mode} onSelect={setSelectedMode} />
    </Screen>
  );
}
