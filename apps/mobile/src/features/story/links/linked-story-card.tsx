import type { LinkedStory } from '@oftentold/contracts';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card, Text } from '../../../shared/components';
import { usePerson } from '../../people/person-queries';
import { formatDateAndPlace, getStoryTitle } from '../story-labels';
import { t } from '../story-text';
import { TellerLine } from './teller-line';

interface LinkedStoryCardProps {
  storyId: string;
  link: LinkedStory;
  /** The reason for the link, where no heading gives it. */
  reasonLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A link with `isSameMoment` opens the comparison. Any other link opens its story. */
export function LinkedStoryCard({
  storyId,
  link,
  reasonLabel,
  style,
}: LinkedStoryCardProps): ReactElement {
  const router = useRouter();
  const { story } = link;
  const teller = usePerson(story.tellerPersonId);
  const href = link.isSameMoment
    ? `/story/${storyId}/compare?otherStoryId=${story.id}`
    : `/story/${story.id}`;

  return (
    <Card style={style} onPress={() => router.push(href)}>
      <TellerLine person={teller} details={formatDateAndPlace(story)} />
      <Text variant="quote" numberOfLines={3}>
        {story.excerpt ? t('links.quote', { text: story.excerpt }) : getStoryTitle(story)}
      </Text>
      {reasonLabel && (
        <Text variant="captionStrong" color="primary">
          {reasonLabel}
        </Text>
      )}
    </Card>
  );
}
