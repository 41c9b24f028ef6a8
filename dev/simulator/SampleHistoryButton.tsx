import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { loadSampleHistory } from '@/dev/sampleHistory';
import { useApp } from '@/src/hooks/useApp';
import { useShowToast } from '@/src/hooks/useToast';

export function SampleHistoryButton() {
  const app = useApp();
  const showToast = useShowToast();
  const [isLoading, setIsLoading] = useState(false);

  async function loadHistory() {
    setIsLoading(true);
    try {
      await loadSampleHistory(app);
      showToast({ tone: 'success', message: 'Six months of sample rides are in History.' });
    } catch (error) {
      showToast({ tone: 'danger', message: `Couldn’t load the sample history: ${String(error)}` });
    }
    setIsLoading(false);
  }

  return (
    <Button
      size="small"
      variant="secondary"
      label="Load sample history"
      isBusy={isLoading}
      onPress={() => void loadHistory()}
    />
  );
}
