import type { Sentence } from '@oftentold/contracts';
import type { Generated, JSONColumnType } from 'kysely';

export interface PipelineTables {
  processingRuns: {
    storyId: string;
    attemptCount: Generated<number>;
    isTranscribed: Generated<boolean>;
  };
  transcriptionChunks: {
    storyId: string;
    engine: string;
    startMs: number;
    endMs: number;
    sentences: JSONColumnType<Sentence[]>;
  };
}
