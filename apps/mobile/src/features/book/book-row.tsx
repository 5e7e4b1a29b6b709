import type { BookStory, Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LabelledRule } from '../../shared/components';
import { GapCard } from '../prompts/gap-card';
import { useAnswerPrompt } from '../prompts/use-answer-prompt';
import { StoryCard } from '../story/story-card';
import { formatDecade, formatStoryDate } from '../story/story-labels';
import type { BookItem } from './book-items';
import { t } from './book-text';
import type { Gap } from './chapters';
import { QueuedRecordingCard } from './queued-recording-card';
import { TimelineRow, useHasYearColumn } from './timeline-row';

export function BookRow({ item, teller }: { item: BookItem; teller: Person }): ReactElement {
  switch (item.kind) {
    case 'heading':
      return (
        <LabelledRule
          variant="section"
          label={item.title}
          trailing={item.caption}
          style={styles.heading}
        />
      );
    case 'story':
      return <StoryRow story={item.story} />;
    case 'mention':
      return <StoryRow story={{ ...item.story, sameMomentTellerIds: [] }} showTeller />;
    case 'upload':
      return (
        <TimelineRow>
          <QueuedRecordingCard recording={item.recording} />
        </TimelineRow>
      );
    case 'gap':
      return <GapRow gap={item.gap} teller={teller} />;
  }
}

function StoryRow(props: { story: BookStory; showTeller?: boolean }): ReactElement {
  const { story } = props;
  const isDateOnRail = useHasYearColumn() && story.yearStart !== null;

  return (
    <TimelineRow
      dateLabel={isDateOnRail ? formatStoryDate(story) : undefined}
      isMarkerFilled={story.status === 'ready'}
    >
      <StoryCard
        {...props}
        hasDate={!isDateOnRail}
        sameMomentTellerIds={story.sameMomentTellerIds}
      />
    </TimelineRow>
  );
}

function GapRow({ gap, teller }: { gap: Gap; teller: Person }): ReactElement {
  const answerPrompt = useAnswerPrompt();

  return (
    <TimelineRow>
      <GapCard
        question={gap.question}
        accessibilityLabel={t('recordDecade', { decade: formatDecade(gap.decade) })}
        onAnswer={() =>
          answerPrompt({
            promptId: gap.promptId,
            text: gap.question,
            targetPersonId: teller.id,
            isRemembrance: teller.isDeceased,
          })
        }
      />
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.md + spacing.xs,
    paddingBottom: spacing.sm,
  },
});
