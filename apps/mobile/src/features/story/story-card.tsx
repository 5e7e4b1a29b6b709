import type { StorySummary } from '@oftentold/contracts';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Text } from '../../shared/components';
import { PersonAvatar } from '../people/person-avatar';
import { usePerson } from '../people/person-queries';
import { PlayButton } from '../playback/play-button';
import { StoryCardLayout } from './story-card-layout';
import {
  formatStoryDetails,
  formatStoryStatus,
  getPersonName,
  getStoryTitle,
} from './story-labels';
import { useReprocessStoryMutation } from './story-mutations';
import { StoryStatusChip } from './story-status-chip';
import { t } from './story-text';
import { isStoryPlayable, useStoryTrack } from './use-story-track';

const AVATAR_SIZE = 26;

interface StoryCardProps {
  story: StorySummary;
  showTeller?: boolean;
  /** False where the surrounding layout already shows the whole date. */
  hasDate?: boolean;
  /** The other tellers of a linked story with `isSameMoment`. */
  sameMomentTellerIds?: string[];
  /** Defaults to opening the story. */
  onPress?: () => void;
}

export function StoryCard({
  story,
  showTeller = false,
  hasDate = true,
  sameMomentTellerIds = [],
  onPress,
}: StoryCardProps): ReactElement {
  const router = useRouter();
  const footerPerson = usePerson(sameMomentTellerIds[0] ?? story.tellerPersonId);
  const statusLabel = formatStoryStatus(story);

  function formatPersonLabel(): string | null {
    const name = getPersonName(footerPerson);
    const count = sameMomentTellerIds.length;
    if (count > 0) return t('alsoToldBy', { name, count });
    return showTeller ? t('toldBy', { name }) : null;
  }

  const personFooter = (
    <>
      {footerPerson && <PersonAvatar person={footerPerson} size={AVATAR_SIZE} />}
      <Text variant="captionStrong" color="primary" style={styles.personLabel}>
        {formatPersonLabel()}
      </Text>
    </>
  );

  return (
    <StoryCardLayout
      title={getStoryTitle(story)}
      details={formatStoryDetails(story, hasDate)}
      footerLabel={statusLabel ?? formatPersonLabel()}
      footer={statusLabel === null ? personFooter : <StoryStatusChip story={story} />}
      // The key resets the mutation state when the list recycles this card.
      action={isStoryPlayable(story) && <StoryCardAction key={story.id} story={story} />}
      onPress={onPress ?? (() => router.push(`/story/${story.id}`))}
    />
  );
}

function StoryCardAction({ story }: { story: StorySummary }): ReactElement {
  const track = useStoryTrack(story);
  const reprocessMutation = useReprocessStoryMutation();
  if (story.status !== 'failed') return <PlayButton track={track} />;

  return (
    <IconButton
      icon="refresh"
      label={t('retryTitle', { title: track.title })}
      variant="tonal"
      isBusy={reprocessMutation.isPending}
      onPress={() => reprocessMutation.mutate(story.id)}
    />
  );
}

const styles = StyleSheet.create({
  personLabel: {
    flexShrink: 1,
  },
});
