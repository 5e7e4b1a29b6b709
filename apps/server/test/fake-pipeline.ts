import { createFakeExtractor } from './fake-extractor';
import { createFakeGeocoder } from './fake-geocoder';
import { createFakeTranscriber } from './fake-transcriber';

export function createFakePipeline() {
  return {
    transcriber: createFakeTranscriber(),
    extractor: createFakeExtractor(),
    geocoder: createFakeGeocoder(),
  };
}
