import { type BookOptions, pageSizeSchema, type StorySummary } from '@oftentold/contracts';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button, ListGroup, ListRow, SwitchRow } from '../../../shared/components';
import { formatDateAndPlace, getStoryTitle } from '../../story/story-labels';
import { t } from './print-text';

const ROUGH_DRAFT_PREVIEW_COUNT = 3;

interface PrintOptionsProps {
  options: BookOptions;
  roughDrafts: StorySummary[];
  onChange(changes: Partial<BookOptions>): void;
}

function RoughDraftGroup({ options, roughDrafts, onChange }: PrintOptionsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const count = roughDrafts.length;
  const visibleDrafts = isExpanded ? roughDrafts : roughDrafts.slice(0, ROUGH_DRAFT_PREVIEW_COUNT);

  return (
    <ListGroup title={t('roughDrafts.title', { count })}>
      <SwitchRow
        label={t('roughDrafts.omit')}
        description={t('roughDrafts.omitDetail')}
        value={!options.hasRoughDraftText}
        onChange={(isOmitted) => onChange({ hasRoughDraftText: !isOmitted })}
      />
      {visibleDrafts.map((story) => (
        <ListRow
          key={story.id}
          title={getStoryTitle(story)}
          titleVariant="serifBody"
          subtitle={formatDateAndPlace(story)}
          onPress={() => router.push(`/story/${story.id}`)}
        />
      ))}
      {visibleDrafts.length < count && (
        <Button
          variant="text"
          label={t('roughDrafts.showAll', { count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

export function PrintOptions(props: PrintOptionsProps): ReactElement {
  const { options, roughDrafts, onChange } = props;
  return (
    <>
      {roughDrafts.length > 0 && <RoughDraftGroup {...props} />}
      <ListGroup title={t('pageSize.title')}>
        {pageSizeSchema.options.map((pageSize) => (
          <ListRow
            key={pageSize}
            isRadio
            title={t(`pageSize.${pageSize}`)}
            subtitle={t(`pageSize.${pageSize}Detail`)}
            isSelected={options.pageSize === pageSize}
            onPress={() => onChange({ pageSize })}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('qrCodes.title')}>
        <SwitchRow
          label={t('qrCodes.label')}
          description={t('qrCodes.detail')}
          value={options.hasQrCodes}
          onChange={(hasQrCodes) => onChange({ hasQrCodes })}
        />
      </ListGroup>
    </>
  );
}
