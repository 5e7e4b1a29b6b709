import type { BookStory, Person, StorySummary } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  OfflineNotice,
  QueryListFallback,
  Screen,
  ScreenList,
  SegmentedControl,
  StackHeader,
  TITLE_SCROLL_OFFSET,
  useIsScrolled,
  useRefreshControl,
} from '../../shared/components';
import { showToast } from '../../shared/feedback';
import { AtlasTab } from '../atlas/atlas-tab';
import { GapsTab } from '../prompts/gaps-tab';
import { formatDecade } from '../story/story-labels';
import { useInvalidateStoryQueries } from '../story/story-queries';
import { useRefreshAfterProcessing } from '../story/use-refresh-after-processing';
import { BookActions } from './book-actions';
import { BookHeading } from './book-heading';
import type { BookItem } from './book-items';
import { useBookQuery } from './book-queries';
import { BookRow } from './book-row';
import { t } from './book-text';
import type { Grouping } from './chapters';
import { DownloadStatus } from './download-status';
import { FirstStoryCard } from './first-story-card';
import { GroupingChips } from './grouping-chips';
import { useBookDownload } from './use-book-download';
import { useBookItems } from './use-book-items';
import { useOfflineTranscripts } from './use-offline-transcripts';

const TABS = ['stories', 'atlas', 'gaps'] as const;
const NO_STORIES: BookStory[] = [];
const NO_ITEMS: BookItem[] = [];

/** A ready story moves from the top of the list to its chapter, which can be off screen. */
function showFiledToast({ chapterDecade }: StorySummary): void {
  const message =
    chapterDecade === null
      ? t('filed.undated')
      : t('filed.decade', { decade: formatDecade(chapterDecade) });
  showToast({ message });
}

export function BookContent({ teller }: { teller: Person }): ReactElement {
  const router = useRouter();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((name) => name === params.tab) ?? 'stories';
  const [grouping, setGrouping] = useState<Grouping>('year');
  const bookQuery = useBookQuery(teller.id);
  const book = bookQuery.data;
  const stories = book?.stories ?? NO_STORIES;
  const items = useBookItems(teller, book, grouping);
  const download = useBookDownload(teller.id, book);
  const refreshControl = useRefreshControl(useInvalidateStoryQueries());
  const { isScrolled, onScroll } = useIsScrolled(TITLE_SCROLL_OFFSET);
  useRefreshAfterProcessing(stories, showFiledToast);
  useOfflineTranscripts(teller.id, book);

  const hasAnyStory = items.some(({ kind }) => kind !== 'heading' && kind !== 'gap');
  const canGroup = stories.length > 1 || grouping !== 'year';

  const header = (
    <View style={styles.header}>
      <BookHeading teller={teller} book={book} />
      <DownloadStatus download={download} />
      <SegmentedControl
        label={t('tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'stories' && (
        <>
          <OfflineNotice />
          {canGroup && <GroupingChips grouping={grouping} onChange={setGrouping} />}
          {book && !hasAnyStory && <FirstStoryCard teller={teller} />}
        </>
      )}
      {tab === 'atlas' && <AtlasTab personId={teller.id} />}
      {tab === 'gaps' && <GapsTab personId={teller.id} />}
    </View>
  );

  return (
    <Screen
      header={
        <StackHeader
          barTitle={isScrolled ? teller.displayName : undefined}
          actions={<BookActions teller={teller} download={download} />}
        />
      }
      isScrollable={false}
      hasGutter={false}
    >
      <ScreenList
        data={tab === 'stories' ? items : NO_ITEMS}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <BookRow item={item} teller={teller} />}
        // Otherwise a new recording is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={tab === 'stories' ? <QueryListFallback query={bookQuery} /> : null}
        refreshControl={refreshControl}
        onScroll={onScroll}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
});
