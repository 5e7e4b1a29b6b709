import { type Colors, darkColors, fontFamilies, lightColors } from '@oftentold/tokens';
import { FONT_FACE_RULES } from './page-fonts';

function formatColorProperties(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const BASE_RULES = `
:root {
  ${formatColorProperties(lightColors)}
  --serif: ${fontFamilies.serif}, Georgia, serif;
  --italic: ${fontFamilies.serifItalic}, Georgia, serif;
  --sans: ${fontFamilies.sans}, system-ui, sans-serif;
  --mono: ${fontFamilies.mono}, Menlo, Consolas, monospace;
  color-scheme: light dark;
}
@media screen and (prefers-color-scheme: dark) { :root { ${formatColorProperties(darkColors)} } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 1120px; margin: auto; padding: 0 20px; background: var(--background);
  color: var(--textPrimary); font: 1.125rem/1.45 var(--sans); overflow-wrap: anywhere; }
ul { padding: 0; list-style: none; }
a { color: var(--primary); text-underline-offset: 4px; text-decoration-thickness: 1px; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 3px; }
[id] { scroll-margin-top: 24px; }
.overline { color: var(--primary); font: 0.875rem/1.45 var(--mono); letter-spacing: 1.2px;
  text-transform: uppercase; }
.secondary { color: var(--textSecondary); font-size: 1rem; }
.divider { display: flex; align-items: center; gap: 12px; }
.divider::before { content: ''; order: 1; flex: 1; border-top: 1px solid var(--primaryContainerBorder); }
.divider small { order: 2; color: var(--textSecondary); font: 0.875rem var(--mono); }`;

const BOOK_LIST_RULES = `
.page-header { padding: clamp(48px, 9vw, 96px) 0 48px; text-align: center; }
h1 { margin: 8px 0; font: clamp(2.25rem, 7vw, 4rem)/1.15 var(--serif); }
.tagline { color: var(--primary); font: 1.375rem/1.4 var(--italic); }
.book-list { display: flex; flex-wrap: wrap; justify-content: center; gap: 40px 28px; padding-bottom: 88px; }
.book-list a { display: grid; gap: 12px; width: 152px; text-align: center; text-decoration: none; }
.book-list a:hover .cover { translate: 0 -6px; }
.cover { position: relative; display: grid; place-content: center; justify-items: center; gap: 10px;
  width: 152px; height: 210px; padding: 0 20px 0 18px; border-left: 12px solid var(--spine);
  border-radius: 3px 7px 7px 3px; background: var(--fill); color: var(--text); text-align: center;
  font: 1.0625rem/1.25 var(--italic); transition: translate 180ms ease-out;
  box-shadow: 2px 2px 0 ${lightColors.surface}, 3px 3px 0 var(--frame), 0 6px 16px var(--shadow); }
.cover::before { content: ''; position: absolute; inset: 12px 11px; border: 4px double var(--frame); }
.cover::after { content: ''; position: absolute; top: 0; right: 22px; width: 17px; height: 38px;
  background: ${lightColors.accent}; clip-path: polygon(0 0, 100% 0, 100% 100%, 50% 78%, 0 100%); }
.cover-name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; }
.monogram { display: grid; place-content: center; width: 64px; height: 64px; border-radius: 50%;
  border: 1px solid var(--spine); font: 2.125rem var(--serif); object-fit: cover; }`;

const BOOK_RULES = `
.book { display: grid; grid-template-columns: minmax(0, 1fr); gap: 28px 64px; padding: 56px 0 72px;
  border-top: 1px solid var(--primaryContainerBorder); scroll-margin-top: 0; }
.book > header { display: grid; align-content: start; gap: 4px; }
.book > header .cover { margin-bottom: 20px; }
h2 { font: 2rem/1.25 var(--serif); }
.contents { display: flex; flex-wrap: wrap; gap: 0 20px; margin-top: 12px; }
.contents a { display: block; padding: 11px 0; font-size: 1rem; text-decoration: none; }
.contents a:hover { text-decoration: underline; }
.chapter { display: grid; grid-template-columns: minmax(0, 1fr); gap: 20px; margin-bottom: 48px; }
h3 { font: 1.75rem/1.3 var(--serif); }
.links { display: grid; grid-template-columns: repeat(auto-fill, minmax(220px, 1fr)); gap: 12px; }
.links a { display: block; height: 100%; padding: 12px 16px; border: 1px solid var(--border);
  border-radius: 14px; background: var(--surface); color: inherit; font-family: var(--serif);
  text-decoration: none; }
.links a:hover { border-color: var(--primary); }
.links small { display: block; color: var(--textSecondary); font: 0.875rem/1.6 var(--sans); }
footer { display: grid; gap: 8px; padding: 40px 0 64px; text-align: center;
  border-top: 1px solid var(--primaryContainerBorder); }
@media (min-width: 900px) {
  .book { grid-template-columns: 260px minmax(0, 1fr); align-items: start; }
  .book > header { position: sticky; top: 24px; max-height: calc(100vh - 48px); overflow: auto;
    margin-left: -12px; padding-left: 12px; }
  .contents { display: grid; grid-template-columns: 1fr 1fr; }
}`;

const STORY_RULES = `
article { position: relative; display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px;
  padding: clamp(20px, 4vw, 40px); border: 1px solid var(--border); border-radius: 4px 24px;
  background: var(--surface); }
article::before { content: ''; position: absolute; top: -1px; right: 24px; width: 64px; height: 4px;
  border-radius: 0 0 4px 4px; background: var(--accent); }
h4 { margin-top: 4px; font: 1.75rem/1.25 var(--serif); }
.question { color: var(--textSecondary); font-family: var(--italic); }
.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chips > * { padding: 8px 16px; border-radius: 20px; background: var(--primaryContainer);
  color: var(--onPrimaryContainer); font-size: 1rem; }
.chips > span { background: var(--surfaceMuted); color: var(--textSecondary); }
.chips > a { text-decoration: none; }
audio, video { display: block; width: 100%; }
audio:only-of-type { position: sticky; top: 12px; }
audio::-webkit-media-controls-enclosure { background: var(--primaryContainer); }
video { max-height: 70vh; border-radius: 14px; background: #000; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--accentContainer);
  color: var(--onAccentContainer); font-size: 1rem; }
.transcript { font: 1.25rem/1.6 var(--serif); }
[data-start-ms] { cursor: pointer; }
[data-start-ms]:hover { background: var(--surfaceMuted); }
[data-start-ms].current { background: var(--accentContainer); }
article > .attachments, article > .divider { margin-top: 8px; }
.attachments { display: grid; grid-template-columns: repeat(auto-fill, minmax(220px, 1fr)); gap: 20px; }
.attachments a { display: grid; place-items: center; aspect-ratio: 4 / 3; overflow: hidden;
  border: 1px solid var(--border); border-radius: 12px; background: var(--surfaceMuted); }
.attachments img { width: 100%; aspect-ratio: 4 / 3; object-fit: contain; }
figcaption { margin-top: 8px; color: var(--textSecondary); font: 1rem/1.45 var(--italic); }
.files { display: flex; flex-wrap: wrap; gap: 0 20px; margin-bottom: -12px; font-size: 0.9375rem; }
.files a { padding: 11px 0; }
@media (prefers-reduced-motion) { .cover { transition: none; } }
@media print { audio, video, .files, .contents { display: none; } }`;

export const PAGE_STYLES = [
  FONT_FACE_RULES,
  BASE_RULES,
  BOOK_LIST_RULES,
  BOOK_RULES,
  STORY_RULES,
].join('\n');
