import type { Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, HeroCard, Text } from '../../shared/components';
import { t } from './book-text';
import type { Grouping } from './chapters';
import { useRecordStory } from './use-record-story';

const GROUPINGS: Grouping[] = ['year', 'place', 'person'];

interface GroupingChipsProps {
  grouping: Grouping;
  onChange(grouping: Grouping): void;
}

export function GroupingChips({ grouping, onChange }: GroupingChipsProps): ReactElement {
  return (
    <View style={styles.chips}>
      {GROUPINGS.map((option) => {
        const label = t(`grouping.${option}`);
        const isSelected = option === grouping;
        return (
          <Chip
            key={option}
            size="small"
            tone={isSelected ? 'tonal' : 'muted'}
            icon={isSelected ? 'check' : undefined}
            label={label}
            accessibilityLabel={isSelected ? t('grouping.selected', { label }) : label}
            onPress={() => onChange(option)}
          />
        );
      })}
    </View>
  );
}

export function FirstStoryCard({ teller }: { teller: Person }): ReactElement {
  const recordStory = useRecordStory(teller);

  return (
    <HeroCard style={styles.card}>
      <Text variant="section">{t('empty.title')}</Text>
      <Text variant="secondary">{t('empty.message')}</Text>
      <Button icon="microphone" label={t('empty.action')} onPress={recordStory} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  card: {
    marginTop: spacing.xs,
  },
});
