import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '../../shared/components';
import { formatDateTime } from '../../shared/i18n';
import { usePerson } from '../people/person-queries';
import { joinLabels } from '../story/story-labels';
import type { Draft } from './draft';
import { useDraftsQuery } from './draft-queries';
import { getReviewHref } from './recording-navigation';
import { t } from './recording-text';

function DraftNotice({ draft }: { draft: Draft }): ReactElement {
  const teller = usePerson(draft.tellerPersonId);
  return (
    <Banner
      icon="waveform"
      title={t('unsavedDraft')}
      message={joinLabels([teller?.displayName, formatDateTime(draft.createdAt)])}
      action={{ label: t('review.title'), onPress: () => router.push(getReviewHref(draft.id)) }}
    />
  );
}

/** Lists the recordings that were neither kept nor discarded. */
export function DraftList(): ReactElement {
  const drafts = useDraftsQuery().data ?? [];
  return (
    <>
      {drafts.map((draft) => (
        <DraftNotice key={draft.id} draft={draft} />
      ))}
    </>
  );
}
