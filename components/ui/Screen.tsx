import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const COLUMN_CLASS = 'w-full max-w-content self-center px-4';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** The main actions. They stay below the content and above the keyboard. */
  footer?: ReactNode;
  /** True on a tab, where the tab bar covers the bottom inset. */
  isTab?: boolean;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen but the live view: safe areas, keyboard avoidance and a centred column. */
export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTab ? 0 : insets.bottom,
      }}
    >
      {/* Android draws edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header ? <View className={`${COLUMN_CLASS} gap-2 pb-2.5 pt-3`}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`${COLUMN_CLASS} grow gap-2.5 pb-4`}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={`${COLUMN_CLASS} flex-1`}>{children}</View>
        )}
        {footer ? <View className={`${COLUMN_CLASS} gap-2 pb-3 pt-2.5`}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
