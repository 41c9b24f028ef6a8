import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/src/hooks/useTheme';

/** The last line of a card whose list is shortened. */
export function ShowAllButton({ label, onPress }: { label: string; onPress: () => void }) {
  const colors = useThemeColors();
  return (
    <SpringPressable
      onPress={onPress}
      containerClassName="-mb-2.5"
      className="min-h-11 flex-row items-center justify-center gap-1"
    >
      <Text className="font-bold text-[14px]">{label}</Text>
      <ChevronDown size={17} color={colors.foreground} strokeWidth={2.4} />
    </SpringPressable>
  );
}
