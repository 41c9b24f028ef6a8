import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { DeviceRole } from '@/src/domain/device';
import { BIKE_READING_MAX_AGE_MS, HR_READING_MAX_AGE_MS } from '@/src/domain/readings';
import type { CancelTimer } from '@/src/utils/clock';

import { useApp } from './useApp';

/** The bike's rpm or the heart rate source's bpm. Null once it expires, and while the screen is not focused. */
export function useLiveValue(role: DeviceRole): number | null {
  const { devices, clock } = useApp();
  const [value, setValue] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      let cancelExpiry: CancelTimer | undefined;

      /** A null `newValue` is a packet without the field: the previous value stays until it expires. */
      function publishValue(newValue: number | null, maxAgeMs: number): void {
        if (newValue === null) return;
        setValue(newValue);
        cancelExpiry?.();
        cancelExpiry = clock.startTimer(() => setValue(null), maxAgeMs);
      }

      const unsubscribe =
        role === 'bike'
          ? devices.bikeLink.subscribeToReadings(({ rpm }) => publishValue(rpm, BIKE_READING_MAX_AGE_MS))
          : devices.hrLink.subscribeToReadings(({ bpm }) => publishValue(bpm, HR_READING_MAX_AGE_MS));
      return () => {
        unsubscribe();
        cancelExpiry?.();
        setValue(null);
      };
    }, [role, devices, clock]),
  );
  return value;
}
