import type { Gaps } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  HeroCard,
  LabelledRule,
  OfflineNotice,
  QueryFallback,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../shared/components';
import { usePerson } from '../people/person-queries';
import { formatAgeRange, formatDecade, getPersonName } from '../story/story-labels';
import { DecadeStrip } from './decade-strip';
import { GapCard } from './gap-card';
import { MentionGapCard } from './mention-gap-card';
import { useGapsQuery } from './prompt-queries';
import { t } from './prompt-text';
import { useAnswerPrompt } from './use-answer-prompt';

export function GapsTab({ personId }: { personId: string }): ReactElement {
  const gapsQuery = useGapsQuery(personId);
  const gaps = gapsQuery.data;

  if (!gaps) return <QueryFallback query={gapsQuery} skeleton={<GapsSkeleton />} />;
  return (
    <View style={styles.tab}>
      <OfflineNotice />
      {gaps.birthYear === null ? (
        <BirthYearRequest personId={personId} />
      ) : (
        <DecadeGaps personId={personId} gaps={gaps} />
      )}
      {gaps.mentionGaps.length > 0 && (
        <View style={styles.section}>
          <LabelledRule label={t('gaps.mentions')} />
          {gaps.mentionGaps.map((gap) => (
            <MentionGapCard key={gap.personId} gap={gap} />
          ))}
        </View>
      )}
    </View>
  );
}

function BirthYearRequest({ personId }: { personId: string }): ReactElement {
  const name = getPersonName(usePerson(personId));
  return (
    <EmptyState
      icon="calendar"
      title={t('gaps.noBirthYear', { name })}
      message={t('gaps.noBirthYearMessage')}
      action={{
        label: t('gaps.addBirthYear'),
        onPress: () => router.push(`/person/${personId}/edit`),
      }}
    />
  );
}

interface DecadeGapsProps {
  personId: string;
  gaps: Gaps;
}

function DecadeGaps({ personId, gaps: { decades, isRemembrance } }: DecadeGapsProps): ReactElement {
  const answerPrompt = useAnswerPrompt();
  const person = usePerson(personId);
  const coveredCount = decades.filter(({ storyCount }) => storyCount > 0).length;

  return (
    <>
      <HeroCard>
        <Text variant="eyebrow">
          {t('gaps.coveredCount', { coveredCount, count: decades.length })}
        </Text>
        {coveredCount > 0 && coveredCount === decades.length && (
          <Text variant="section">{t('gaps.complete')}</Text>
        )}
        <DecadeStrip decades={decades} />
      </HeroCard>
      {decades.map(
        ({ decade, question, promptId }) =>
          question !== null && (
            <View key={decade} style={styles.section}>
              <LabelledRule
                variant="section"
                label={formatDecade(decade)}
                trailing={person && formatAgeRange(decade, person)}
              />
              <GapCard
                question={question}
                accessibilityLabel={t('gaps.record', { decade })}
                onAnswer={() =>
                  answerPrompt({
                    promptId,
                    text: question,
                    targetPersonId: personId,
                    isRemembrance,
                  })
                }
              />
            </View>
          ),
      )}
    </>
  );
}

function GapsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={162} />
      <Skeleton width={96} height={28} />
      <Skeleton height={88} />
      <Skeleton width={96} height={28} />
      <Skeleton height={88} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tab: {
    gap: spacing.lg,
  },
  section: {
    gap: spacing.sm,
  },
});
