import { type AtlasPlace, residenceSchema } from '@oftentold/contracts';
import { z } from 'zod';
import { yearTextSchema } from '../story/editing/date-form';

const optionalYearSchema = yearTextSchema
  .or(z.string().trim().length(0))
  .transform((text) => (text === '' ? null : Number(text)));

export const residenceFormSchema = z
  .object({ yearFrom: optionalYearSchema, yearTo: optionalYearSchema })
  .pipe(residenceSchema);

export function createResidenceFormValues(place: AtlasPlace): z.input<typeof residenceFormSchema> {
  if (!place.isResidence) return { yearFrom: '', yearTo: '' };
  return { yearFrom: String(place.yearFrom ?? ''), yearTo: String(place.yearTo ?? '') };
}
