import type { LifeRecord } from '../src/features/prompts/life-record';

export function createLifeRecord(fields: Partial<LifeRecord> = {}): LifeRecord {
  return {
    id: 'ada',
    displayName: 'Ada',
    gender: null,
    birthYear: 1940,
    deathYear: null,
    isDeceased: false,
    stories: [],
    mentions: [],
    residences: [],
    ...fields,
  };
}

export function createMention(storyId = 'story'): LifeRecord['mentions'][number] {
  return { storyId, tellerName: 'Rosa' };
}
