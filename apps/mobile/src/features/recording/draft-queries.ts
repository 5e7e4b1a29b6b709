import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useServices } from '../../infrastructure/platform/services-context';
import { useAccountQuery } from '../../infrastructure/session/account-queries';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useUser } from '../../infrastructure/session/session-context';
import { useUploadQueue } from '../uploads/upload-hooks';
import type { Draft } from './draft';
import { DraftStore, type MeasuredDraft } from './draft-store';

const draftKeys = {
  list: ['drafts', 'list'],
  detail: (draftId: string) => ['drafts', 'detail', draftId],
} as const;

export function useDraftStore(): DraftStore {
  const { fileStore } = useServices();
  const userId = useUser().id;
  return useMemo(() => new DraftStore(fileStore, userId), [fileStore, userId]);
}

/** Includes the drafts of a family that the user has left, which can be saved into this one. */
export function useDraftsQuery(): UseQueryResult<Draft[]> {
  const draftStore = useDraftStore();
  const familyId = useFamilyId();
  const families = useAccountQuery().data?.families ?? [];
  const otherFamilyIds = families.map(({ id }) => id).filter((id) => id !== familyId);
  return useQuery({
    queryKey: draftKeys.list,
    queryFn: () => draftStore.listDrafts(),
    select: (drafts) => drafts.filter((draft) => !otherFamilyIds.includes(draft.familyId)),
    meta: { isPersisted: false },
  });
}

export function useInvalidateDrafts(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: draftKeys.list }),
    [queryClient],
  );
}

export function useDraftQuery(draftId: string): UseQueryResult<MeasuredDraft | null> {
  const draftStore = useDraftStore();
  return useQuery({
    queryKey: draftKeys.detail(draftId),
    queryFn: () => draftStore.loadDraft(draftId),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useSaveRecordingMutation(): UseMutationResult<void, Error, MeasuredDraft> {
  const draftStore = useDraftStore();
  const uploadQueue = useUploadQueue();
  return useMutation({
    mutationFn: (draft) => draftStore.saveRecording(draft, uploadQueue),
    onSettled: useInvalidateDrafts(),
  });
}

export function useDiscardRecordingMutation(): UseMutationResult<void, Error, string> {
  const draftStore = useDraftStore();
  return useMutation({
    mutationFn: (draftId) => draftStore.discardRecording(draftId),
    onSettled: useInvalidateDrafts(),
  });
}
