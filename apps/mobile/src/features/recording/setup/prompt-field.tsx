import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, HeroCard, Icon, Text } from '../../../shared/components';
import { t } from '../recording-text';
import type { PromptChoice } from './use-prompt-choice';

export function PromptField({ choice }: { choice: PromptChoice }): ReactElement {
  const { prompt, showNextPrompt, setIsPromptHidden } = choice;

  if (!prompt) {
    return (
      <Card
        variant="dashed"
        accessibilityLabel={t('suggestQuestion')}
        onPress={() => setIsPromptHidden(false)}
        style={styles.suggestion}
      >
        <Icon name="prompts" size={22} color="primary" />
        <Text variant="label" color="primary" style={styles.suggestionLabel}>
          {t('suggestQuestion')}
        </Text>
      </Card>
    );
  }

  return (
    <HeroCard>
      <View style={styles.question}>
        <Text variant="eyebrow" maxFontSizeMultiplier={1.4}>
          {prompt.label}
        </Text>
        <Text variant="section" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {prompt.text}
        </Text>
      </View>
      <View style={styles.actions}>
        <Chip
          icon="refresh"
          label={t('anotherQuestion')}
          accessibilityLabel={t('anotherQuestionLabel')}
          onPress={showNextPrompt}
        />
        <Chip
          icon="close"
          tone="plain"
          label={t('noQuestion')}
          onPress={() => setIsPromptHidden(true)}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  suggestionLabel: {
    flexShrink: 1,
  },
  question: {
    gap: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
