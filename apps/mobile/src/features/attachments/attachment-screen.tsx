import type { Attachment } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ErrorState,
  IconButton,
  navigateBack,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  Text,
} from '../../shared/components';
import { commonText } from '../../shared/i18n';
import { AttachmentActions } from './attachment-actions';
import { AttachmentContent } from './attachment-content';
import { useAttachmentsQuery } from './attachment-queries';
import { t } from './attachment-text';

const SKELETON_HEIGHT = 320;
const MAX_CAPTION_HEIGHT = 150;

export function AttachmentScreen(): ReactElement {
  const { attachmentId, storyId } = useLocalSearchParams<{
    attachmentId: string;
    storyId: string;
  }>();
  const attachmentsQuery = useAttachmentsQuery(storyId);
  // The same order as the story's tiles.
  const attachments = [...(attachmentsQuery.data ?? [])].reverse();
  const attachment = attachments.find(({ id }) => id === attachmentId);

  if (attachment) {
    return (
      <Screen
        isScrollable={false}
        hasGutter={false}
        header={<StackHeader actions={<AttachmentActions attachment={attachment} />} />}
        footer={<AttachmentFooter attachment={attachment} attachments={attachments} />}
      >
        <AttachmentContent
          key={attachment.id}
          attachment={attachment}
          onRefresh={attachmentsQuery.refetch}
        />
      </Screen>
    );
  }

  function renderFallback(): ReactElement {
    if (attachmentsQuery.isError) {
      return <ErrorState error={attachmentsQuery.error} onRetry={attachmentsQuery.refetch} />;
    }
    if (attachmentsQuery.data) {
      const action = { label: commonText('back'), onPress: navigateBack };
      return (
        <EmptyState
          icon="photo"
          title={t('missingTitle')}
          message={t('missingMessage')}
          action={action}
        />
      );
    }
    return (
      <SkeletonGroup>
        <Skeleton height={SKELETON_HEIGHT} radius={radius.card} />
      </SkeletonGroup>
    );
  }

  return <Screen header={<StackHeader />}>{renderFallback()}</Screen>;
}

interface AttachmentFooterProps {
  attachment: Attachment;
  attachments: Attachment[];
}

function AttachmentFooter({ attachment, attachments }: AttachmentFooterProps): ReactElement {
  const index = attachments.indexOf(attachment);
  const hasSiblings = attachments.length > 1;
  const position = hasSiblings && t('position', { number: index + 1, total: attachments.length });

  function renderStepButton(direction: 'previous' | 'next'): ReactElement {
    const target = attachments[direction === 'next' ? index + 1 : index - 1];
    return (
      <IconButton
        icon={direction === 'next' ? 'chevronRight' : 'chevronLeft'}
        label={t(direction)}
        isDisabled={!target}
        onPress={() => router.setParams({ attachmentId: target?.id })}
      />
    );
  }

  return (
    <View style={[styles.footer, hasSiblings && styles.footerWithButtons]}>
      {hasSiblings && renderStepButton('previous')}
      <ScrollView style={styles.caption}>
        <Text variant="eyebrow" align="center">
          {[t(`kind.${attachment.kind}`), position].filter(Boolean).join(' · ')}
        </Text>
        {attachment.caption !== '' && (
          <Text variant="cardTitle" align="center">
            {attachment.caption}
          </Text>
        )}
      </ScrollView>
      {hasSiblings && renderStepButton('next')}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  footerWithButtons: {
    marginHorizontal: -spacing.md,
  },
  caption: {
    flex: 1,
    maxHeight: MAX_CAPTION_HEIGHT,
  },
});
