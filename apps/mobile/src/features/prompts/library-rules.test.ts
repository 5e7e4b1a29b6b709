import { LIBRARY_PROMPTS } from '@oftentold/contracts';
import {
  EMPTY_PROGRESS,
  findDailyPrompt,
  listLibrarySuggestions,
  listStageEntries,
} from './library-rules';

const [firstPrompt, secondPrompt] = LIBRARY_PROMPTS;
const answeredByAda = {
  ...EMPTY_PROGRESS,
  answers: [{ promptId: firstPrompt.id, tellerPersonId: 'ada' }],
};

describe('listLibrarySuggestions', () => {
  it('alternates between life stages', () => {
    const lifeStages = listLibrarySuggestions(EMPTY_PROGRESS, null).map(
      (prompt) => prompt.lifeStage,
    );

    expect(lifeStages.slice(0, 3)).toEqual(['childhood', 'school', 'leaving_home']);
  });

  it('omits a prompt for the teller who answered it', () => {
    expect(listLibrarySuggestions(answeredByAda, 'ada')[0]).toBe(secondPrompt);
  });

  it('keeps that prompt for another teller', () => {
    expect(listLibrarySuggestions(answeredByAda, 'ben')[0]).toBe(firstPrompt);
  });

  it('falls back to the whole library when everything is dismissed', () => {
    const progress = { ...EMPTY_PROGRESS, dismissedPromptIds: LIBRARY_PROMPTS.map(({ id }) => id) };

    expect(listLibrarySuggestions(progress, null)).toHaveLength(LIBRARY_PROMPTS.length);
  });
});

describe('listStageEntries', () => {
  it('lists an answered prompt last', () => {
    expect(listStageEntries('childhood', answeredByAda).at(-1)).toMatchObject({
      id: firstPrompt.id,
      tellerPersonIds: ['ada'],
    });
  });
});

describe('findDailyPrompt', () => {
  it('offers every prompt before it repeats one', () => {
    const prompts = LIBRARY_PROMPTS.map((_prompt, dayNumber) =>
      findDailyPrompt(dayNumber, EMPTY_PROGRESS, null),
    );

    expect(new Set(prompts).size).toBe(LIBRARY_PROMPTS.length);
  });

  it('skips a dismissed prompt', () => {
    expect(
      findDailyPrompt(0, { ...EMPTY_PROGRESS, dismissedPromptIds: [firstPrompt.id] }, null),
    ).toBe(secondPrompt);
  });
});
