import { type Attachment, type AttachmentDetails, routes } from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useUploads } from '../uploads/upload-hooks';
import type { AttachmentTarget } from '../uploads/upload-manifest';
import type { Upload } from '../uploads/upload-status';

const PROCESSING_POLL_INTERVAL_MS = 1_500;

export type QueuedAttachment = Upload & { target: AttachmentTarget };

function getAttachmentsKey(familyId: string, storyId: string): string[] {
  return ['families', familyId, 'attachments', storyId];
}

export function useAttachmentsQuery(storyId: string): UseQueryResult<Attachment[]> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: getAttachmentsKey(familyId, storyId),
    queryFn: async () =>
      (await callRoute(routes.listAttachments, { params: { familyId, storyId } })).attachments,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'processing')
        ? PROCESSING_POLL_INTERVAL_MS
        : false,
  });
}

/** Returns the story's attachments that are on this phone and not yet listed by the server. */
export function useQueuedAttachments(storyId: string): QueuedAttachment[] {
  const { data: attachments = [] } = useAttachmentsQuery(storyId);
  return useUploads().filter(
    (upload): upload is QueuedAttachment =>
      upload.target.kind === 'attachment' &&
      upload.target.storyId === storyId &&
      !attachments.some(({ id }) => id === upload.id),
  );
}

export function useUpdateAttachmentMutation({
  id: attachmentId,
  storyId,
}: Attachment): UseMutationResult<unknown, Error, AttachmentDetails> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      callRoute(routes.updateAttachment, { params: { familyId, attachmentId }, body }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getAttachmentsKey(familyId, storyId) }),
  });
}

export function useDeleteAttachmentMutation({
  id: attachmentId,
  storyId,
}: Attachment): UseMutationResult<unknown, Error, void> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callRoute(routes.deleteAttachment, { params: { familyId, attachmentId } }),
    onSuccess() {
      // Not awaited, so that the viewer closes before its attachment leaves the list.
      void queryClient.invalidateQueries({ queryKey: getAttachmentsKey(familyId, storyId) });
    },
  });
}
