import type { AttachmentDetails, PersonFields, RelativeRole } from '@oftentold/contracts';

export const DEMO_FAMILY_NAME = 'The Costas';
export const DEMO_OWNER_EMAIL = 'clara@example.com';
export const DEMO_READER_EMAIL = 'tomas@example.com';

export type DemoPersonKey = 'ada' | 'ben' | 'rosa' | 'tomas' | 'miguel' | 'clara' | 'leo';

interface DemoPerson extends Partial<PersonFields> {
  displayName: string;
  /** Each relative comes earlier in `DEMO_PERSONS`. */
  relatives: Partial<Record<DemoPersonKey, RelativeRole>>;
}

export const DEMO_PERSONS: Record<DemoPersonKey, DemoPerson> = {
  ada: { displayName: 'Ada Costa', birthYear: 1940, gender: 'female', relatives: {} },
  ben: {
    displayName: 'Ben Costa',
    aliases: ['Benjamin'],
    birthYear: 1936,
    deathYear: 2019,
    isDeceased: true,
    gender: 'male',
    relatives: { ada: 'spouse' },
  },
  rosa: {
    displayName: 'Rosa',
    birthYear: 1964,
    gender: 'female',
    relatives: { ada: 'parent', ben: 'parent' },
  },
  tomas: { displayName: 'Tomás', birthYear: 1961, gender: 'male', relatives: { rosa: 'spouse' } },
  miguel: {
    displayName: 'Miguel',
    birthYear: 1968,
    gender: 'male',
    relatives: { ada: 'parent', ben: 'parent' },
  },
  clara: {
    displayName: 'Clara',
    birthYear: 1990,
    gender: 'female',
    relatives: { rosa: 'parent', tomas: 'parent' },
  },
  leo: {
    displayName: 'Leo',
    birthYear: 1994,
    gender: 'male',
    relatives: { rosa: 'parent', tomas: 'parent' },
  },
};

export interface DemoStory {
  teller: DemoPersonKey;
  title: string;
  sentences: string[];
  /** `picture` names a file in pictures/. */
  attachments?: (AttachmentDetails & { picture: string })[];
}

/** Each key names a file in audio/. Run generate-audio.ts after changing a sentence. */
export const DEMO_STORIES = {
  river: {
    teller: 'ada',
    title: 'Washing day on the river',
    sentences: [
      'I grew up in Porto, in two rooms above a cooper.',
      'When I was eight, my job was to sit on the sheets so the wind would not take them.',
      'One Monday I fell asleep, and we chased a pillowcase all the way to the bridge.',
    ],
  },
  trunk: {
    teller: 'ada',
    title: 'One trunk and a sewing machine',
    sentences: [
      'We came down to Lisbon in 1962, the summer I turned twenty-two.',
      'Ben carried the trunk all the way up the hill, and I would not let go of the sewing machine.',
      'The room had no stove, but you could see the water if you stood on the bed.',
    ],
    attachments: [
      { picture: 'letter.svg', kind: 'letter', caption: 'Ada’s first letter home' },
      { picture: 'hillside.svg', kind: 'photo', caption: 'The street we climbed' },
    ],
  },
  bakery: {
    teller: 'ada',
    title: 'The bakery on the corner',
    sentences: [
      'In 1967 we took over a bakery in Lisbon.',
      'Ben lit the oven at three every morning, and Rosa slept in a bread basket under the counter.',
      'For years, everything we owned smelled of flour.',
    ],
  },
  carnations: {
    teller: 'ada',
    title: 'The day we gave the bread away',
    sentences: [
      'It was April 1974, and the radio told all of Lisbon to stay at home.',
      'Nobody did.',
      'Ben opened the shutters and handed every loaf we had to the soldiers.',
    ],
  },
  flight: {
    teller: 'ada',
    title: 'My first aeroplane',
    sentences: [
      'I did not fly until 1995, when we went to visit Miguel in Toronto.',
      'I wore my best coat and carried a whole cheese in my handbag.',
      'Ben held my hand for seven hours, and said it was for my sake.',
    ],
  },
  soup: {
    teller: 'ada',
    title: 'The secret of the soup',
    sentences: [
      'Everyone asks me about the green soup.',
      'You cut the cabbage as thin as grass, and you put it in last.',
      'That is all, but I let them think there is more.',
    ],
  },
  shoulders: {
    teller: 'rosa',
    title: 'Flowers in the rifles',
    sentences: [
      'What I remember of 1974 in Lisbon is sitting on the bakery counter.',
      'My father was passing bread out of the window, and my mother was crying and laughing at once.',
      'A soldier gave me a red carnation, and I kept it in my school book.',
    ],
  },
  wedding: {
    teller: 'rosa',
    title: 'A wedding in the fog',
    sentences: [
      'Tomás and I were married in Sintra in 1988.',
      'The fog was so thick that the photographer asked us to keep talking, so he could find us.',
    ],
  },
  lateGroom: {
    teller: 'tomas',
    title: 'Late for my own wedding',
    sentences: [
      'Rosa will tell you about the fog in Sintra in 1988, but not about the car.',
      'It died halfway up the mountain, and Miguel pushed it in his good shoes.',
      'I ran the last mile with the rings in my fist.',
    ],
  },
  nets: {
    teller: 'tomas',
    title: 'Mending the nets',
    sentences: [
      'In 1971 we lived in Aveiro, beside the salt pans.',
      'After school I mended nets for the fishermen, and they paid me in sardines.',
    ],
  },
  night: {
    teller: 'rosa',
    title: 'The night Clara arrived',
    sentences: [
      'Clara was born in Coimbra in 1990, three weeks early.',
      'Tomás drove to the hospital so carefully that a bicycle overtook us.',
    ],
  },
  parcel: {
    teller: 'clara',
    title: 'A parcel from home',
    sentences: [
      'I moved to Edinburgh in 2012, and I had never been so cold.',
      'My grandmother posted me a quilt she had made on the old sewing machine.',
      'Ben had hidden a loaf of bread inside it.',
    ],
  },
} satisfies Record<string, DemoStory>;

export type DemoStoryKey = keyof typeof DEMO_STORIES;
