import { useTrekTheme } from './theme';

export type Tone = 'neutral' | 'good' | 'info' | 'caution' | 'danger';

export function useTone(tone: Tone): { fill: string; ink: string } {
  const { colors } = useTrekTheme();
  return {
    neutral: { fill: colors.surfaceVariant, ink: colors.onSurfaceVariant },
    good: { fill: colors.primaryContainer, ink: colors.onPrimaryContainer },
    info: { fill: colors.secondaryContainer, ink: colors.onSecondaryContainer },
    caution: { fill: colors.tertiaryContainer, ink: colors.onTertiaryContainer },
    danger: { fill: colors.errorContainer, ink: colors.onErrorContainer },
  }[tone];
}
