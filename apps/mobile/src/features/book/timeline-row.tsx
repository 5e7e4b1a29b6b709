import { radius, spacing } from '@oftentold/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../shared/components';
import { createThemedStyles, useFontScale, useIsNarrowWindow } from '../../shared/theme';

const YEAR_WIDTH = 50;
const MARKER_SIZE = 11;
const MARKER_TOP = 25;
/** Up to this scale, five characters such as "1960s" fit `YEAR_WIDTH`. */
const MAX_FONT_SCALE_FOR_YEARS = 1.05;

/** On a narrow screen or with large text the rail has no years, and the cards show the date. */
export function useHasYearColumn(): boolean {
  const isNarrowWindow = useIsNarrowWindow();
  return useFontScale() <= MAX_FONT_SCALE_FOR_YEARS && !isNarrowWindow;
}

interface TimelineRowProps extends PropsWithChildren {
  dateLabel?: string;
  isMarkerFilled?: boolean;
}

export function TimelineRow({
  dateLabel,
  isMarkerFilled,
  children,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const hasYearColumn = useHasYearColumn();

  return (
    <View style={styles.row}>
      {hasYearColumn && (
        <View style={styles.year}>
          <Text variant="mono">{dateLabel}</Text>
        </View>
      )}
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={[styles.marker, isMarkerFilled && styles.filledMarker]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
  },
  year: {
    width: YEAR_WIDTH,
    paddingTop: spacing.lg,
  },
  rail: {
    alignItems: 'center',
    width: MARKER_SIZE,
  },
  line: {
    flex: 1,
    width: 1,
    backgroundColor: colors.primaryContainerBorder,
  },
  marker: {
    position: 'absolute',
    top: MARKER_TOP,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1.5,
    borderRadius: radius.pill,
    borderColor: colors.controlOutline,
    backgroundColor: colors.background,
  },
  filledMarker: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  content: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
