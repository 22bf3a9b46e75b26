import type { ViewStyle } from 'react-native';

/** Between the edge of the screen and whatever floats over the map. */
export const EDGE = 12;

/** A scroll view would cut off its children's shadows without this much padding. */
export const SHADOW_ROOM = 5;

/** Lifts a control off the map, whose colours are close to the cards' own. */
export const FLOATING: ViewStyle = {
  boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3), 0 0 0 1px rgba(140, 144, 125, 0.4)',
};
