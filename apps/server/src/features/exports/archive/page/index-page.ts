import { escapeHtml } from '../../../../infrastructure/escape-html';
import type { ArchiveDocument } from '../archive-document';
import { renderBook, renderBookListItem } from './book-markup';
import { renderHtml, type Markup } from './markup';
import { formatDuration, formatLongDate, formatStoryCount } from './page-labels';
import { createPageModel, type PageModel } from './page-model';
import { PAGE_SCRIPT } from './page-script';
import { PAGE_STYLES } from './page-styles';

function renderBookList({ family, stories }: ArchiveDocument, { books }: PageModel): Markup {
  const durationSec = stories.reduce((sum, story) => sum + story.durationSec, 0);
  const tagline =
    stories.length > 0
      ? `${formatStoryCount(stories.length)}, ${formatDuration(durationSec)} in their own voices`
      : 'No stories have been told yet';
  return renderHtml`<header class="page-header" id="top">
      <p class="overline">The family books</p>
      <h1 dir="auto">${family.name}</h1>
      <p class="tagline">${tagline}</p>
    </header>
    <nav class="book-list" aria-label="Books">${books.map(renderBookListItem)}</nav>`;
}

function renderFooter({ createdAt }: ArchiveDocument): Markup {
  return renderHtml`<footer>
    <p class="overline">Saved from Oftentold on ${formatLongDate(createdAt)}</p>
    <p class="secondary">
      This page needs no internet. If nothing plays, unzip the whole download first.
    </p>
    <p class="secondary">
      <a href="family.ged">Family tree (GEDCOM)</a> · <a href="family.json">All the data (JSON)</a>
    </p>
  </footer>`;
}

/** Yields index.html one book at a time. The page is static and refers only to files in the archive. */
export function* renderIndexPage(document: ArchiveDocument): Iterable<string> {
  const model = createPageModel(document);
  const currentYear = new Date(document.createdAt).getUTCFullYear();

  yield `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(document.family.name)}</title>
<style>${PAGE_STYLES}</style>
<script>${PAGE_SCRIPT}</script>
</head>
<body>
${renderBookList(document, model).text}
<main>
`;
  for (const book of model.books) yield `${renderBook(book, model, currentYear).text}\n`;
  yield `</main>
${renderFooter(document).text}
</body>
</html>
`;
}
