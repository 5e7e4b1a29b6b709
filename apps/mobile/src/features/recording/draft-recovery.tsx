import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { reportError } from '../../infrastructure/monitoring/monitoring';
import { useDraftsQuery, useDraftStore } from './draft-queries';
import { getReviewHref, REVIEW_PATH } from './recording-navigation';

/** Opens the newest unsaved recording in Review, once per launch. */
export function DraftRecovery(): null {
  const draftStore = useDraftStore();
  const drafts = useDraftsQuery().data;
  const pathname = usePathname();
  const hasRunRef = useRef(false);

  useEffect(() => {
    if (!drafts || hasRunRef.current) return;
    hasRunRef.current = true;
    draftStore.purgeEmptyDrafts().catch(reportError);
    if (drafts[0] && pathname !== REVIEW_PATH) router.push(getReviewHref(drafts[0].id));
  }, [drafts, draftStore, pathname]);

  return null;
}
