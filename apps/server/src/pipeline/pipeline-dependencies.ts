import type { ServerDependencies } from '../infrastructure/server-dependencies';
import type { FilingStages } from './file-transcript';
import type { Transcriber } from './transcription/transcriber';

export interface PipelineDependencies extends ServerDependencies, FilingStages {
  transcriber: Transcriber;
}
