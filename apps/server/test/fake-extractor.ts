import type { Extraction, Extractor } from '../src/pipeline/extraction/extractor';

/** Returns "Lisbon in 1962" for every transcript, except for the fields in `overrides`. */
export function createFakeExtractor(overrides: Partial<Extraction> = {}): Extractor {
  return {
    extractStory: async () => ({
      title: 'Lisbon in 1962',
      isTitleWeak: false,
      date: { yearStart: 1962, yearEnd: 1962, isApproximate: false, evidence: 'in 1962' },
      placeMentions: [
        {
          name: 'Lisbon',
          startIndex: 0,
          endIndex: 1,
          minPopulation: 0,
          settingScore: 3,
          isCertain: true,
          residence: null,
        },
      ],
      countryHints: [],
      persons: [],
      nameSpans: [],
      personSuggestions: [],
      splitSentenceIndexes: [],
      ...overrides,
    }),
  };
}
