import { joinSentences } from '@oftentold/contracts';
import { splitIntoParagraphs } from '../paragraphs';
import type { ArchiveSentence } from './archive-document';

interface TranscriptText {
  title: string;
  /** Shown under the title. Null items are left out. */
  details: (string | null)[];
  sentences: ArchiveSentence[];
}

export function formatTranscriptText({ title, details, sentences }: TranscriptText): string {
  const heading = `${title}\n${details.filter(Boolean).join(' · ')}`;
  return `${[heading, ...splitIntoParagraphs(sentences).map(joinSentences)].join('\n\n')}\n`;
}

/** Recordings are at most 24 hours long, so the time of day can express every position. */
function formatCueTime(positionMs: number): string {
  return new Date(positionMs).toISOString().slice(11, 23);
}

/** A blank line would end the cue. Escaping `>` also escapes the timing separator `-->`. */
function escapeCueText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

export function formatWebVtt(sentences: ArchiveSentence[]): string {
  const cues = sentences.map(({ text, startMs, endMs }) => {
    // WebVTT requires a cue to end after it starts.
    const timing = `${formatCueTime(startMs)} --> ${formatCueTime(Math.max(endMs, startMs + 1))}`;
    return `${timing}\n${escapeCueText(text)}`;
  });
  return `${['WEBVTT', ...cues].join('\n\n')}\n`;
}
