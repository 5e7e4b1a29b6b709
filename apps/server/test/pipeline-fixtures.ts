import { type PlanId, routes, type StoryUpdate } from '@oftentold/contracts';
import type { WorkerDependencies } from '../src/application/create-worker';
import { MAX_ATTEMPT_COUNT } from '../src/pipeline/process-story';
import { addPerson, createFamily } from './account-fixtures';
import { readFixture } from './media-fixtures';
import type { TestServer } from './test-server';
import { type RecordingFixture, uploadRecording } from './upload-fixtures';

/** Uploads a recording, by default two seconds of AAC, in a new family. No job has run yet. */
export async function uploadStory(
  server: TestServer,
  { plan = 'keepsake', ...recording }: Partial<RecordingFixture> & { plan?: PlanId } = {},
) {
  const family = await createFamily(server, { plan });
  const { familyId, owner } = family;
  const tellerPersonId = await addPerson(server, family, { birthYear: 1940 });
  const storyId = await uploadRecording(server, family, {
    tellerPersonId,
    files: [readFixture('audio/tone.aac')],
    durationSec: 2,
    ...recording,
  });
  const params = { familyId, storyId };
  const getStory = () => owner.callRoute(routes.getStory, { params });

  return {
    family,
    owner,
    tellerPersonId,
    storyId,
    params,
    getStory,
    reprocessStory: () => owner.callRoute(routes.reprocessStory, { params }),
    async updateStory(update: Partial<StoryUpdate>) {
      const { version } = await getStory();
      return owner.callRoute(routes.updateStory, { params, body: { version, ...update } });
    },
    async updateTranscript(text: string) {
      const { revisionId: baseRevisionId } = await getStory();
      const sentences = [{ text, startMs: 0, endMs: 1000, isExcluded: false }];
      return owner.callRoute(routes.updateTranscript, {
        params,
        body: { baseRevisionId, sentences },
      });
    },
    async getChargedSec() {
      const entry = await server.database
        .selectFrom('usageEntries')
        .select('durationSec')
        .where('recordingId', '=', storyId)
        .executeTakeFirstOrThrow();
      return entry.durationSec;
    },
  };
}

/** Runs the due jobs and every retry of the pipeline, without waiting for the retry delays. */
export async function runJobsWithRetries(
  server: TestServer,
  overrides: Partial<WorkerDependencies> = {},
) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    await server.skipJobDelays();
    await server.runJobs(overrides);
  }
}
