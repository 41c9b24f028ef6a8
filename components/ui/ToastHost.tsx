import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useThemeColors } from '@/src/hooks/useTheme';
import { useVisibleToast } from '@/src/hooks/useToast';

import { FadeIn } from './FadeIn';
import { Text } from './Text';

const ICONS = { success: CircleCheck, danger: CircleAlert };
const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 16, right: 16, pointerEvents: 'none' },
});

/** Draws the app's one toast, at the top, where it covers neither the main actions nor the keyboard. */
export function ToastHost() {
  const toast = useVisibleToast();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message ?? null);

  if (!toast) return null;
  const Icon = ICONS[toast.tone];
  return (
    <FadeIn style={[styles.overlay, { top: insets.top + 8 }]}>
      <View
        className="min-h-[52px] w-full max-w-[480px] flex-row items-center gap-3 self-center rounded-control border bg-raised px-3.5 py-3"
        style={{ borderColor: colors[toast.tone] }}
      >
        <Icon size={20} color={colors[toast.tone]} />
        <Text className="flex-1 font-bold text-[14px] leading-[19px]">{toast.message}</Text>
      </View>
    </FadeIn>
  );
}
