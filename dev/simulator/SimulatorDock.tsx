import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/src/hooks/useTheme';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { ControlGroup } from './ControlGroup';
import { SampleHistoryButton } from './SampleHistoryButton';
import type { SimulatorControl } from './simulatorControls';

interface SimulatorDockProps {
  controls: readonly SimulatorControl[];
  /** True for a rail at the side, false for a bar at the top. */
  isWide: boolean;
}

/** Takes its own layout space, open or closed, so that it covers nothing. */
export function SimulatorDock({ controls, isWide }: SimulatorDockProps) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const ToggleIcon = isOpen ? X : SlidersHorizontal;
  const isRail = isWide && !isOpen;

  return (
    <View
      className={mergeClasses('border-border bg-surface', isWide ? 'border-r' : 'border-b')}
      style={{ paddingTop: insets.top, paddingLeft: insets.left }}
    >
      <Pressable
        role="button"
        aria-label="Simulator"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className={mergeClasses('min-h-11 items-center gap-2', isRail ? 'w-11 grow py-4' : 'flex-row px-4')}
      >
        <FlaskConical size={16} color={colors.info} />
        <Text variant="label" className={mergeClasses('text-info', !isRail && 'grow')}>
          {isRail ? 'Sim' : 'Simulator'}
        </Text>
        {!isRail && <ToggleIcon size={18} color={colors.muted} />}
      </Pressable>
      {/* Stays mounted while closed, so that each group keeps its selection. */}
      <ScrollView
        className={mergeClasses(isWide ? 'w-[300px] grow basis-0' : 'h-[210px] grow-0', !isOpen && 'hidden')}
        contentContainerClassName="gap-2.5 px-4 pb-4"
      >
        <SampleHistoryButton />
        {controls.map((control) => (
          <ControlGroup key={control.title} {...control} />
        ))}
      </ScrollView>
    </View>
  );
}
