import { useCallback, useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/src/hooks/useAndroidBackButton';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useVisibleDialog } from '@/src/hooks/useDialog';
import type { Dialog } from '@/src/store/dialogStore';
import { mergeClasses } from '@/src/utils/mergeClasses';

import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface DialogCardProps {
  dialog: Dialog;
  closeDialog: (dialog: Dialog) => boolean;
}

function DialogCard({ dialog, closeDialog }: DialogCardProps) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  const dismissDialog = useCallback(() => {
    if (!dialog.requiresChoice && closeDialog(dialog)) dialog.onDismiss?.();
  }, [dialog, closeDialog]);
  useAndroidBackButton(dismissDialog);

  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(dialog.title);

  return (
    <View
      className="flex-1 items-center justify-center bg-black/60 px-5"
      style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={dismissDialog}
      />
      <View
        role="alertdialog"
        aria-modal
        aria-label={dialog.title}
        onAccessibilityEscape={dismissDialog}
        className={mergeClasses(
          'w-full shrink gap-5 rounded-dialog border border-border bg-surface p-5',
          isLandscape ? 'max-w-[520px]' : 'max-w-[400px]',
        )}
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-3" alwaysBounceVertical={false}>
          <View className="flex-row items-center gap-3">
            <IconSquare icon={dialog.icon} tone={dialog.tone} />
            <Text variant="title" role="heading" className="flex-1">
              {dialog.title}
            </Text>
          </View>
          {dialog.message ? <Text className="text-muted">{dialog.message}</Text> : null}
          {dialog.content}
        </ScrollView>
        <View className={mergeClasses('gap-2.5', isLandscape && 'flex-row-reverse')}>
          {dialog.actions.map(({ label, variant = 'secondary', onPress }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              size="medium"
              className={isLandscape ? 'flex-1' : undefined}
              onPress={() => {
                if (closeDialog(dialog)) onPress?.();
              }}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/**
 * Draws the app's one dialog over `children`. It is a view, not a native modal, because iOS refuses to present a
 * share sheet, a file picker or a permission sheet while a native modal is still closing.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const { dialog, closeDialog } = useVisibleDialog();
  return (
    <View className="flex-1">
      <View aria-hidden={dialog !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {dialog && (
        <FadeIn style={StyleSheet.absoluteFill}>
          <DialogCard dialog={dialog} closeDialog={closeDialog} />
        </FadeIn>
      )}
    </View>
  );
}
