import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Banner,
  Card,
  Icon,
  IconButton,
  LabelledRule,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../shared/components';
import { commonText } from '../../shared/i18n';
import { useAttachmentsQuery, useQueuedAttachments } from './attachment-queries';
import { t } from './attachment-text';
import { AttachmentTile, QueuedAttachmentTile } from './attachment-tile';

const SKELETON_HEIGHT = 64;

interface AttachmentsSectionProps {
  storyId: string;
  onAdd: () => void;
}

/** Expects the page gutter around it, and scrolls its tiles into that gutter. */
export function AttachmentsSection({ storyId, onAdd }: AttachmentsSectionProps): ReactElement {
  const attachmentsQuery = useAttachmentsQuery(storyId);
  const queuedAttachments = useQueuedAttachments(storyId);
  // Newest first, so that an attachment is in view right after it was added.
  const items = [...(attachmentsQuery.data ?? []), ...queuedAttachments].reverse();
  const addButton = <IconButton icon="add" label={t('add')} variant="tonal" onPress={onAdd} />;

  function renderContent(): ReactElement {
    if (items.length > 0) {
      return (
        <FlatList
          horizontal
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) =>
            'target' in item ? (
              <QueuedAttachmentTile upload={item} />
            ) : (
              <AttachmentTile attachment={item} />
            )
          }
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        />
      );
    }
    if (attachmentsQuery.data) {
      return (
        <Card variant="dashed" accessibilityLabel={t('add')} onPress={onAdd} style={styles.addCard}>
          <Icon name="photoAdd" color="primary" />
          <Text variant="label" color="primary" style={styles.addLabel}>
            {t('add')}
          </Text>
        </Card>
      );
    }
    if (attachmentsQuery.isError) {
      const action = { label: commonText('retry'), onPress: () => void attachmentsQuery.refetch() };
      return <Banner tone="neutral" message={t('loadFailed')} action={action} />;
    }
    return (
      <SkeletonGroup>
        <Skeleton height={SKELETON_HEIGHT} radius={radius.card} />
      </SkeletonGroup>
    );
  }

  return (
    <View style={styles.section}>
      <LabelledRule label={t('sectionTitle')} trailing={items.length > 0 && addButton} />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
  },
  strip: {
    marginHorizontal: -spacing.gutter,
  },
  stripContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  addCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  addLabel: {
    flex: 1,
  },
});
