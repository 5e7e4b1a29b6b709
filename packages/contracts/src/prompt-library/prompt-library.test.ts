import { describe, expect, it } from 'vitest';
import { idSchema } from '../common';
import { LIBRARY_PROMPTS, LIFE_STAGES } from './prompt-library';

describe('LIBRARY_PROMPTS', () => {
  it('holds at least 200 distinct questions', () => {
    expect(new Set(LIBRARY_PROMPTS.map((prompt) => prompt.text)).size).toBeGreaterThanOrEqual(200);
  });

  it('has a distinct valid id for each question', () => {
    const ids = LIBRARY_PROMPTS.map((prompt) => idSchema.parse(prompt.id));

    expect(new Set(ids).size).toBe(LIBRARY_PROMPTS.length);
  });

  it.each(LIFE_STAGES)('holds at least 20 questions for %s', (lifeStage) => {
    expect(
      LIBRARY_PROMPTS.filter((prompt) => prompt.lifeStage === lifeStage).length,
    ).toBeGreaterThanOrEqual(20);
  });

  it('asks one short question at a time', () => {
    expect(LIBRARY_PROMPTS.filter((prompt) => !/^[^?.]{1,80}\?$/.test(prompt.text))).toEqual([]);
  });

  it('assumes no marriage or faith', () => {
    const pattern = /\b(husband|wife|wedding|marri\w+|church|god|christmas|pray\w*)\b/i;

    expect(LIBRARY_PROMPTS.filter((prompt) => pattern.test(prompt.text))).toEqual([]);
  });
});
