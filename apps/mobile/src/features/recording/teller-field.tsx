import type { Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../shared/components';
import { PersonAvatar } from '../people/person-avatar';
import { PersonPickerSheet } from '../people/person-picker-sheet';
import { t } from './recording-text';

interface TellerFieldProps {
  label: string;
  teller: Person | undefined;
  onChange(personId: string): void;
}

export function TellerField({ label, teller, onChange }: TellerFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = teller?.displayName ?? t('chooseTeller');
  return (
    <>
      <Card
        variant={teller ? 'solid' : 'dashed'}
        accessibilityLabel={t('tellerLabel', { question: label, name })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.card}
      >
        {teller && <PersonAvatar person={teller} size={56} />}
        <View style={styles.labels}>
          <Text variant="secondary" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
          <Text variant="section" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
        </View>
        <Icon name="select" size={24} color="textSecondary" />
      </Card>
      <PersonPickerSheet
        isOpen={isPickerOpen}
        title={label}
        selectedPersonId={teller?.id}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(person) => onChange(person.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: {
    flex: 1,
  },
});
