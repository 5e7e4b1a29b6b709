import { expect, it } from 'vitest';
import { createDirectoryAllocator } from './directory-names';

it.each([
  ['Tomás O’Neill (Tó)', 'Tomás O’Neill (Tó)'],
  ['李明', '李明'],
  ['../../etc', 'etc'],
  ['a<b>:"c/d\\e|f?g*\u0007\nh', 'a b c d e f g h'],
  ['Calculator.app', 'Calculator app'],
  ['The end. ', 'The end'],
  ['aux', 'aux_'],
  ['COM¹', 'COM¹_'],
  ['🎉?', 'Untitled'],
  ['𠮷'.repeat(100), '𠮷'.repeat(48)],
])('names the directory for %j %j', (text, expectedName) => {
  expect(createDirectoryAllocator()('books', text)).toBe(`books/${expectedName}`);
});

it('numbers names that differ only in case or normalization', () => {
  const allocateDirectory = createDirectoryAllocator();

  const paths = ['José', 'JOSÉ', 'Jose\u0301', 'José (2)'].map((text) =>
    allocateDirectory('books', text),
  );

  expect(paths).toEqual(['books/José', 'books/JOSÉ (2)', 'books/José (3)', 'books/José (2) (2)']);
});
