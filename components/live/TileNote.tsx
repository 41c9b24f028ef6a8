import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useThemeColors } from '@/src/hooks/useTheme';
import type { Tone } from '@/src/theme/tokens';

import { LiveText } from './LiveText';
import { fitTextSize, measureTextWidth } from './textFit';

const FONT_SIZE = 12;
const ICON_SIZE = 13;

export interface Note {
  text: string;
  /** Shown when `text` does not fit. */
  shortText?: string;
  spokenText: string;
  tone: Tone;
  icon?: LucideIcon;
}

/** A few words opposite a tile's label. */
export function TileNote({ note, maxWidth }: { note: Note; maxWidth: number }) {
  const { shortText, tone, icon: Icon } = note;
  const color = useThemeColors()[tone];
  const textWidth = maxWidth - (Icon ? ICON_SIZE : 0);
  const text = shortText && measureTextWidth(note.text, FONT_SIZE) > textWidth ? shortText : note.text;
  return (
    <View className="flex-row items-center gap-0.5">
      {Icon && <Icon size={ICON_SIZE} color={color} strokeWidth={3} />}
      <LiveText
        size={fitTextSize(text, { maxWidth: textWidth, maxSize: FONT_SIZE })}
        className="font-bold"
        style={{ color }}
      >
        {text}
      </LiveText>
    </View>
  );
}
