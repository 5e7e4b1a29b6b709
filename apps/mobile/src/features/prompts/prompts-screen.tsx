import type { LibraryProgress } from '@oftentold/contracts';
import { radius } from '@oftentold/tokens';
import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useFamily } from '../../infrastructure/session/family-context';
import {
  Banner,
  Button,
  OfflineNotice,
  Screen,
  Skeleton,
  SkeletonGroup,
  TabHeader,
  useIsOnline,
} from '../../shared/components';
import { commonText } from '../../shared/i18n';
import { EMPTY_PROGRESS, findDailyPrompt } from './library-rules';
import { LibrarySection } from './library-section';
import { PromptHero } from './prompt-hero';
import {
  createAnswerRequest,
  createAskedItem,
  createFamilyItem,
  createLibraryItem,
  type PromptItem,
} from './prompt-item';
import { PromptList } from './prompt-list';
import { promptKeys, useLibraryProgressQuery, usePromptInboxQuery } from './prompt-queries';
import { type PromptDetails, PromptSheet } from './prompt-sheet';
import { t } from './prompt-text';
import { useAnswerPrompt } from './use-answer-prompt';
import { usePromptDismissal } from './use-prompt-dismissal';

const VISIBLE_POLL_INTERVAL_MS = 10_000;

function findDailyItem(
  progress: LibraryProgress,
  ownPersonId: string | null,
): PromptItem | undefined {
  const prompt = findDailyPrompt(dayjs().diff('2000-01-01', 'day'), progress, ownPersonId);
  return prompt && { ...createLibraryItem(prompt), eyebrow: t('eyebrow.daily') };
}

export function PromptsScreen(): ReactElement {
  const family = useFamily();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data: inbox, isError } = usePromptInboxQuery(useIsFocused() && VISIBLE_POLL_INTERVAL_MS);
  const progress = useLibraryProgressQuery().data ?? EMPTY_PROGRESS;
  const answerPrompt = useAnswerPrompt();
  const { dismissPrompt, restorePrompts } = usePromptDismissal();
  const [details, setDetails] = useState<PromptDetails | null>(null);

  const refreshPrompts = useCallback(
    () =>
      queryClient.invalidateQueries(
        { queryKey: promptKeys.all(family.id) },
        { cancelRefetch: false },
      ),
    [queryClient, family.id],
  );
  useFocusEffect(useCallback(() => void refreshPrompts(), [refreshPrompts]));

  const answerItem = (item: PromptItem): void => answerPrompt(createAnswerRequest(item));

  function openItem(item: PromptItem): void {
    setDetails({
      item,
      primaryAction: { label: t('answer'), icon: 'microphone', onPress: () => answerItem(item) },
      dismissAction: { label: t('dismiss'), onPress: () => dismissPrompt(item.id) },
    });
  }

  function openAskedItem(item: PromptItem): void {
    setDetails({
      item,
      dismissAction: {
        label: t('withdraw'),
        variant: 'secondary',
        onPress: () => dismissPrompt(item.id, t('withdrawn')),
      },
    });
  }

  const [firstItem, ...otherItems] = inbox?.prompts.map(createFamilyItem) ?? [];
  const heroItem = firstItem ?? findDailyItem(progress, family.personId);
  const isLoading = !inbox && !isError;

  return (
    <Screen
      isTab
      onRefresh={refreshPrompts}
      header={
        <TabHeader
          eyebrow={inbox ? t('waitingCount', { count: inbox.totalCount }) : family.name}
          title={t('title')}
          actions={
            <Button
              label={t('ask.short')}
              accessibilityLabel={t('ask.title')}
              icon="add"
              variant="tonal"
              size="compact"
              onPress={() => router.push('/prompts-ask')}
            />
          }
        />
      }
    >
      <OfflineNotice message={t('offline')} />
      {!inbox && isError && isOnline && (
        <Banner
          tone="error"
          message={t('loadFailed')}
          action={{ label: commonText('retry'), onPress: () => void refreshPrompts() }}
        />
      )}
      {isLoading && (
        <SkeletonGroup>
          <Skeleton height={236} radius={radius.sheet} />
          <Skeleton height={88} />
        </SkeletonGroup>
      )}
      {!isLoading && heroItem && (
        <PromptHero
          item={heroItem}
          onAnswer={answerItem}
          onDismiss={(item) => dismissPrompt(item.id)}
        />
      )}
      <PromptList items={otherItems} onOpen={openItem} />
      <PromptList
        title={t('asked')}
        items={inbox?.askedPrompts.map(createAskedItem) ?? []}
        onOpen={openAskedItem}
      />
      <LibrarySection
        progress={progress}
        onOpen={openItem}
        onAnswer={answerItem}
        onRestore={restorePrompts}
      />
      {details && <PromptSheet {...details} onClose={() => setDetails(null)} />}
    </Screen>
  );
}
