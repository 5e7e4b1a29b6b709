import type { Colors } from '@oftentold/tokens';
import type { MapColors } from '../../infrastructure/platform/map-messages';

export function getMapColors(colors: Colors): MapColors {
  return {
    water: colors.mapWater,
    land: colors.mapLand,
    coast: colors.mapCoast,
    border: colors.mapBorder,
    label: colors.textSecondary,
    pin: colors.primary,
    onPin: colors.onPrimary,
    selectedPin: colors.accent,
    dimmedPin: colors.controlOutline,
    card: colors.surface,
    cardBorder: colors.primaryContainerBorder,
    cardText: colors.textPrimary,
  };
}
