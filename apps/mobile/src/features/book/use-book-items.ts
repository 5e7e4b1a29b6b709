import type { Book, BookStory, Person } from '@oftentold/contracts';
import { useMemo } from 'react';
import { usePersonsById } from '../people/person-queries';
import { useGapsQuery } from '../prompts/prompt-queries';
import { useQueuedRecordings } from '../uploads/upload-hooks';
import { type BookItem, isAwaitingChapter, listBookItems } from './book-items';
import { type Chapter, groupByPerson, groupByPlace, groupByYear, type Grouping } from './chapters';

export function useBookItems(
  teller: Person,
  book: Book | undefined,
  grouping: Grouping,
): BookItem[] {
  const lifeDecades = useGapsQuery(teller.id).data?.decades;
  const queuedRecordings = useQueuedRecordings(teller.id);
  const personsById = usePersonsById();

  return useMemo(() => {
    function groupStories(stories: BookStory[]): Chapter[] {
      if (grouping === 'place') return groupByPlace(stories);
      if (grouping === 'person') return groupByPerson(stories, personsById);
      return groupByYear({ stories, teller, lifeDecades: lifeDecades ?? [] });
    }

    return listBookItems({
      queuedRecordings,
      unfiledStories: book?.stories.filter(isAwaitingChapter) ?? [],
      chapters: book ? groupStories(book.stories.filter((story) => !isAwaitingChapter(story))) : [],
      mentioningStories: book?.mentioningStories ?? [],
    });
  }, [book, grouping, lifeDecades, personsById, queuedRecordings, teller]);
}
