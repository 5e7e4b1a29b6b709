import { storyDateSchema } from '@oftentold/contracts';
import { z } from 'zod';
import type { StoryDateFields } from '../story-labels';

/** Four digits are required, because "62" is far more often 1962 than the year 62. */
export const yearTextSchema = z
  .string()
  .trim()
  .regex(/^\d{4}$/);

export const dateFormSchema = z
  .object({
    yearStart: yearTextSchema,
    yearEnd: yearTextSchema.or(z.string().trim().length(0)),
    isApproximate: z.boolean(),
  })
  .transform(({ yearStart, yearEnd, isApproximate }): z.input<typeof storyDateSchema> => ({
    yearStart: Number(yearStart),
    yearEnd: Number(yearEnd || yearStart),
    isApproximate,
  }))
  .pipe(storyDateSchema);

export function createDateFormValues(story: StoryDateFields): z.input<typeof dateFormSchema> {
  return {
    yearStart: String(story.yearStart ?? ''),
    yearEnd: story.yearEnd === story.yearStart ? '' : String(story.yearEnd ?? ''),
    isApproximate: story.isDateApproximate,
  };
}
