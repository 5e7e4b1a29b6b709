import type { Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover, Text } from '../../../shared/components';
import { useIsLargeText } from '../../../shared/theme';
import { formatStoryCount } from '../../people/person-labels';
import { t } from './print-text';

export const COVER_WIDTH = 96;

interface PrintHeadingProps {
  person: Person;
  storyCount: number;
}

export function PrintHeading({ person, storyCount }: PrintHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <BookCover hasName id={person.id} name={person.displayName} width={COVER_WIDTH} />
      )}
      <View style={styles.titles}>
        <Text variant="eyebrow">{t('eyebrow')}</Text>
        <Text variant="title" role="heading">
          {person.displayName}
        </Text>
        <Text variant="secondary">{formatStoryCount(storyCount)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: {
    flex: 1,
  },
});
