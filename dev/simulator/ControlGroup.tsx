import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

import type { SimulatorControl } from './simulatorControls';

export function ControlGroup({ title, options, isMomentary = false }: SimulatorControl) {
  const [selectedLabel, setSelectedLabel] = useState(Object.keys(options)[0]);
  return (
    <View className="gap-1">
      <Text variant="label">{title}</Text>
      <View
        role={isMomentary ? 'group' : 'radiogroup'}
        aria-label={title}
        className="flex-row flex-wrap gap-x-1.5"
      >
        {Object.entries(options).map(([label, runAction]) =>
          isMomentary ? (
            <Button
              key={label}
              size="small"
              variant="secondary"
              className="py-0.5"
              label={label}
              spokenLabel={`${title}: ${label}`}
              onPress={runAction}
            />
          ) : (
            <Chip
              key={label}
              label={label}
              isSelected={label === selectedLabel}
              onPress={() => {
                setSelectedLabel(label);
                runAction();
              }}
            />
          ),
        )}
      </View>
    </View>
  );
}
