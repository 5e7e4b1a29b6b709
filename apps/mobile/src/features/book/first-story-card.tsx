import type { Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, HeroCard, Text } from '../../shared/components';
import { t } from './book-text';
import { useRecordStory } from './use-record-story';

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
  card: {
    marginTop: spacing.xs,
  },
});
