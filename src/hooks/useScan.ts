import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from './useApp';

/** Scans while the calling component is mounted. The first scan is what asks for the Bluetooth permission. */
export function useScan() {
  const { scanStore, startScan, stopScan } = useApp().devices;
  const { phase, results } = useStore(scanStore);

  useEffect(() => {
    void startScan();
    return stopScan;
  }, [startScan, stopScan]);

  return { phase, results, restartScan: () => void startScan() };
}
