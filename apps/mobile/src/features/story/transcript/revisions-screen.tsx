import type { TranscriptRevision } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Chip,
  EmptyState,
  ListSeparator,
  QueryListFallback,
  Screen,
  ScreenList,
  StackHeader,
  Text,
  useRefreshControl,
} from '../../../shared/components';
import { formatDateTime } from '../../../shared/i18n';
import { formatRevisionAuthor } from './revision-labels';
import { useRevisionsQuery } from './transcript-queries';
import { t } from './transcript-text';

export function RevisionsScreen(): ReactElement {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const router = useRouter();
  const revisionsQuery = useRevisionsQuery(storyId);
  const refreshControl = useRefreshControl(revisionsQuery.refetch);
  const emptyState = (
    <EmptyState icon="history" title={t('revisions.noneTitle')} message={t('revisions.none')} />
  );

  return (
    <Screen
      header={<StackHeader title={t('revisions.title')} />}
      isScrollable={false}
      hasGutter={false}
    >
      <ScreenList
        data={revisionsQuery.data ?? []}
        keyExtractor={(revision) => revision.id}
        renderItem={({ item }) => (
          <RevisionCard
            revision={item}
            onPress={() => router.push(`/story/${storyId}/revisions/${item.id}`)}
          />
        )}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={ListSeparator}
        ListEmptyComponent={<QueryListFallback query={revisionsQuery} emptyState={emptyState} />}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

interface RevisionCardProps {
  revision: TranscriptRevision;
  onPress(): void;
}

function RevisionCard({ revision, onPress }: RevisionCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="label">{formatRevisionAuthor(revision)}</Text>
          <Text variant="mono">{formatDateTime(revision.createdAt)}</Text>
        </View>
        {revision.isCurrent && <Chip size="small" label={t('revisions.current')} />}
      </View>
      <Text variant="quote" color="textSecondary" numberOfLines={2}>
        {revision.excerpt || t('revisions.empty')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titles: {
    flexShrink: 1,
  },
});
