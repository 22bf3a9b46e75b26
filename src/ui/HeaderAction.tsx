import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionButton } from './ActionButton';
import type { GlyphName } from './Glyph';
import { GlyphButton } from './GlyphButton';
import { useTrekTheme } from './theme';

interface HeaderActionProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  isDanger?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button beside a page's title. In large text it keeps only its icon, to leave the title room. */
export function HeaderAction({ label, isDanger, ...button }: HeaderActionProps): ReactElement {
  const { colors, isLargeText } = useTrekTheme();
  return isLargeText ? (
    <GlyphButton {...button} label={label} color={isDanger ? colors.error : undefined} />
  ) : (
    <ActionButton {...button} isDanger={isDanger}>
      {label}
    </ActionButton>
  );
}

/** Opens Safety on top of the screen, which is still there afterwards. */
export function SafetyAction({ style }: Pick<HeaderActionProps, 'style'>): ReactElement {
  const open = (): void => router.push('/help');
  return <HeaderAction icon="medical-bag" label="Safety" isDanger onPress={open} style={style} />;
}
