import { createHash } from 'node:crypto';
import { darkColors, lightColors } from '@oftentold/tokens';
import { escapeHtml } from '../../../infrastructure/escape-html';
import { formatStoryDate, getStoryTitle } from '../story-labels';
import type { LinkedStoryDetails } from './qr-link-service';

function renderColorRules(colors: typeof lightColors): string {
  return `
body { background: ${colors.background}; color: ${colors.textPrimary} }
article { background: ${colors.surface}; border-color: ${colors.border}; border-top-color: ${colors.accent} }
header { color: ${colors.primary} }
p { color: ${colors.textSecondary} }`;
}

const STYLESHEET = `
:root { color-scheme: light dark }
body { max-width: 440px; margin: 0 auto; padding: 40px 20px; font: 18px/1.5 Inter, system-ui, sans-serif }
header { margin-bottom: 20px; font: 14px 'IBM Plex Mono', Menlo, Consolas, monospace; letter-spacing: 1.2px }
article { padding: 28px 20px; border: 1px solid; border-top-width: 4px; border-radius: 4px 24px; overflow-wrap: anywhere }
h1 { margin: 0 0 12px; font: 32px/1.25 Literata, Georgia, serif }
p { margin: 0 }
audio, video { display: block; width: 100%; margin-top: 28px }
video { max-height: 70vh; border-radius: 12px }
${renderColorRules(lightColors)}
@media (prefers-color-scheme: dark) { ${renderColorRules(darkColors)} }`;

/** The page runs no script, and loads only its own stylesheet and media. */
export const QR_PAGE_CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "media-src 'self'",
  `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header>OFTENTOLD</header>
<main><article>
<h1 dir="auto">${escapeHtml(title)}</h1>
${contentHtml}
</article></main>
</body>
</html>`;
}

export function renderStoryPage(
  { story, tellerName }: LinkedStoryDetails,
  mediaUrl: string,
): string {
  const setting = [formatStoryDate(story), story.places[0]?.name].filter(Boolean).join(' · ');
  const element = story.mediaType;
  return renderPage(
    getStoryTitle(story),
    `<p>Told by ${escapeHtml(tellerName)}</p>
<p>${escapeHtml(setting)}</p>
<${element} controls playsinline preload="metadata" src="${escapeHtml(mediaUrl)}"></${element}>`,
  );
}

export function renderUnavailablePage(): string {
  return renderPage(
    'This code no longer plays',
    '<p>The story was removed, or the family has switched the code off. Ask the person who gave you the book.</p>',
  );
}
