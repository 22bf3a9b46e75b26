import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  color?: ColorValue;
  size?: number;
}

/** An icon. Screen readers skip it: the text or label beside it says the same. */
export function Glyph({ name, color, size = 22 }: GlyphProps): ReactElement {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
