import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../shared/components';
import { t } from './book-text';
import type { Grouping } from './chapters';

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

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
