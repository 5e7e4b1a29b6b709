interface BookCoverColors {
  fill: string;
  frame: string;
  text: string;
  spine: string;
}

type NonEmptyArray<Item> = readonly [Item, ...Item[]];

export const avatarTextColor = '#FFFFFF';

export const avatarColors: NonEmptyArray<string> = [
  '#5B7669',
  '#836C5F',
  '#627186',
  '#836973',
  '#5B7576',
  '#847250',
];

export const bookCoverColors: NonEmptyArray<BookCoverColors> = [
  { fill: '#EEE7DA', frame: '#C9BEA8', text: '#4A3E2D', spine: '#7A684D' },
  { fill: '#E3E8EE', frame: '#B6C3D1', text: '#2D3C4D', spine: '#50647B' },
  { fill: '#EFE3DF', frame: '#CEB8B0', text: '#4F352E', spine: '#7F594E' },
  { fill: '#E6ECE6', frame: '#B7C7B8', text: '#2B4031', spine: '#526B59' },
];

function selectById<Item>(items: NonEmptyArray<Item>, id: string): Item {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return items[checksum % items.length] ?? items[0];
}

export function getAvatarColor(id: string): string {
  return selectById(avatarColors, id);
}

export function getBookCoverColors(id: string): BookCoverColors {
  return selectById(bookCoverColors, id);
}
