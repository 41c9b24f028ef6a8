import { View } from 'react-native';

import { mergeClasses } from '@/src/utils/mergeClasses';

const SIGNAL_LEVELS = [
  { minRssiDbm: -Infinity, name: 'Weak', height: 6 },
  { minRssiDbm: -80, name: 'Fair', height: 10 },
  { minRssiDbm: -70, name: 'Good', height: 14 },
  { minRssiDbm: -60, name: 'Strong', height: 18 },
];

export function SignalBars({ rssiDbm }: { rssiDbm: number }) {
  const reachedLevels = SIGNAL_LEVELS.filter(({ minRssiDbm }) => rssiDbm >= minRssiDbm);
  return (
    <View
      role="img"
      aria-label={`${reachedLevels.at(-1)?.name} signal`}
      className="flex-row items-end gap-0.5"
    >
      {SIGNAL_LEVELS.map((level) => (
        <View
          key={level.name}
          className={mergeClasses(
            'w-1 rounded-sm',
            reachedLevels.includes(level) ? 'bg-foreground' : 'bg-border',
          )}
          style={{ height: level.height }}
        />
      ))}
    </View>
  );
}
