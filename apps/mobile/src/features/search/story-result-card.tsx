import type { StoryResult } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { PersonAvatar } from '../people/person-avatar';
import { usePerson } from '../people/person-queries';
import {
  formatDateAndPlace,
  getPersonName,
  getStoryTitle,
  joinLabels,
} from '../story/story-labels';

const AVATAR_SIZE = 26;

export function StoryResultCard({ result }: { result: StoryResult }): ReactElement {
  const styles = useStyles();
  const { story, sentenceIndex, snippet } = result;
  const teller = usePerson(story.tellerPersonId);
  const title = getStoryTitle(story);
  const details = joinLabels([getPersonName(teller), formatDateAndPlace(story)]);
  const snippetText = snippet.map((part) => part.text).join('');
  const query = sentenceIndex === null ? '' : `?sentenceIndex=${sentenceIndex}`;

  return (
    <Card
      accessibilityLabel={[title, details, snippetText].filter(Boolean).join(', ')}
      onPress={() => router.push(`/story/${story.id}${query}`)}
    >
      <Text variant="cardTitle" numberOfLines={3}>
        {title}
      </Text>
      {snippetText !== '' && (
        <Text variant="quote" color="textSecondary">
          {snippet.map(({ text, isMatch }, index) => (
            <Text key={index} style={isMatch && styles.match}>
              {text}
            </Text>
          ))}
        </Text>
      )}
      <View style={styles.footer}>
        {teller && <PersonAvatar person={teller} size={AVATAR_SIZE} />}
        <Text variant="captionStrong" color="primary" style={styles.details}>
          {details}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    color: colors.onAccentContainer,
    backgroundColor: colors.accentContainer,
    textDecorationLine: 'underline',
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  details: {
    flexShrink: 1,
  },
}));
