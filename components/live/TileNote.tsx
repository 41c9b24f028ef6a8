import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from '@/src/theme/tokens';
import { useThemeColors } from '@/src/hooks/useTheme';

import { LiveText } from './LiveText';

/** Under this content width a tile uses the short form of its note. */
export const MIN_LONG_NOTE_WIDTH = 132;

export interface TileNoteProps {
  text: string;
  tone: Tone;
  icon?: LucideIcon;
}

/** A few words opposite a tile's label. */
export function TileNote({ text, tone, icon: Icon }: TileNoteProps) {
  const color = useThemeColors()[tone];
  return (
    <View className="flex-row items-center gap-0.5">
      {Icon && <Icon size={13} color={color} strokeWidth={3} />}
      <LiveText size={12} className="font-bold" style={{ color }}>
        {text}
      </LiveText>
    </View>
  );
}
