import { router, useIsFocused } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ListedRide } from '@/src/domain/history';
import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';

import { COMPARED_RIDE_COUNT } from './useHistoryState';

const PROMPTS = ['Choose two rides', 'Choose one more', 'Ready to compare'];

interface SelectionFooterProps {
  selectedRides: readonly ListedRide[];
  onCancel: () => void;
}

export function SelectionFooter({ selectedRides, onCancel }: SelectionFooterProps) {
  useAndroidBackButton(useIsFocused() ? onCancel : null);
  const [first, second] = selectedRides;

  return (
    <View className="flex-row items-center gap-3">
      <View aria-live="polite" className="flex-1">
        <Text variant="heading">{PROMPTS[selectedRides.length]}</Text>
        <Text variant="caption">
          {selectedRides.length} of {COMPARED_RIDE_COUNT} chosen
        </Text>
      </View>
      <Button
        label="Compare"
        size="medium"
        className="min-w-36"
        isDisabled={!second}
        onPress={() =>
          router.navigate({ pathname: '/compare', params: { first: first?.id, second: second?.id } })
        }
      />
    </View>
  );
}
