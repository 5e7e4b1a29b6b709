import { type AttachmentKind, PDF_CONTENT_TYPE } from '@oftentold/contracts';
import { renderSVG } from 'uqr';
import { groupIntoParagraphs } from '../paragraphs';
import { formatStoryDate, getStoryTitle } from '../story-labels';
import type { PrintableAttachment } from './book-repository';
import type { SourceStory } from './book-source';
import { applyTypography, isRightToLeft } from './typography';

const MAX_HEADING_PLACE_COUNT = 3;

export interface StoryDocument {
  id: string;
  title: string;
  date: string | null;
  places: string[];
  /** Null when the book's person is the teller. */
  tellerName: string | null;
  question: string | null;
  textStatus: 'final' | 'rough_draft' | 'omitted' | 'missing';
  paragraphs: { text: string; isRightToLeft: boolean }[];
  attachments: { kind: AttachmentKind; caption: string; fileName: string; isPdf: boolean }[];
  /** `storyId` is set when the other account is printed in this book too. */
  notes: { tellerName: string; title: string; storyId: string | null }[];
  qrCode: { url: string; svg: string; isVideo: boolean } | null;
}

export interface StoryContext {
  personId: string;
  hasRoughDraftText: boolean;
  printedStoryIds: Set<string>;
  getPersonName(personId: string): string;
}

export function getAttachmentFileName({ mediaFileId, contentType }: PrintableAttachment): string {
  return `${mediaFileId}.${contentType === PDF_CONTENT_TYPE ? 'pdf' : 'jpg'}`;
}

function getTextStatus(story: SourceStory, context: StoryContext): StoryDocument['textStatus'] {
  if (!story.sentences?.length) return 'missing';
  if (!story.isRoughDraft) return 'final';
  return context.hasRoughDraftText ? 'rough_draft' : 'omitted';
}

function createQrCode({ qrUrl, mediaType }: SourceStory): StoryDocument['qrCode'] {
  if (qrUrl === null) return null;
  // The page's white margin is the quiet zone.
  const svg = renderSVG(qrUrl, { ecc: 'M', border: 0 });
  return { url: qrUrl, svg, isVideo: mediaType === 'video' };
}

export function buildStoryDocument(story: SourceStory, context: StoryContext): StoryDocument {
  const { id, tellerPersonId, promptText } = story;
  const textStatus = getTextStatus(story, context);
  const sentences = textStatus === 'omitted' ? [] : (story.sentences ?? []);

  return {
    id,
    title: applyTypography(getStoryTitle(story)),
    date: formatStoryDate(story),
    places: story.places.slice(0, MAX_HEADING_PLACE_COUNT).map(({ name }) => applyTypography(name)),
    tellerName: tellerPersonId === context.personId ? null : context.getPersonName(tellerPersonId),
    question: promptText && applyTypography(promptText),
    textStatus,
    paragraphs: groupIntoParagraphs(sentences).map((text) => ({
      text: applyTypography(text),
      isRightToLeft: isRightToLeft(text),
    })),
    attachments: story.attachments.map((attachment) => ({
      kind: attachment.kind,
      caption: applyTypography(attachment.caption),
      fileName: getAttachmentFileName(attachment),
      isPdf: attachment.contentType === PDF_CONTENT_TYPE,
    })),
    notes: story.sameMomentAccounts.map((account) => ({
      tellerName: context.getPersonName(account.tellerPersonId),
      title: applyTypography(getStoryTitle(account)),
      storyId: context.printedStoryIds.has(account.id) ? account.id : null,
    })),
    qrCode: createQrCode(story),
  };
}
