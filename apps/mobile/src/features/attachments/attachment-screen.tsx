import type { Attachment } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  EmptyState,
  IconButton,
  navigateBack,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  Text,
} from '../../shared/components';
import { commonText } from '../../shared/i18n';
import { joinLabels } from '../story/story-labels';
import { AttachmentActions } from './attachment-actions';
import { AttachmentContent } from './attachment-content';
import { useAttachmentsQuery } from './attachment-queries';
import { t } from './attachment-text';
import type { StepDirection } from './zoom-transform';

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
      <AttachmentViewer
        attachment={attachment}
        attachments={attachments}
        onRefresh={attachmentsQuery.refetch}
      />
    );
  }
  return (
    <Screen header={<StackHeader />}>
      {attachmentsQuery.data ? (
        <EmptyState
          icon="photo"
          title={t('missingTitle')}
          message={t('missingMessage')}
          action={{ label: commonText('back'), onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={attachmentsQuery} skeleton={<AttachmentSkeleton />} />
      )}
    </Screen>
  );
}

function AttachmentSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={SKELETON_HEIGHT} radius={radius.card} />
    </SkeletonGroup>
  );
}

interface AttachmentViewerProps {
  attachment: Attachment;
  attachments: Attachment[];
  onRefresh: () => Promise<unknown>;
}

function AttachmentViewer({
  attachment,
  attachments,
  onRefresh,
}: AttachmentViewerProps): ReactElement {
  const index = attachments.indexOf(attachment);
  const siblings = { previous: attachments[index - 1], next: attachments[index + 1] };
  const hasSiblings = attachments.length > 1;
  const position = hasSiblings && t('position', { number: index + 1, total: attachments.length });

  function openSibling(direction: StepDirection): void {
    const sibling = siblings[direction];
    if (sibling) router.setParams({ attachmentId: sibling.id });
  }

  function renderStepButton(direction: StepDirection): ReactElement {
    return (
      <IconButton
        icon={direction === 'next' ? 'chevronRight' : 'chevronLeft'}
        label={t(direction)}
        isDisabled={!siblings[direction]}
        onPress={() => openSibling(direction)}
      />
    );
  }

  const footer = (
    <View style={[styles.footer, hasSiblings && styles.footerWithButtons]}>
      {hasSiblings && renderStepButton('previous')}
      <ScrollView style={styles.caption}>
        <Text variant="eyebrow" align="center">
          {joinLabels([t(`kind.${attachment.kind}`), position])}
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

  return (
    <Screen
      isScrollable={false}
      hasGutter={false}
      header={<StackHeader actions={<AttachmentActions attachment={attachment} />} />}
      footer={footer}
    >
      <AttachmentContent
        key={attachment.id}
        attachment={attachment}
        onRefresh={onRefresh}
        onSwipe={openSibling}
      />
    </Screen>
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
