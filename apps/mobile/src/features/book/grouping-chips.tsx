import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../shared/components';
import { t } from './book-text';
import type { Grouping } from './chapters';

const GROUPINGS: Grouping[] = ['year', 'place', 'person'];

interface GroupingChipsProps {
  grouping: Grouping;
  onChange(grouping: Grouping): void;
}

export function GroupingChips({ grouping, onChange }: GroupingChipsProps): ReactElement {
  return (
    <ChipRow>
      {GROUPINGS.map((option) => {
        const label = t(`grouping.${option}`);
        const isSelected = option === grouping;
        return (
          <Chip
            key={option}
            tone={isSelected ? 'tonal' : 'muted'}
            icon={isSelected ? 'check' : undefined}
            label={label}
            accessibilityLabel={isSelected ? t('grouping.selected', { label }) : label}
            onPress={() => onChange(option)}
          />
        );
      })}
    </ChipRow>
  );
}
