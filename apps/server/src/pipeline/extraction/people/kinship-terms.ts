import type { Gender } from '@oftentold/contracts';
import type { KinshipStep } from './family-graph';

export interface KinshipTerm {
  /** Alternative routes through the tree. */
  paths: KinshipStep[][];
  /** Routes that lead to relatives whom the term leaves out, as a stepmother is not a mother. */
  excludedPath?: KinshipStep[];
  gender: Gender | null;
  /** The word also serves as a name without "my": "Mum said". */
  isFormOfAddress: boolean;
  /** The word means everyone on the route: "my parents". */
  isCollective: boolean;
}

interface TermGroup extends Pick<KinshipTerm, 'paths' | 'excludedPath'> {
  /** Comma-separated. A trailing `!` marks a form of address and `*` a collective term. */
  female?: string;
  male?: string;
  neutral?: string;
}

const TERM_GROUPS: TermGroup[] = [
  {
    paths: [['parent']],
    female:
      'mother!, mum!, mom!, mummy!, mommy!, mama!, mamma!, momma!, ma!, maw!, mam!, mammy!, amma!, ammi!, mutti!, maman!, mudder',
    male: 'father!, dad!, daddy!, papa!, poppa!, pappy!, pa!, paw, da, abba, baba',
    neutral: 'parents*, folks*',
  },
  {
    paths: [['spouse'], ['former_spouse']],
    female: 'wife, missus, bride, old lady, old woman, fiancee, wife to be',
    male: 'husband, hubby!, husban, fiance, husband to be',
    neutral: 'spouse',
  },
  { paths: [['former_spouse']], female: 'ex wife', male: 'ex husband', neutral: 'ex' },
  {
    paths: [['sibling']],
    female: 'sister, sis, half sister',
    male: 'brother, half brother',
    neutral: 'twin, sibling',
  },
  {
    paths: [['child']],
    female: 'daughter, little girl, baby girl',
    male: 'son, boy, little boy, baby boy',
    neutral: 'child, baby, firstborn',
  },
  {
    paths: [['parent', 'parent']],
    female:
      'grandmother!, grandma!, granny!, grannie!, gran!, grandmama!, grandmom!, gramma!, grammy!, nan!, nana!, nanna!, nanny, nonna!, oma!, abuela!, bubbe!, babcia!, yiayia!, mamaw!, meemaw!',
    male: 'grandfather!, grandpa!, grandad!, granddad!, granddaddy!, grandpapa!, grandpop!, grampa!, gramps!, nonno!, opa!, abuelo!, zayde!, papaw!',
    neutral: 'grandparents*',
  },
  { paths: [['parent'], ['parent', 'parent']], male: 'pop, pops' },
  {
    paths: [['parent', 'parent', 'parent']],
    female: 'great grandmother!, great grandma!',
    male: 'great grandfather!, great grandpa!, great grandad!',
    neutral: 'great grandparents*',
  },
  {
    paths: [['child', 'child']],
    female: 'granddaughter, grand daughter',
    male: 'grandson',
    neutral: 'grandchild',
  },
  {
    paths: [['child', 'child', 'child']],
    female: 'great granddaughter',
    male: 'great grandson',
  },
  {
    paths: [
      ['parent', 'sibling'],
      ['parent', 'sibling', 'spouse'],
    ],
    female: 'aunt, auntie!, aunty!',
    male: 'uncle!',
  },
  { paths: [['parent', 'parent', 'sibling']], female: 'great aunt', male: 'great uncle' },
  { paths: [['parent', 'sibling', 'child']], neutral: 'cousin' },
  {
    paths: [
      ['sibling', 'child'],
      ['spouse', 'sibling', 'child'],
    ],
    female: 'niece',
    male: 'nephew',
  },
  {
    paths: [['spouse', 'parent']],
    female: 'mother in law',
    male: 'father in law',
    neutral: 'in laws*, parents in law*',
  },
  {
    paths: [
      ['spouse', 'sibling'],
      ['sibling', 'spouse'],
    ],
    female: 'sister in law',
    male: 'brother in law',
  },
  { paths: [['child', 'spouse']], female: 'daughter in law', male: 'son in law' },
  {
    paths: [['parent', 'spouse']],
    excludedPath: ['parent'],
    female: 'stepmother, step mother, stepmom, stepmum',
    male: 'stepfather, step father, stepdad',
  },
  {
    paths: [['parent', 'spouse', 'child']],
    excludedPath: ['sibling'],
    female: 'stepsister, step sister',
    male: 'stepbrother, step brother',
  },
  {
    paths: [['spouse', 'child']],
    excludedPath: ['child'],
    female: 'stepdaughter, step daughter',
    male: 'stepson, step son',
  },
];

function listTerms({ female, male, neutral, ...route }: TermGroup): [string, KinshipTerm][] {
  const wordsByGender = [
    [female, 'female'],
    [male, 'male'],
    [neutral, null],
  ] as const;
  return wordsByGender.flatMap(([words, gender]) =>
    (words?.split(', ') ?? []).map((word): [string, KinshipTerm] => [
      word.replace(/[!*]$/, ''),
      { ...route, gender, isFormOfAddress: word.endsWith('!'), isCollective: word.endsWith('*') },
    ]),
  );
}

export const KINSHIP_TERMS: ReadonlyMap<string, KinshipTerm> = new Map(
  TERM_GROUPS.flatMap(listTerms),
);

/** A pattern group for any term, longest first so that "mother in law" matches before "mother". */
export const KINSHIP_WORD = `(?:${[...KINSHIP_TERMS.keys()]
  .toSorted((first, second) => second.length - first.length)
  .join('|')})`;
