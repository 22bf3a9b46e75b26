import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { GAP, GUTTER, useTrekTheme } from '@ui/theme';
import { FLOATING } from '../controls/floating';
import { useRise } from './useRise';

/** The most of the window that the card may take, so that some map always shows. */
const SHUT_SHARE = 0.45;
const OPEN_SHARE = 0.7;
const LEAST_BODY = 96;

interface RisingCardProps {
  label: string;
  header: ReactNode;
  /** Always in view. */
  children: ReactNode;
  /** Revealed by opening. */
  more: ReactNode;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDismiss?: () => void;
}

/** The card at the foot of the map. It drags open and shut, and scrolls whatever does not fit. */
export function RisingCard(props: RisingCardProps): ReactElement {
  const { label, header, children, more, isOpen, onOpenChange, onDismiss } = props;
  const { colors } = useTrekTheme();
  const window = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [moreHeight, setMoreHeight] = useState(0);
  const [viewHeight, setViewHeight] = useState(0);
  const room = (share: number): number =>
    Math.max(LEAST_BODY, window.height * share - headerHeight);
  const { createDrag, cardStyle, bodyStyle, isMoving } = useRise({
    low: Math.min(summaryHeight, room(SHUT_SHARE)),
    high: Math.min(summaryHeight + moreHeight, room(OPEN_SHARE)),
    isOpen,
    onOpenChange,
    onDismiss,
  });
  const overflows = summaryHeight + (isOpen ? moreHeight : 0) > viewHeight + 1;
  const skin = [styles.card, FLOATING, { backgroundColor: colors.surface }];
  return (
    <Animated.View role="region" aria-label={label} style={[skin, cardStyle]}>
      <GestureDetector gesture={createDrag()}>
        <View
          collapsable={false}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <View style={[styles.grip, { backgroundColor: colors.outline }]} />
          {header}
        </View>
      </GestureDetector>
      <Animated.View style={[styles.body, bodyStyle]}>
        <ScrollView
          scrollEnabled={overflows}
          tabIndex={overflows ? 0 : undefined}
          onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
        >
          <GestureDetector
            gesture={createDrag().enabled(!overflows)}
            touchAction={overflows ? 'pan-y' : 'none'}
          >
            <View collapsable={false}>
              <View
                style={children ? styles.part : undefined}
                onLayout={(event) => setSummaryHeight(event.nativeEvent.layout.height)}
              >
                {children}
              </View>
              {(isOpen || isMoving) && (
                <View
                  style={styles.part}
                  onLayout={(event) => setMoreHeight(event.nativeEvent.layout.height)}
                >
                  {more}
                </View>
              )}
            </View>
          </GestureDetector>
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    overflow: 'hidden',
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginTop: 6,
    marginBottom: 4,
    opacity: 0.5,
  },
  body: { flexShrink: 1 },
  part: { paddingHorizontal: GUTTER, paddingBottom: GAP, gap: 8 },
});
