import { type NameCorrection, routes, type Sentence, type Story } from '@oftentold/contracts';
import { useState } from 'react';
import { useApi } from '../../../infrastructure/api/api-context';
import { hasErrorCode } from '../../../infrastructure/api/api-errors';
import { useFamilyId } from '../../../infrastructure/session/family-context';
import { showStoryErrorToast } from '../story-mutations';
import {
  createDraft,
  type DraftSentence,
  editSentence,
  isSentenceEdited,
  listDraftSentences,
  rebaseDraft,
  type TranscriptDraft,
} from './transcript-draft';
import { useUpdateTranscriptMutation } from './transcript-queries';

export interface TranscriptEditor {
  sentences: DraftSentence[];
  isDirty: boolean;
  isSaving: boolean;
  hasConflict: boolean;
  editSentence(index: number, changes: Partial<Sentence>): void;
  /** Resolves to null when nothing was saved. The draft is kept, and the reason is shown. */
  saveTranscript(): Promise<NameCorrection[] | null>;
}

export function useTranscriptEditor(story: Story): TranscriptEditor {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  const updateMutation = useUpdateTranscriptMutation(story.id);
  const [hasConflict, setHasConflict] = useState(false);
  // Until the first edit the draft follows the story, which may have opened from the cache.
  const [editedDraft, setEditedDraft] = useState<TranscriptDraft | null>(null);
  const draft = editedDraft ?? createDraft(story);

  async function rebaseOnCurrentRevision(): Promise<void> {
    const params = { familyId, storyId: story.id };
    const currentStory = await callRoute(routes.getStory, { params });
    setEditedDraft((latestDraft) => rebaseDraft(latestDraft ?? draft, currentStory));
    setHasConflict(true);
  }

  async function saveTranscript(): Promise<NameCorrection[] | null> {
    try {
      const { nameCorrections } = await updateMutation.mutateAsync({
        baseRevisionId: draft.baseRevisionId,
        sentences: listDraftSentences(draft),
      });
      setEditedDraft(null);
      setHasConflict(false);
      return nameCorrections;
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) {
        await rebaseOnCurrentRevision().catch(showStoryErrorToast);
      } else {
        showStoryErrorToast(error as Error);
      }
      return null;
    }
  }

  return {
    sentences: draft.sentences,
    isDirty: draft.sentences.some(isSentenceEdited),
    isSaving: updateMutation.isPending,
    hasConflict,
    editSentence: (index, changes) =>
      setEditedDraft((latestDraft) => editSentence(latestDraft ?? draft, index, changes)),
    saveTranscript,
  };
}
