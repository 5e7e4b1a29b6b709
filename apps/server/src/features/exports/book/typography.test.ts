import { expect, it } from 'vitest';
import { applyTypography, isRightToLeft } from './typography';

it('curls apostrophes and quotation marks', () => {
  expect(applyTypography('He said "I\'m late" twice.')).toBe('He said “I’m late” twice.');
});

it('keeps a quotation mark that has no partner', () => {
  expect(applyTypography('A 12" record')).toBe('A 12" record');
});

it('lets an overlong word wrap', () => {
  expect(applyTypography('a'.repeat(40)).split('\u200B')).toHaveLength(40);
});

it.each([
  ['1962: ذهبنا', true],
  ['שלום Ada', true],
  ['Ada met فاطمة', false],
])('takes the direction of %s from its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
