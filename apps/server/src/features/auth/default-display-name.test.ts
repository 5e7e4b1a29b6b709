import { expect, it } from 'vitest';
import { createDefaultDisplayName } from './default-display-name';

it.each([
  ['clara@example.com', 'Clara'],
  ['clara.costa+app@example.com', 'Clara Costa'],
  ['rosa_1964@example.com', 'Rosa'],
  ['1964@example.com', '1964@example.com'],
])('derives the display name of %s as %s', (email, expectedName) => {
  expect(createDefaultDisplayName(email)).toBe(expectedName);
});
