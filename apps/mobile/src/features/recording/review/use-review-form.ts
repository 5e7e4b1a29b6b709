import { zodResolver } from '@hookform/resolvers/zod';
import { idSchema, storyTitleSchema } from '@oftentold/contracts';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { reportError } from '../../../infrastructure/monitoring/monitoring';
import { useDraftStore, useInvalidateDrafts } from '../draft-queries';
import type { DraftDetails, MeasuredDraft } from '../draft-store';

const reviewFormSchema = z.object({
  title: z.union([z.string().trim().max(0), storyTitleSchema]),
  tellerPersonId: idSchema,
  promptId: idSchema.nullable(),
  promptText: z.string().nullable(),
});

/** Leaving Review without Keep or Discard stores the form's values in the draft. */
export function useReviewForm(draft: MeasuredDraft): UseFormReturn<DraftDetails> {
  const draftStore = useDraftStore();
  const invalidateDrafts = useInvalidateDrafts();
  const { id, title, tellerPersonId, promptId, promptText } = draft;
  const form = useForm<DraftDetails>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { title, tellerPersonId, promptId, promptText },
  });
  const { getValues } = form;

  useEffect(
    () => () => void draftStore.updateDraft(id, getValues()).then(invalidateDrafts, reportError),
    [draftStore, id, getValues, invalidateDrafts],
  );

  return form;
}
