import type { Story } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Screen, ScreenList, StackHeader, Text, Touchable } from '../../../shared/components';
import { createThemedStyles, useFontScale } from '../../../shared/theme';
import { PersonAvatar } from '../../people/person-avatar';
import { usePerson } from '../../people/person-queries';
import { PlayButton } from '../../playback/play-button';
import { findParagraphIndex, groupIntoParagraphs } from '../reader/paragraphs';
import { TranscriptParagraph } from '../reader/transcript-paragraph';
import { useFollowPlayback } from '../reader/use-follow-playback';
import { useTranscriptPlayback } from '../reader/use-transcript-playback';
import { formatDateAndPlace, getPersonName, getStoryTitle } from '../story-labels';
import { StoryErrorState, StorySkeleton } from '../story-loader';
import { useStoryQuery } from '../story-queries';
import { t } from '../story-text';

/** Below this width, divided by the font scale, two columns would hold one or two words a line. */
const MIN_TWO_COLUMN_WIDTH = 340;
const AVATAR_SIZE = 48;

function useIsStacked(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_TWO_COLUMN_WIDTH;
}

export function CompareScreen(): ReactElement {
  const styles = useStyles();
  const params = useLocalSearchParams<{ storyId: string; otherStoryId: string }>();
  const story = useStoryQuery(params.storyId).data;
  const isStacked = useIsStacked();
  const header = (
    <StackHeader
      eyebrow={t('links.sameMoment')}
      title={(story && formatDateAndPlace(story)) || t('links.compare')}
    />
  );

  return (
    <Screen header={header} isScrollable={false} hasGutter={false}>
      <View style={[styles.panes, !isStacked && styles.columns]}>
        <StoryPane storyId={params.storyId} />
        <View style={styles.divider} />
        <StoryPane storyId={params.otherStoryId} />
      </View>
    </Screen>
  );
}

function StoryPane({ storyId }: { storyId: string }): ReactElement {
  const styles = useStyles();
  const storyQuery = useStoryQuery(storyId);
  if (storyQuery.data) return <StoryPaneContent story={storyQuery.data} />;

  return (
    <View style={[styles.pane, styles.fallback]}>
      {storyQuery.isError ? (
        <StoryErrorState error={storyQuery.error} onRetry={() => void storyQuery.refetch()} />
      ) : (
        <StorySkeleton />
      )}
    </View>
  );
}

function StoryPaneContent({ story }: { story: Story }): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const teller = usePerson(story.tellerPersonId);
  const name = getPersonName(teller);
  const isStacked = useIsStacked();
  const { track, spokenSentenceIndex, playSentence } = useTranscriptPlayback(story);
  const paragraphs = useMemo(() => groupIntoParagraphs(story.sentences, story.nameSpans), [story]);
  const { listProps } = useFollowPlayback(findParagraphIndex(paragraphs, spokenSentenceIndex));

  const heading = (
    <Touchable
      accessibilityLabel={t('links.open', { name, title: track.title })}
      style={styles.titles}
      onPress={() => router.push(`/story/${story.id}`)}
    >
      {!isStacked && <Text variant="eyebrow">{name}</Text>}
      <Text variant="cardTitle">{getStoryTitle(story)}</Text>
    </Touchable>
  );

  return (
    <View style={styles.pane}>
      <View style={styles.controls}>
        {teller && <PersonAvatar person={teller} size={AVATAR_SIZE} />}
        <Text variant="eyebrow" numberOfLines={1} style={styles.name}>
          {isStacked && name}
        </Text>
        <PlayButton track={track} />
      </View>
      <ScreenList
        {...listProps}
        gutter={spacing.md + spacing.xs}
        data={paragraphs}
        renderItem={({ item }) => (
          <TranscriptParagraph
            paragraph={item}
            variant="serifBody"
            isHighlighted={(index) => index === spokenSentenceIndex}
            onPressSentence={playSentence}
          />
        )}
        ListHeaderComponent={heading}
        ListEmptyComponent={<Text variant="secondary">{t('links.noWords')}</Text>}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: {
    flex: 1,
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  columns: {
    flexDirection: 'row',
  },
  divider: {
    flexBasis: 1,
    backgroundColor: colors.primaryContainerBorder,
  },
  pane: {
    flex: 1,
  },
  fallback: {
    overflow: 'hidden',
    padding: spacing.md,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md + spacing.xs,
  },
  name: {
    flex: 1,
  },
  titles: {
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
