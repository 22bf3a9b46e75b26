import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { pageContent } from '../Page';

/** A field passes its view as it gains focus, and null as it loses it. */
export const KeepInView = createContext<(field: View | null) => void>(() => undefined);

/** Keeps the focused field and the note below it in view, however far the keyboard shrinks it. */
export function FormScroll({ children }: { children: ReactNode }): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View | null>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback(() => {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const showingEnd = top + height - viewport.current.height;
      const y = Math.min(top, Math.max(showingEnd, viewport.current.top));
      scroll.current?.scrollTo({ y, animated: false });
    });
  }, []);

  const keepInView = useCallback(
    (field: View | null) => {
      focused.current = field;
      reveal();
    },
    [reveal],
  );

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onContentSizeChange={reveal}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal();
      }}
    >
      <View ref={content} collapsable={false} style={pageContent}>
        <KeepInView value={keepInView}>{children}</KeepInView>
      </View>
    </ScrollView>
  );
}
