import type { LifeDecade } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { t } from './prompt-text';

const LABEL_WIDTH = 32;

/** One bar per decade: filled when storyCount is positive, otherwise dashed. Narrow bars skip some labels. */
export function DecadeStrip({ decades }: { decades: LifeDecade[] }): ReactElement {
  const styles = useStyles();
  const stripWidth = useWindowDimensions().width - 2 * (spacing.gutter + spacing.lg);
  const labelStep = Math.ceil((LABEL_WIDTH * decades.length) / stripWidth);

  return (
    <View role="list" style={styles.strip}>
      {decades.map(({ decade, storyCount }, index) => (
        <View
          key={decade}
          accessible
          role="listitem"
          aria-label={t('gaps.spokenDecade', { decade, count: storyCount })}
          style={styles.decade}
        >
          <View style={[styles.bar, storyCount > 0 ? styles.coveredBar : styles.gapBar]}>
            {storyCount > 0 && (
              <Text variant="mono" color="onPrimary" maxFontSizeMultiplier={1}>
                {storyCount}
              </Text>
            )}
          </View>
          {index % labelStep === 0 && (
            <Text variant="mono" align="center" maxFontSizeMultiplier={1} style={styles.label}>
              {t('gaps.shortDecade', { digits: String(decade).slice(-2) })}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    gap: spacing.xs,
  },
  decade: {
    flex: 1,
    maxWidth: 48,
    gap: spacing.xs,
  },
  label: {
    alignSelf: 'center',
    width: LABEL_WIDTH,
  },
  bar: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: 64,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: 6,
  },
  coveredBar: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  gapBar: {
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
}));
