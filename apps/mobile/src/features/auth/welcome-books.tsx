import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BookCover } from '../../shared/components';
import { t } from './auth-text';

const COVER_TO_WINDOW_WIDTH_RATIO = 0.41;
const COVER_TO_WINDOW_HEIGHT_RATIO = 0.19;
const SIDE_COVER_SCALE = 0.82;

// BookCover derives its colors from the id. These ids select the beige, blue and rose covers.
const COVER_IDS = { center: '0', left: '1', right: '2' };

export function WelcomeBooks(): ReactElement {
  const windowSize = useWindowDimensions();
  const coverWidth = Math.min(
    windowSize.width * COVER_TO_WINDOW_WIDTH_RATIO,
    windowSize.height * COVER_TO_WINDOW_HEIGHT_RATIO,
  );

  function renderSideCover(side: 'left' | 'right'): ReactElement {
    const direction = side === 'left' ? -1 : 1;
    const transform = [
      { translateX: direction * coverWidth * 0.58 },
      { translateY: coverWidth * 0.08 },
      { rotate: `${direction * 9}deg` },
    ];
    return (
      <BookCover
        hasName
        id={COVER_IDS[side]}
        name={t(`welcome.coverNames.${side}`)}
        width={coverWidth * SIDE_COVER_SCALE}
        style={[styles.sideCover, { transform }]}
      />
    );
  }

  return (
    <View style={styles.container}>
      {renderSideCover('left')}
      {renderSideCover('right')}
      <BookCover
        hasName
        id={COVER_IDS.center}
        name={t('welcome.coverNames.center')}
        width={coverWidth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  sideCover: {
    position: 'absolute',
  },
});
