import { getDecade } from '@oftentold/contracts';
import { getBookCoverColors, getInitial } from '@oftentold/tokens';
import { groupIntoChapters } from '../../chapters';
import { formatLifeYears } from '../../story-labels';
import type { ArchivePerson } from '../archive-document';
import { convertPathToUrl, renderHtml, type Markup } from './markup';
import { formatDuration, formatStoryCount, joinLabels } from './page-labels';
import type { PageBook, PageModel } from './page-model';
import { renderStory, renderStoryLinks } from './story-markup';

const TOLD_BY_OTHERS = 'Told by others';

function renderCover({ id, displayName, photoPath }: ArchivePerson): Markup {
  const { fill, frame, text, spine } = getBookCoverColors(id);
  const colors = `--fill:${fill};--frame:${frame};--text:${text};--spine:${spine}`;
  const monogram = photoPath
    ? renderHtml`<img class="monogram" src="${convertPathToUrl(photoPath)}" alt="" />`
    : renderHtml`<span class="monogram">${getInitial(displayName)}</span>`;
  return renderHtml`<div class="cover" style="${colors}" aria-hidden="true">
    ${monogram}<span class="cover-name">${displayName}</span>
  </div>`;
}

export function renderBookListItem({ person, stories }: PageBook): Markup {
  const caption = stories.length > 0 ? formatStoryCount(stories.length) : TOLD_BY_OTHERS;
  return renderHtml`<a href="#book-${person.id}" aria-label="${person.displayName}, ${caption}">
    ${renderCover(person)}<span class="secondary">${caption}</span>
  </a>`;
}

function listSections(
  { person, stories, mentioningStories }: PageBook,
  model: PageModel,
  currentYear: number,
): { title: string; caption: string | null; content: Markup[] }[] {
  const chapterStories = stories.map((story) => ({
    ...story,
    chapterDecade: story.yearStart === null ? null : getDecade(story.yearStart),
  }));
  const sections = groupIntoChapters(chapterStories, person, currentYear).map((chapter) => ({
    ...chapter,
    content: chapter.stories.map((story) => renderStory(story, model)),
  }));
  if (mentioningStories.length === 0) return sections;
  const content = [renderStoryLinks(mentioningStories, model)];
  return [...sections, { title: TOLD_BY_OTHERS, caption: null, content }];
}

export function renderBook(book: PageBook, model: PageModel, currentYear: number): Markup {
  const { person, stories } = book;
  const bookId = `book-${person.id}`;
  const durationSec = stories.reduce((sum, story) => sum + story.durationSec, 0);
  const summary = joinLabels([formatStoryCount(stories.length), formatDuration(durationSec)]);
  const sections = listSections(book, model, currentYear);

  return renderHtml`<section class="book" id="${bookId}">
    <header>
      ${renderCover(person)}
      <p class="overline">${formatLifeYears(person)}</p>
      <h2 dir="auto">${person.displayName}</h2>
      ${stories.length > 0 && renderHtml`<p class="secondary">${summary}</p>`}
      <nav class="contents" aria-label="Chapters">
        ${sections.map(({ title }, index) => renderHtml`<a href="#${bookId}-${index}">${title}</a>`)}
        <a href="#top">↑ All books</a>
      </nav>
    </header>
    <div>
      ${sections.map(
        ({ title, caption, content }, index) =>
          renderHtml`<section class="chapter" id="${bookId}-${index}">
            <h3 class="divider">${title}${caption && renderHtml`<small>${caption}</small>`}</h3>
            ${content}
          </section>`,
      )}
    </div>
  </section>`;
}
