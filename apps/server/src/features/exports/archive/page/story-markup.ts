import { splitIntoParagraphs } from '../../paragraphs';
import { formatStoryDate, getStoryTitle } from '../../story-labels';
import type { ArchiveAttachment, ArchiveSentence, ArchiveStory } from '../archive-document';
import { convertPathToUrl, renderHtml, type Markup } from './markup';
import { formatDuration, joinLabels } from './page-labels';
import type { PageModel } from './page-model';

const MAX_SAME_MOMENT_COUNT = 4;
const ATTACHMENT_LABELS = { photo: 'Photo', letter: 'Letter', keepsake: 'Keepsake' };

export function renderStoryLinks(stories: ArchiveStory[], { namesById }: PageModel): Markup {
  const items = stories.map((story) => {
    const details = joinLabels([namesById.get(story.tellerPersonId), formatStoryDate(story)]);
    return renderHtml`<li>
      <a href="#story-${story.id}"><small>${details}</small>${getStoryTitle(story)}</a>
    </li>`;
  });
  return renderHtml`<ul class="links">
    ${items}
  </ul>`;
}

function renderChips(story: ArchiveStory, { namesById }: PageModel): Markup | null {
  const chips = [
    ...story.placeIds.map((placeId) => renderHtml`<span>${namesById.get(placeId)}</span>`),
    ...story.persons.map(
      ({ personId }) => renderHtml`<a href="#book-${personId}">${namesById.get(personId)}</a>`,
    ),
  ];
  return chips.length > 0 ? renderHtml`<p class="chips">${chips}</p>` : null;
}

/** A story that has no playback copy yet plays its original segments in order. */
function renderPlayers(story: ArchiveStory): Markup[] {
  const paths = story.playbackPath ? [story.playbackPath] : story.originalPaths;
  const poster = story.posterPath && renderHtml`poster="${convertPathToUrl(story.posterPath)}"`;
  return paths.map((path) => {
    const source = renderHtml`src="${convertPathToUrl(path)}" aria-label="${getStoryTitle(story)}"`;
    return story.mediaType === 'video'
      ? renderHtml`<video controls playsinline preload="none" ${source} ${poster}></video>`
      : renderHtml`<audio controls preload="none" ${source}></audio>`;
  });
}

function renderTranscript({ sentences, isRoughDraft, playbackPath }: ArchiveStory): Markup {
  if (sentences.length === 0) {
    return renderHtml`<p class="secondary">This story has not been written down.</p>`;
  }
  const renderSentence = ({ text, startMs }: ArchiveSentence): Markup =>
    playbackPath
      ? renderHtml`<span data-start-ms="${startMs}">${text}</span> `
      : renderHtml`${text} `;
  const notice = renderHtml`<p class="notice">Rough draft. Some words may have been misheard.</p>`;
  return renderHtml`${isRoughDraft && notice}
  ${splitIntoParagraphs(sentences).map(
    (paragraph) =>
      renderHtml`<p class="transcript" dir="auto">${paragraph.map(renderSentence)}</p>`,
  )}`;
}

function renderAttachment({ kind, caption, originalPath, displayPath }: ArchiveAttachment): Markup {
  const label = caption || ATTACHMENT_LABELS[kind];
  const preview = displayPath
    ? renderHtml`<img loading="lazy" src="${convertPathToUrl(displayPath)}" alt="${label}" />`
    : 'Open the PDF';
  return renderHtml`<figure>
    <a href="${convertPathToUrl(displayPath ?? originalPath)}">${preview}</a>
    <figcaption dir="auto">${label}</figcaption>
  </figure>`;
}

function renderSameMoment({ sameMomentStoryIds }: ArchiveStory, model: PageModel): Markup | null {
  const stories = sameMomentStoryIds
    .slice(0, MAX_SAME_MOMENT_COUNT)
    .flatMap((storyId) => model.storiesById.get(storyId) ?? []);
  if (stories.length === 0) return null;
  return renderHtml`<p class="overline divider">Same moment</p>
    ${renderStoryLinks(stories, model)}`;
}

function renderFileLinks({ textPath, originalPaths }: ArchiveStory): Markup {
  const originalLinks = originalPaths.map((path, index) => {
    const label = originalPaths.length > 1 ? `Original, part ${index + 1}` : 'Original recording';
    return renderHtml`<a href="${convertPathToUrl(path)}">${label}</a>`;
  });
  const textLink = textPath && renderHtml`<a href="${convertPathToUrl(textPath)}">Text file</a>`;
  return renderHtml`<p class="files">${textLink}${originalLinks}</p>`;
}

export function renderStory(story: ArchiveStory, model: PageModel): Markup {
  const { id, promptText, attachments } = story;
  const details = joinLabels([formatStoryDate(story), formatDuration(story.durationSec)]);
  return renderHtml`<article id="story-${id}">
    <header>
      <p class="overline">${details}</p>
      <h4 dir="auto">${getStoryTitle(story)}</h4>
    </header>
    ${promptText && renderHtml`<p class="question" dir="auto">${promptText}</p>`}
    ${renderChips(story, model)} ${renderPlayers(story)} ${renderTranscript(story)}
    ${
      attachments.length > 0 &&
      renderHtml`<div class="attachments">${attachments.map(renderAttachment)}</div>`
    }
    ${renderSameMoment(story, model)} ${renderFileLinks(story)}
  </article>`;
}
