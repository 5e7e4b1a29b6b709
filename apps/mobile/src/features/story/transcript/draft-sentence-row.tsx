import { MAX_SENTENCE_LENGTH, type Sentence } from '@oftentold/contracts';
import { fontFamilies, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Chip, SwitchRow, Text, TextField } from '../../../shared/components';
import { SentenceRow } from './sentence-row';
import { type DraftSentence, isSentenceEdited, isSentenceTooLong } from './transcript-draft';
import { t } from './transcript-text';

interface DraftSentenceProps {
  sentence: DraftSentence;
  time: string;
}

export function DraftSentenceRow({
  sentence,
  time,
  onPress,
}: DraftSentenceProps & { onPress(): void }): ReactElement {
  const isEmpty = sentence.text.trim() === '';
  const emptyText = t(sentence.original ? 'editor.emptied' : 'editor.placeholder');

  return (
    <SentenceRow
      time={time}
      text={isEmpty ? emptyText : sentence.text}
      isMuted={isEmpty || sentence.isExcluded}
      onPress={onPress}
    >
      <ConflictingText sentence={sentence} />
      {sentence.isExcluded && <Chip size="small" tone="muted" label={t('editor.excluded')} />}
      {!sentence.isExcluded && isSentenceEdited(sentence) && (
        <Chip size="small" icon="edit" label={t('editor.edited')} />
      )}
    </SentenceRow>
  );
}

interface SentenceFieldProps extends DraftSentenceProps {
  isPlaying: boolean;
  isEditable: boolean;
  onChange(changes: Partial<Sentence>): void;
  onTogglePlayback(): void;
}

export function SentenceField(props: SentenceFieldProps): ReactElement {
  const { sentence, time, isPlaying, onChange } = props;

  return (
    <Card style={styles.card}>
      <View style={styles.toolbar}>
        <Text variant="mono">{time}</Text>
        <Button
          variant="tonal"
          size="compact"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'editor.pause' : 'editor.listen')}
          onPress={props.onTogglePlayback}
        />
      </View>
      <TextField
        isLabelHidden
        label={t('editor.sentenceLabel', { time })}
        placeholder={t('editor.placeholder')}
        value={sentence.text}
        error={
          isSentenceTooLong(sentence)
            ? t('editor.tooLong', { count: MAX_SENTENCE_LENGTH })
            : undefined
        }
        editable={props.isEditable}
        multiline
        autoFocus
        style={styles.input}
        onChangeText={(text) => onChange({ text })}
      />
      <ConflictingText sentence={sentence} />
      <SwitchRow
        label={t('editor.exclude')}
        description={t('editor.excludeHint')}
        value={sentence.isExcluded}
        onChange={(isExcluded) => onChange({ isExcluded })}
      />
    </Card>
  );
}

function ConflictingText({ sentence }: { sentence: DraftSentence }): ReactElement | null {
  if (sentence.conflictingText === null) return null;
  return (
    <Text variant="secondary" color="onAccentContainer">
      {t('editor.theirVersion', { text: sentence.conflictingText })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: -spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: {
    fontFamily: fontFamilies.serif,
  },
});
