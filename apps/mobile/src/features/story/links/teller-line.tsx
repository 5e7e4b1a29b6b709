import type { Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { PersonAvatar } from '../../people/person-avatar';
import { getPersonName } from '../story-labels';

const AVATAR_SIZE = 38;

interface TellerLineProps {
  person: Person | undefined;
  details: string;
}

export function TellerLine({ person, details }: TellerLineProps): ReactElement {
  return (
    <View style={styles.row}>
      {person && <PersonAvatar person={person} size={AVATAR_SIZE} />}
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={2}>
          {getPersonName(person)}
        </Text>
        {details !== '' && (
          <Text variant="mono" numberOfLines={2}>
            {details}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: {
    flex: 1,
  },
});
