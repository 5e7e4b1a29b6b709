import { expect, it } from 'vitest';
import { getInitial } from './monogram';

it.each([
  ['élise', 'É'],
  ['“Nana”', 'N'],
  ['𠮷田', '𠮷'],
  ['किरण', 'कि'],
  ['', ''],
])('returns the initial of "%s" as "%s"', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
