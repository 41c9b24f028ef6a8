import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

const REVEAL_MARGIN = 12;

/** Scrolls the enclosing form just far enough to show `view`. */
export const RevealFieldContext = createContext<((view: View) => void) | null>(null);

/** Keeps the field that was revealed last in view when the keyboard takes part of the screen. */
export function FormScrollView({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const revealedView = useRef<View | null>(null);

  const revealField = useCallback((view: View) => {
    revealedView.current = view;
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const highestOffset = Math.max(0, top - REVEAL_MARGIN);
      const lowestOffset = top + height + REVEAL_MARGIN - viewport.current.height;
      const offset = Math.min(highestOffset, Math.max(lowestOffset, viewport.current.top));
      if (offset !== viewport.current.top) scrollRef.current?.scrollTo({ y: offset });
    });
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewport.current.height;
    viewport.current.height = layout.height;
    if (hasShrunk && revealedView.current) revealField(revealedView.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      className="-mx-4"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false} className="gap-2.5 px-4 pb-4">
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}
