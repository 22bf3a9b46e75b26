import { useWindowDimensions } from 'react-native';
import { useTrekTheme } from '@ui/theme';

/** Whether text is so large for the screen that a card's headline would break inside its words. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTrekTheme().textScale < 280;
}
