import type { Story } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OfflineNotice, Text } from '../../../shared/components';
import { createThemedStyles } from '../../../shared/theme';
import { usePerson } from '../../people/person-queries';
import type { StoryEditorName } from '../editing/story-editors';
import { formatTellerLabel, getStoryTitle } from '../story-labels';
import { StoryChips } from './story-chips';
import { StoryNotice } from './story-notice';

interface StoryHeadingProps {
  story: Story;
  onEdit(editorName: StoryEditorName): void;
}

export function StoryHeading({ story, onEdit }: StoryHeadingProps): ReactElement {
  const styles = useStyles();
  const teller = usePerson(story.tellerPersonId);
  const isAwaitingFirstFiling =
    story.revisionId === null && (story.status === 'uploading' || story.status === 'processing');

  return (
    <View style={styles.heading}>
      <OfflineNotice />
      <View style={styles.titles}>
        <Text variant="eyebrow">{formatTellerLabel(story, teller)}</Text>
        <Text variant="title" role="heading">
          {getStoryTitle(story)}
        </Text>
      </View>
      {!isAwaitingFirstFiling && <StoryChips story={story} onEdit={onEdit} />}
      <StoryNotice story={story} />
      {story.promptText !== null && (
        <Text variant="quote" color="textSecondary" style={styles.prompt}>
          {story.promptText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  titles: {
    gap: spacing.xs,
  },
  prompt: {
    marginTop: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.accent,
  },
}));
