export interface VocabularyEntry {
  kind: 'person' | 'place';
  /** The name as the family writes it. */
  spelling: string;
  /** An English respelling of the pronunciation, such as "Shiv-awn" for Siobhan. */
  soundsLike: string | null;
}

/** Times are relative to the first sample of the request. */
export interface TimedText {
  text: string;
  startMs: number;
  endMs: number;
}

export interface TranscriptionRequest {
  /** 16 kHz mono PCM. */
  samples: Int16Array;
  /** Most important first, because an engine may drop the end of the list. */
  vocabulary: VocabularyEntry[];
  /** A BCP 47 language tag. With null, the engine chooses. */
  language: string | null;
  signal: AbortSignal;
  /** Receives the finished fraction of this request, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface Transcriber {
  /** Stored with every transcript. */
  engine: string;
  /** True for a low-accuracy engine, whose transcripts the app marks as rough drafts. */
  isRoughDraft: boolean;
  /** Returns sentences in order of time, and none for audio without speech. */
  transcribeAudio(request: TranscriptionRequest): Promise<TimedText[]>;
}
