import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SETTLE = { duration: 200 };
/** A flick counts as far as it would coast in this many seconds. */
const COAST_S = 0.12;
const DISMISS_DP = 70;

interface RiseOptions {
  /** The body's height when shut and when open. */
  low: number;
  high: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** Lets a pull below the shut position put the card away. */
  onDismiss?: () => void;
}

interface Rise {
  /** A gesture serves one detector, so each area that drags makes its own. */
  createDrag: () => PanGesture;
  cardStyle: AnimatedStyle<ViewStyle>;
  bodyStyle: AnimatedStyle<ViewStyle>;
  isMoving: boolean;
}

/** Makes a card's height follow a finger, and settle shut or open. */
export function useRise({ low, high, isOpen, onOpenChange, onDismiss }: RiseOptions): Rise {
  const travel = Math.max(1, high - low);
  /** Above the shut position, in dp. Below it the whole card slides. */
  const lift = useSharedValue(0);
  const [isMoving, setMoving] = useState(false);
  const canDismiss = onDismiss !== undefined;

  useEffect(() => {
    if (!isMoving) lift.set(withTiming(isOpen ? travel : 0, SETTLE));
  }, [lift, isOpen, isMoving, travel]);

  const release = (releasedAt: number, velocityY: number): void => {
    const restsAt = releasedAt - velocityY * COAST_S;
    // A flick from open only shuts it: it is put away from below the shut position.
    if (onDismiss && releasedAt < 0 && restsAt < -DISMISS_DP) onDismiss();
    else onOpenChange(restsAt > travel / 2);
    setMoving(false);
  };

  // A mouse that is let go also clicks the header that it dragged, and the drag must win.
  const releaseAfterClick = (releasedAt: number, velocityY: number): void => {
    setTimeout(() => release(releasedAt, velocityY), 0);
  };

  const createDrag = (): PanGesture =>
    Gesture.Pan()
      .activeOffsetY([-8, 8])
      .onStart(() => scheduleOnRN(setMoving, true))
      .onChange(({ changeY }) => {
        lift.set(Math.min(travel, Math.max(canDismiss ? -Infinity : 0, lift.get() - changeY)));
      })
      .onEnd(({ velocityY }) => scheduleOnRN(releaseAfterClick, lift.get(), velocityY));

  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, -lift.get()) }],
  }));
  const bodyStyle = useAnimatedStyle(() => ({ height: low + Math.max(0, lift.get()) }));
  return { createDrag, cardStyle, bodyStyle, isMoving };
}
