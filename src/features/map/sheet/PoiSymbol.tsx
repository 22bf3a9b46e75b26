import type { ReactElement } from 'react';
import type { Poi } from '@core/pack/poi';
import { useTrekTheme } from '@ui/theme';
import { KeySymbol } from '../controls/MapKey';

/** A place's mark, as the map draws it. */
export function PoiSymbol({ poi: { type, waterKind } }: { poi: Poi }): ReactElement {
  const { dark } = useTrekTheme();
  if (type === 'village') return <KeySymbol name={dark ? 'village-night' : 'village-day'} />;
  return <KeySymbol name={type === 'water' ? (waterKind ?? 'stream') : type} />;
}
