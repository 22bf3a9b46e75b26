import type { SpendCategory } from '@core/spend/expense';
import type { GlyphName } from '@ui/Glyph';

export const CATEGORY_LOOKS: Record<SpendCategory, { label: string; icon: GlyphName }> = {
  teahouse: { label: 'Teahouse', icon: 'bed-outline' },
  food: { label: 'Food', icon: 'silverware-fork-knife' },
  permit: { label: 'Permit', icon: 'ticket-outline' },
  other: { label: 'Other', icon: 'shopping-outline' },
};
