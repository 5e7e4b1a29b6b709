import { formatPromptText, type MentionGap } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../shared/components';
import { GapCard } from './gap-card';
import { t } from './prompt-text';
import { TargetAvatar } from './target-avatar';
import { useAnswerPrompt } from './use-answer-prompt';

export function MentionGapCard({ gap }: { gap: MentionGap }): ReactElement {
  const answerPrompt = useAnswerPrompt();
  const { personId, displayName: name, question, quote, promptId, isRemembrance } = gap;

  return (
    <GapCard
      question={quote === null ? question : t('quote', { quote })}
      accessibilityLabel={t(isRemembrance ? 'gaps.rememberPerson' : 'gaps.recordPerson', { name })}
      onAnswer={() =>
        answerPrompt({
          promptId,
          text: formatPromptText({ text: question, quote }),
          targetPersonId: personId,
          isRemembrance,
        })
      }
      header={
        <View style={styles.header}>
          <TargetAvatar personId={personId} size={44} />
          <View style={styles.labels}>
            <Text variant="cardTitle">{name}</Text>
            <Text variant="mono">{t('gaps.mentionCount', { count: gap.mentionCount })}</Text>
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: {
    flex: 1,
  },
});
