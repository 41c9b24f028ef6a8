import { Text, type TextProps } from '@/components/ui/Text';

const LINE_HEIGHT_RATIO = 1.25;

/** One line that ignores the system text size, because every part of the live screen has a fixed frame. */
export function LiveText({ size, style, ...props }: TextProps & { size?: number }) {
  const sizeStyle =
    size === undefined ? undefined : { fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT_RATIO) };
  return <Text allowFontScaling={false} numberOfLines={1} style={[sizeStyle, style]} {...props} />;
}
