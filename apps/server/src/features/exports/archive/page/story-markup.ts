import { splitIntoParagraphs } from '../../paragraphs';
import { formatStoryDate, getStoryTitle } from '../../story-labels';
import type { ArchiveAttachment, ArchiveSentence, ArchiveStory } from '../archive-document';
import { convertPathToUrl, html, type Markup } from './html';
import { formatDuration, joinLabels } from './page-labels';
import type { PageModel } from './page-model';

const MAX_SAME_MOMENT_COUNT = 4;
const ATTACHMENT_LABELS = { photo: 'Photo', letter: 'Letter', keepsake: 'Keepsake' };

export function renderStoryLinks(stories: ArchiveStory[], { namesById }: PageModel): Markup {
  const items = stories.map((story) => {
    const details = joinLabels([namesById.get(story.tellerPersonId), formatStoryDate(story)]);
    return html`<li>
      <a href="#story-${story.id}"><small>${details}</small>${getStoryTitle(story)}</a>
    </li>`;
  });
  return html`<ul class="links">
    ${items}
  </ul>`;
}

function renderChips(story: ArchiveStory, { namesById }: PageModel): Markup | null {
  const chips = [
    ...story.placeIds.map((placeId) => html`<span>${namesById.get(placeId)}</span>`),
    ...story.persons.map(
      ({ personId }) => html`<a href="#book-${personId}">${namesById.get(personId)}</a>`,
    ),
  ];
  return chips.length > 0 ? html`<p class="chips">${chips}</p>` : null;
}

/** A story that has no playback copy yet plays its original segments in order. */
function renderPlayers(story: ArchiveStory): Markup[] {
  const paths = story.playbackPath ? [story.playbackPath] : story.originalPaths;
  const poster = story.posterPath && html`poster="${convertPathToUrl(story.posterPath)}"`;
  return paths.map((path) => {
    const source = html`src="${convertPathToUrl(path)}" aria-label="${getStoryTitle(story)}"`;
    return story.mediaType === 'video'
      ? html`<video controls playsinline preload="none" ${source} ${poster}></video>`
      : html`<audio controls preload="none" ${source}></audio>`;
  });
}

function renderTranscript({ sentences, isRoughDraft, playbackPath }: ArchiveStory): Markup {
  if (sentences.length === 0) {
    return html`<p class="secondary">This story has not been written down.</p>`;
  }
  const renderSentence = ({ text, startMs }: ArchiveSentence): Markup =>
    playbackPath ? html`<span data-start-ms="${startMs}">${text}</span> ` : html`${text} `;
  const notice = html`<p class="notice">Rough draft. Some words may have been misheard.</p>`;
  return html`${isRoughDraft && notice}
  ${splitIntoParagraphs(sentences).map(
    (paragraph) => html`<p class="transcript" dir="auto">${paragraph.map(renderSentence)}</p>`,
  )}`;
}

function renderAttachment({ kind, caption, originalPath, displayPath }: ArchiveAttachment): Markup {
  const label = caption || ATTACHMENT_LABELS[kind];
  const preview = displayPath
    ? html`<img loading="lazy" src="${convertPathToUrl(displayPath)}" alt="${label}" />`
    : 'Open the PDF';
  return html`<figure>
    <a href="${convertPathToUrl(displayPath ?? originalPath)}">${preview}</a>
    <figcaption dir="auto">${label}</figcaption>
  </figure>`;
}

function renderSameMoment({ sameMomentStoryIds }: ArchiveStory, model: PageModel): Markup | null {
  const stories = sameMomentStoryIds
    .slice(0, MAX_SAME_MOMENT_COUNT)
    .flatMap((storyId) => model.storiesById.get(storyId) ?? []);
  if (stories.length === 0) return null;
  return html`<p class="eyebrow rule">Same moment</p>
    ${renderStoryLinks(stories, model)}`;
}

function renderFileLinks({ textPath, originalPaths }: ArchiveStory): Markup {
  const originalLinks = originalPaths.map((path, index) => {
    const label = originalPaths.length > 1 ? `Original, part ${index + 1}` : 'Original recording';
    return html`<a href="${convertPathToUrl(path)}">${label}</a>`;
  });
  const textLink = textPath && html`<a href="${convertPathToUrl(textPath)}">Text file</a>`;
  return html`<p class="files">${textLink}${originalLinks}</p>`;
}

export function renderStory(story: ArchiveStory, model: PageModel): Markup {
  const { id, promptText, attachments } = story;
  const details = joinLabels([formatStoryDate(story), formatDuration(story.durationSec)]);
  return html`<article id="story-${id}">
    <header>
      <p class="eyebrow">${details}</p>
      <h4 dir="auto">${getStoryTitle(story)}</h4>
    </header>
    ${promptText && html`<p class="question" dir="auto">${promptText}</p>`}
    ${renderChips(story, model)} ${renderPlayers(story)} ${renderTranscript(story)}
    ${
      attachments.length > 0 &&
      html`<div class="attachments">${attachments.map(renderAttachment)}</div>`
    }
    ${renderSameMoment(story, model)} ${renderFileLinks(story)}
  </article>`;
}
