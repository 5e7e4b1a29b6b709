import type { Sentence } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useRouter } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Text } from '../../../shared/components';
import { createThemedStyles } from '../../../shared/theme';
import type { Paragraph, TextRun } from './paragraphs';

interface TranscriptParagraphProps {
  paragraph: Paragraph;
  variant?: 'transcript' | 'serifBody';
  isHighlighted(sentenceIndex: number): boolean;
  onPressSentence?(sentence: Sentence): void;
}

export function TranscriptParagraph({
  paragraph,
  variant = 'transcript',
  isHighlighted,
  onPressSentence,
}: TranscriptParagraphProps): ReactElement {
  const styles = useStyles();

  return (
    <Text variant={variant} style={styles.paragraph}>
      {paragraph.sentences.map((sentence, indexInParagraph) => (
        <Fragment key={indexInParagraph}>
          {indexInParagraph > 0 && ' '}
          <Text
            // Pressable text defaults to the link role, which would hide the names in a long list.
            role="none"
            style={isHighlighted(sentence.index) && styles.highlight}
            onPress={onPressSentence && (() => onPressSentence(sentence))}
          >
            {sentence.runs.map((run, runIndex) =>
              run.personId === null ? run.text : <PersonLink key={runIndex} run={run} />,
            )}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

function PersonLink({ run }: { run: TextRun }): ReactElement {
  const styles = useStyles();
  const router = useRouter();

  return (
    <Text
      role="link"
      color="primary"
      style={styles.link}
      onPress={() => router.push(`/book/${run.personId}`)}
    >
      {run.text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paragraph: {
    paddingBottom: spacing.lg,
  },
  highlight: {
    backgroundColor: colors.accentContainer,
  },
  link: {
    textDecorationLine: 'underline',
    textDecorationColor: colors.controlOutline,
  },
}));
