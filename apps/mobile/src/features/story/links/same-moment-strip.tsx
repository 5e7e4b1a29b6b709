import {
  LINKED_STORY_PREVIEW_COUNT,
  type LinkedStory,
  type Person,
  type Story,
} from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Banner,
  Button,
  LabelledRule,
  Skeleton,
  SkeletonGroup,
  Text,
  useIsOnline,
} from '../../../shared/components';
import { commonText } from '../../../shared/i18n';
import { usePersonsById } from '../../people/person-queries';
import { type StoryLinks, useLinkedStoriesQuery } from '../story-queries';
import { t } from '../story-text';
import { formatLinkReason } from './link-labels';
import { LinkedStoryCard } from './linked-story-card';
import { VersionRequestCard } from './version-request-card';

const MAX_CARD_WIDTH = 320;
/** Leaves part of the next card visible, which shows that the strip scrolls. */
const CARD_WIDTH_RATIO = 0.74;
const MAX_REQUEST_CARD_COUNT = 5;

/** The living persons of `story` who are the teller of neither it nor one of `sameMomentLinks`. */
function listPersonsToAsk(
  story: Story,
  sameMomentLinks: LinkedStory[],
  personsById: Map<string, Person>,
): Person[] {
  const tellerIds = [story, ...sameMomentLinks.map((link) => link.story)].map(
    ({ tellerPersonId }) => tellerPersonId,
  );
  return story.persons
    .flatMap(({ personId }) => personsById.get(personId) ?? [])
    .filter(({ id, isDeceased, deathYear }) => !isDeceased && !deathYear && !tellerIds.includes(id))
    .slice(0, MAX_REQUEST_CARD_COUNT);
}

export function SameMomentStrip({ story }: { story: Story }): ReactElement {
  const linksQuery = useLinkedStoriesQuery(story.id, LINKED_STORY_PREVIEW_COUNT);
  const isOnline = useIsOnline();

  function renderContent(): ReactElement {
    if (linksQuery.data) return <LinkCards story={story} {...linksQuery.data} />;
    if (!isOnline) return <Text variant="secondary">{t('links.offline')}</Text>;
    if (linksQuery.isError) {
      const action = { label: commonText('retry'), onPress: () => void linksQuery.refetch() };
      return <Banner tone="neutral" message={t('links.failed')} action={action} />;
    }
    return (
      <SkeletonGroup>
        <Skeleton width="80%" height={120} radius={radius.card} />
      </SkeletonGroup>
    );
  }

  return (
    <View style={styles.section}>
      <LabelledRule label={t('links.sameMoment')} />
      {renderContent()}
    </View>
  );
}

function LinkCards({ story, links, totalCount }: StoryLinks & { story: Story }): ReactElement {
  const router = useRouter();
  const personsById = usePersonsById();
  const { width: windowWidth } = useWindowDimensions();
  const sameMomentLinks = links.filter((link) => link.isSameMoment);
  const personsToAsk = listPersonsToAsk(story, sameMomentLinks, personsById);
  const cardCount = links.length + personsToAsk.length;
  const width =
    cardCount === 1
      ? windowWidth - 2 * spacing.gutter
      : Math.min(MAX_CARD_WIDTH, windowWidth * CARD_WIDTH_RATIO);
  if (cardCount === 0) return <Text variant="secondary">{t('links.none')}</Text>;

  function renderLink(link: LinkedStory): ReactElement {
    return (
      <LinkedStoryCard
        key={link.story.id}
        storyId={story.id}
        link={link}
        reasonLabel={link.isSameMoment ? undefined : formatLinkReason(link, personsById)}
        style={{ width }}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + spacing.md}
        decelerationRate="fast"
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {sameMomentLinks.map(renderLink)}
        {personsToAsk.map((person) => (
          <VersionRequestCard
            key={person.id}
            storyId={story.id}
            person={person}
            style={{ width }}
          />
        ))}
        {links.filter((link) => !link.isSameMoment).map(renderLink)}
      </ScrollView>
      {totalCount > links.length && (
        <Button
          variant="text"
          size="compact"
          label={t('links.seeAll', { count: totalCount })}
          onPress={() => router.push(`/story/${story.id}/links`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
  },
  strip: {
    marginHorizontal: -spacing.gutter,
  },
  cards: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
