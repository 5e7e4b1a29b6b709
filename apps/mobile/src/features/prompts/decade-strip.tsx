import type { LifeDecade } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { t } from './prompt-text';

/** One bar per decade: filled with its story count when told, dashed when not. */
export function DecadeStrip({ decades }: { decades: LifeDecade[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.strip}>
      {decades.map(({ decade, storyCount }) => (
        <View
          key={decade}
          accessible
          role="listitem"
          aria-label={t('gaps.spokenDecade', { decade, count: storyCount })}
          style={styles.decade}
        >
          <View style={[styles.bar, storyCount > 0 ? styles.toldBar : styles.untoldBar]}>
            {storyCount > 0 && (
              <Text variant="mono" color="onPrimary" maxFontSizeMultiplier={1}>
                {storyCount}
              </Text>
            )}
          </View>
          <Text variant="mono" align="center" maxFontSizeMultiplier={1}>
            {t('gaps.shortDecade', { digits: String(decade).slice(-2) })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs + 1,
    rowGap: spacing.md,
  },
  decade: {
    flexGrow: 1,
    flexBasis: 26,
    maxWidth: 48,
    gap: spacing.xs,
  },
  bar: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: 64,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: 6,
  },
  toldBar: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  untoldBar: {
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
}));
