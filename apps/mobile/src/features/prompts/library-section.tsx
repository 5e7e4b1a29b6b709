import {
  findLibraryPrompt,
  LIFE_STAGES,
  type LibraryProgress,
  type LifeStage,
} from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  IconButton,
  LabelledRule,
  ListGroup,
  ListRow,
  Text,
} from '../../shared/components';
import { triggerHaptic } from '../../shared/haptics';
import { getPersonsById, useTreeQuery } from '../people/person-queries';
import { listStageEntries } from './library-rules';
import { createLibraryItem, type PromptItem } from './prompt-item';
import { t } from './prompt-text';

interface LibrarySectionProps {
  progress: LibraryProgress;
  onOpen: (item: PromptItem) => void;
  onAnswer: (item: PromptItem) => void;
  onRestore: (promptIds: string[]) => void;
}

export function LibrarySection({
  progress,
  onOpen,
  onAnswer,
  onRestore,
}: LibrarySectionProps): ReactElement {
  const [lifeStage, setLifeStage] = useState<LifeStage>('childhood');
  const persons = useTreeQuery().data?.persons;
  const entries = listStageEntries(lifeStage, progress);
  const dismissedIds = progress.dismissedPromptIds.filter(
    (promptId) => findLibraryPrompt(promptId)?.lifeStage === lifeStage,
  );

  function formatTellers(tellerPersonIds: string[]): string | undefined {
    const names = tellerPersonIds.flatMap(
      (id) => (persons && getPersonsById(persons).get(id)?.displayName) ?? [],
    );
    return names.length > 0 ? t('library.answeredBy', { names: names.join(', ') }) : undefined;
  }

  return (
    <View style={styles.section}>
      <LabelledRule label={t('library.title')} />
      <ChipRow>
        {LIFE_STAGES.map((stage) => (
          <Chip
            key={stage}
            label={t(`lifeStage.${stage}`)}
            isSelected={stage === lifeStage}
            onPress={() => {
              triggerHaptic('selection');
              setLifeStage(stage);
            }}
          />
        ))}
      </ChipRow>
      {entries.length === 0 ? (
        <Card variant="dashed">
          <Text variant="secondary">{t('library.empty')}</Text>
        </Card>
      ) : (
        <ListGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.text}
              titleVariant="serifBody"
              subtitle={formatTellers(entry.tellerPersonIds)}
              onPress={() => onOpen(createLibraryItem(entry))}
              trailing={
                <IconButton
                  icon="microphone"
                  variant="tonal"
                  label={t('answerQuestion', { question: entry.text })}
                  onPress={() => onAnswer(createLibraryItem(entry))}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {dismissedIds.length > 0 && (
        <Button
          label={t('library.restore', { count: dismissedIds.length })}
          variant="text"
          size="compact"
          onPress={() => onRestore(dismissedIds)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
