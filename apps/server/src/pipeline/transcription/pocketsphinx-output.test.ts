import { expect, it } from 'vitest';
import { parsePocketSphinxOutput } from './pocketsphinx-output';

const OUTPUT = `0 S 0 T -3 A -2 L -1 0 -130048 0 <s> 13 -154624 -274 we 33 -1088512 -422 met 76 -124928 -104 john(10) 120 -322560 -93 </s> 140
1 S 0 T -3 A -2 L -1 0 -197632 0 <s> 16 -404480 -160 and(2) 30 -764928 -343 [NOISE] 66 -150528 -55 john 90 -963584 -131 </s> 99
`;
const speechRanges = [
  { startMs: 1_000, endMs: 2_400 },
  { startMs: 10_000, endMs: 11_000 },
];

it('returns timed sentences with the spelling of each name variant and without fillers', () => {
  const variants = [{ headword: 'john(10)', phones: [], spelling: 'Siobhan' }];

  expect(parsePocketSphinxOutput(OUTPUT, { speechRanges, variants })).toEqual([
    { text: 'we met Siobhan', startMs: 1_130, endMs: 2_200 },
    { text: 'and john', startMs: 10_160, endMs: 10_900 },
  ]);
});

it('returns nothing for empty output', () => {
  expect(parsePocketSphinxOutput('', { speechRanges, variants: [] })).toEqual([]);
});
