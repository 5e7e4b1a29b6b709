import { groupBy } from '../../../infrastructure/group-by';
import { isRecordingCovered } from '../../stories/recording-coverage';
import { formatStoryDate, getStoryTitle } from '../story-labels';
import type { ArchiveAttachment, ArchiveSentence, ArchiveStory } from './archive-document';
import type { FamilySnapshot, FileRow, StoryRow } from './archive-repository';
import type { EntryWriter } from './entry-writer';
import { formatTranscriptText, formatWebVtt } from './transcript-files';

type StoryMediaPaths = Pick<ArchiveStory, 'playbackPath' | 'posterPath' | 'originalPaths'>;

/** Adds a story's files under `directory`, and returns its record for family.json. */
type AddStory = (story: StoryRow, directory: string) => Promise<ArchiveStory>;

/** Shifts the times from the recording to the story's own file. */
function listSentences({ sentences, startMs: offsetMs }: StoryRow): ArchiveSentence[] {
  return (sentences ?? []).map(({ text, startMs, endMs }) => ({
    text,
    startMs: Math.max(0, startMs - offsetMs),
    endMs: Math.max(0, endMs - offsetMs),
  }));
}

export function createStoryWriter(snapshot: FamilySnapshot, writer: EntryWriter): AddStory {
  const filesByOwnerId = groupBy(
    snapshot.files,
    (file) => `${file.role}:${file.recordingId ?? file.attachmentId}`,
  );
  const storiesByRecordingId = groupBy(snapshot.stories, (story) => story.recordingId);
  const linksByStoryId = groupBy(snapshot.sameMomentLinks, (link) => link.storyAId);
  const namesById = new Map([
    ...snapshot.persons.map(({ id, displayName }) => [id, displayName] as const),
    ...snapshot.places.map(({ id, name }) => [id, name] as const),
  ]);
  const originalPathsByRecordingId = new Map<string, string[]>();

  function listFiles(role: FileRow['role'], ownerId: string): FileRow[] {
    return filesByOwnerId.get(`${role}:${ownerId}`) ?? [];
  }

  /** The stories of a split recording share one set of originals. */
  async function addOriginals(recordingId: string, directory: string): Promise<string[]> {
    const existingPaths = originalPathsByRecordingId.get(recordingId);
    if (existingPaths) return existingPaths;

    const paths: string[] = [];
    for (const [index, segment] of listFiles('segment', recordingId).entries()) {
      const path = await writer.addRecordingOriginal(`${directory}/original-${index + 1}`, segment);
      if (path) paths.push(path);
    }
    originalPathsByRecordingId.set(recordingId, paths);
    return paths;
  }

  async function addMedia(story: StoryRow, directory: string): Promise<StoryMediaPaths> {
    const { recordingId } = story;
    const [playbackCopy] = listFiles('playback', recordingId);
    const [poster] = listFiles('poster', recordingId);
    const playbackPath =
      playbackCopy && (await writer.addStoryClip(`${directory}/story`, playbackCopy, story));

    // The originals and the poster span the whole recording, so they would reveal a deleted part.
    const isCovered = isRecordingCovered(storiesByRecordingId.get(recordingId) ?? []);
    return {
      playbackPath: playbackPath ?? null,
      posterPath: isCovered && poster ? await writer.addCopy(`${directory}/poster`, poster) : null,
      originalPaths: isCovered ? await addOriginals(recordingId, directory) : [],
    };
  }

  async function addAttachments(story: StoryRow, directory: string): Promise<ArchiveAttachment[]> {
    const attachments: ArchiveAttachment[] = [];
    for (const [index, attachment] of story.attachments.entries()) {
      const basePath = `${directory}/${attachment.kind}-${index + 1}`;
      const [original] = listFiles('attachment_original', attachment.id);
      const [display] = listFiles('attachment_display', attachment.id);
      if (!original) throw new Error(`attachmentId ${attachment.id} has no original file`);
      attachments.push({
        ...attachment,
        originalPath: await writer.addAttachmentOriginal(`${basePath}-original`, original),
        displayPath: display ? await writer.addCopy(basePath, display) : null,
      });
    }
    return attachments;
  }

  async function addTranscript(
    story: StoryRow,
    directory: string,
  ): Promise<Pick<ArchiveStory, 'sentences' | 'textPath' | 'webVttPath'>> {
    const sentences = listSentences(story);
    if (sentences.length === 0) return { sentences, textPath: null, webVttPath: null };

    const details = [
      `Told by ${namesById.get(story.tellerPersonId)}`,
      formatStoryDate(story),
      ...story.placeIds.map((placeId) => namesById.get(placeId) ?? null),
      story.isRoughDraft ? 'Rough draft' : null,
    ];
    const text = formatTranscriptText({ title: getStoryTitle(story), details, sentences });
    return {
      sentences,
      textPath: await writer.addText(`${directory}/transcript.txt`, text),
      webVttPath: await writer.addText(`${directory}/transcript.vtt`, formatWebVtt(sentences)),
    };
  }

  return async (story, directory) => ({
    ...story,
    ...(await addMedia(story, directory)),
    ...(await addTranscript(story, directory)),
    attachments: await addAttachments(story, directory),
    createdAt: story.createdAt.toISOString(),
    originalStartMs: story.startMs,
    isRoughDraft: story.isRoughDraft ?? false,
    sameMomentStoryIds: (linksByStoryId.get(story.id) ?? []).map((link) => link.storyBId),
  });
}
