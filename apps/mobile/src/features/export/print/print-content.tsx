import type { BookOptions, FamilyExport, Person, PrintSummary } from '@oftentold/contracts';
import { getLocales } from 'expo-localization';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  OfflineNotice,
  Screen,
  StackHeader,
  useIsOnline,
} from '../../../shared/components';
import { useRecordStory } from '../../book/use-record-story';
import { ExportCard } from '../export-card';
import { useCreateBookExportMutation } from '../export-queries';
import { PrintHeading } from './print-heading';
import { PrintOptions } from './print-options';
import { t } from './print-text';
import { RevokeQrLinksRow } from './revoke-qr-links-row';

const INCH_PAGE_REGION_CODES = ['US', 'CA'];

function getDefaultOptions(): BookOptions {
  const isInchRegion = INCH_PAGE_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
  return { pageSize: isInchRegion ? '6x9' : 'a5', hasRoughDraftText: true, hasQrCodes: false };
}

interface PrintContentProps {
  person: Person;
  summary: PrintSummary;
  bookExport: FamilyExport | null;
  onRefresh: () => unknown;
}

export function PrintContent({
  person,
  summary,
  bookExport,
  onRefresh,
}: PrintContentProps): ReactElement {
  const { storyCount, unfinishedStoryCount, roughDrafts, revocableQrLinkCount } = summary;
  const createMutation = useCreateBookExportMutation(person.id);
  const recordStory = useRecordStory(person);
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const [options, setOptions] = useState(bookExport?.bookOptions ?? getDefaultOptions());
  const [isReplacing, setIsReplacing] = useState(false);

  const isReady = bookExport?.status === 'ready';
  const isConfiguring = isReady ? isReplacing : bookExport?.status !== 'processing';
  const hasOptions = isConfiguring && storyCount > 0;

  function createBook(): void {
    createMutation.mutate(options, {
      onSuccess() {
        setIsReplacing(false);
        scrollRef.current?.scrollTo({ y: 0 });
      },
    });
  }

  const createButton = (
    <Button
      icon="print"
      label={t('create')}
      isBusy={createMutation.isPending}
      isDisabled={!isOnline}
      onPress={createBook}
    />
  );

  return (
    <Screen
      header={<StackHeader />}
      footer={hasOptions && createButton}
      scrollRef={scrollRef}
      onRefresh={onRefresh}
    >
      <PrintHeading person={person} storyCount={storyCount} />
      <OfflineNotice message={t('offline')} />
      {bookExport && !(isReady && isReplacing) && (
        <ExportCard familyExport={bookExport} name={person.displayName} onRetry={createBook} />
      )}
      {isConfiguring && unfinishedStoryCount > 0 && (
        <Banner icon="hourglass" message={t('unfinished', { count: unfinishedStoryCount })} />
      )}
      {isConfiguring && storyCount === 0 && (
        <EmptyState
          icon="print"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ icon: 'microphone', label: t('empty.action'), onPress: recordStory }}
        />
      )}
      {hasOptions && (
        <PrintOptions
          options={options}
          roughDrafts={roughDrafts}
          onChange={(changes) => setOptions({ ...options, ...changes })}
        />
      )}
      {isReady && !isReplacing && (
        <Banner tone="neutral" icon="print" message={t('printingHint')} />
      )}
      {isReady && (
        <Button
          variant="secondary"
          label={t(isReplacing ? 'keepPrevious' : 'createAgain')}
          onPress={() => setIsReplacing(!isReplacing)}
        />
      )}
      <RevokeQrLinksRow personId={person.id} linkCount={revocableQrLinkCount} />
    </Screen>
  );
}
