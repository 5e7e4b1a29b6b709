import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, HeroCard, Text } from '../../shared/components';
import type { PromptItem } from './prompt-item';
import { PromptQuote } from './prompt-quote';
import { t } from './prompt-text';
import { TargetAvatar } from './target-avatar';

interface PromptHeroProps {
  item: PromptItem;
  onAnswer: (item: PromptItem) => void;
  onDismiss: (item: PromptItem) => void;
}

export function PromptHero({ item, onAnswer, onDismiss }: PromptHeroProps): ReactElement {
  return (
    <HeroCard tone="primary">
      <View style={styles.header}>
        <TargetAvatar personId={item.targetPersonId} size={36} />
        <Text variant="eyebrow" color="textSecondary" style={styles.eyebrow}>
          {item.eyebrow}
        </Text>
      </View>
      <Text variant="section">{item.text}</Text>
      <PromptQuote quote={item.quote} />
      <View style={styles.actions}>
        <Button
          label={t('answer')}
          icon="microphone"
          onPress={() => onAnswer(item)}
          style={styles.answer}
        />
        <Button
          label={t('dismiss')}
          variant="text"
          onPress={() => onDismiss(item)}
          style={styles.dismiss}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  eyebrow: {
    flex: 1,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  answer: {
    flexGrow: 8,
  },
  dismiss: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
  },
});
