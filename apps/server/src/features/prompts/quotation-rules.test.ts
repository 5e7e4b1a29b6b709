import { formatPromptText } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { createLifeRecord } from '../../../test/life-record-fixtures';
import { createMentionQuestion, createVersionQuestion } from './gap-questions';
import { parsePromptText } from './quotation-rules';

it.each([
  createVersionQuestion('Ada'),
  createMentionQuestion(createLifeRecord({}), 'Ada', 2027),
  ...(['female', 'male', null] as const).map((gender) =>
    createMentionQuestion(createLifeRecord({ isDeceased: true, gender }), 'Ada', 2027),
  ),
])('separates the quotation from "%s"', (text) => {
  const prompt = { text, quote: 'Ben said “never again”.' };

  expect(parsePromptText(formatPromptText(prompt))).toEqual(prompt);
});

it('finds no quotation in a question that a member typed', () => {
  const text = 'Why did Ben say this? “Never again”';

  expect(parsePromptText(text)).toEqual({ text, quote: null });
});
