import type { Database } from '../../infrastructure/database/database';
import { updateStoryRow } from '../stories/story-repository';
import {
  findQuotedStoryId,
  listQuotingStories,
  listValidQuotingStoryIds,
} from './quotation-repository';
import { parsePromptText } from './quotation-rules';

/**
 * Removes each quotation in a `promptText` that no other story of the family contains any more.
 * `quotedStoryId` caches the result of the search.
 */
export async function removeOrphanedQuotations(
  database: Database,
  familyId: string,
): Promise<void> {
  const stories = (await listQuotingStories(database, familyId)).flatMap((story) => {
    const { text, quote } = parsePromptText(story.promptText);
    return quote === null ? [] : [{ ...story, text, quote }];
  });
  const validStoryIds = await listValidQuotingStoryIds(database, stories);

  for (const story of stories.filter(({ id }) => !validStoryIds.has(id))) {
    const quotedStoryId = await findQuotedStoryId(database, story, story.quote);
    const values = quotedStoryId
      ? { quotedStoryId }
      : { quotedStoryId: null, promptText: story.text };
    await updateStoryRow(database, story.id, values);
  }
}
