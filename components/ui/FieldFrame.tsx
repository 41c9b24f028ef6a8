import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { FieldProps } from '@/src/hooks/useForm';
import { useThemeColors } from '@/src/hooks/useTheme';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { RevealFieldContext } from './FormScrollView';
import { Text } from './Text';

interface FieldFrameProps extends Pick<FieldProps, 'error' | 'blockedSaveId'> {
  label: string;
  isFocused: boolean;
  className?: string;
  children: ReactNode;
}

export function getInputBorderClass(error: string | undefined, isFocused: boolean): string {
  if (error) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-border';
}

/** Draws an input's error under it, and brings both into view when the input gains focus or blocks a save. */
export function FieldFrame({ label, error, blockedSaveId, isFocused, className, children }: FieldFrameProps) {
  const colors = useThemeColors();
  const frameRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);

  const revealFrame = useEffectEvent(() => {
    if (frameRef.current) revealField?.(frameRef.current);
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  });
  useEffect(() => {
    if (isFocused) revealFrame();
  }, [isFocused]);
  useEffect(() => {
    if (blockedSaveId > 0) revealFrame();
  }, [blockedSaveId]);

  return (
    <View ref={frameRef} collapsable={false} className={mergeClasses('gap-1.5', className)}>
      {children}
      {error ? (
        <View className="flex-row gap-1.5">
          <View className="pt-0.5">
            <CircleAlert size={14} color={colors.danger} strokeWidth={2.4} />
          </View>
          <Text role="alert" variant="caption" className="flex-1 text-danger">
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
