import { describe, expect, it } from 'vitest';
import { parseGedcomTree } from './gedcom-tree';
import { parseGedcomYear } from './gedcom-years';

function createText(recordLines: string[], charset = 'UTF-8') {
  return ['0 HEAD', `1 CHAR ${charset}`, ...recordLines, '0 TRLR', ''].join('\n');
}

const parseBytes = (content: Buffer) => parseGedcomTree(content, 2027);
const parsePerson = (...lines: string[]) =>
  parseBytes(Buffer.from(createText(['0 @I1@ INDI', ...lines]))).persons[0];
const createNameText = (name: string, charset?: string) =>
  createText(['0 @I1@ INDI', `1 NAME ${name}`], charset);

describe('parseGedcomYear', () => {
  it.each([
    ['12 MAY 1940', 1940],
    ['ABT 1940', 1940],
    ['Abt. 1940', 1940],
    ['12/05/1940', 1940],
    ['1749/50', 1749],
    ['BET 1938 AND 1942', 1940],
    ['BET 1900 AND 1950', null],
    ['BEF 1940', null],
    ['100 BCE', null],
    ['@#DHEBREW@ 1 TSH 5700', null],
    ['12 MAY', null],
  ])('reads %s as %s', (date, expectedYear) => {
    expect(parseGedcomYear(date)).toBe(expectedYear);
  });
});

describe('persons', () => {
  it('reads the name, nicknames, sex and years', () => {
    const lines = [
      '1 NAME Ada /Costa/',
      '2 NICK Nan, Avó',
      '1 NAME Ada /Reis/',
      '1 SEX F',
      '1 BIRT',
      '2 DATE ABT 1940',
      '1 DEAT',
      '2 DATE 2020',
    ];

    expect(parsePerson(...lines)).toMatchObject({
      displayName: 'Ada Costa',
      aliases: ['Ada Reis', 'Nan', 'Avó'],
      gender: 'female',
      birthYear: 1940,
      deathYear: 2020,
      isDeceased: true,
    });
  });

  it('composes an empty NAME from its parts', () => {
    expect(parsePerson('1 NAME //', '2 GIVN Ada', '2 SURN Costa')?.displayName).toBe('Ada Costa');
  });

  it('keeps a person without a name', () => {
    expect(parsePerson('1 SEX M')?.displayName).toBe('Unknown');
  });

  it('drops a death year before the birth year', () => {
    expect(parsePerson('1 BIRT', '2 DATE 1940', '1 DEAT', '2 DATE 1904')).toMatchObject({
      deathYear: null,
      isDeceased: true,
    });
  });

  it('treats a person born over 120 years ago as deceased', () => {
    expect(parsePerson('1 BIRT', '2 DATE 1850')?.isDeceased).toBe(true);
  });
});

describe('files as they are saved', () => {
  const NAME = 'Søren Łoś 𠮷田 100%';

  it.each([
    ['UTF-8', Buffer.from(createNameText(NAME))],
    ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${createNameText(NAME)}`)],
    ['UTF-8 with a stale CHAR line', Buffer.from(createNameText(NAME, 'ANSEL'))],
    ['UTF-16LE', Buffer.from(`\ufeff${createNameText(NAME, 'UNICODE')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${createNameText(NAME, 'UNICODE')}`, 'utf16le').swap16()],
    ['CR line endings', Buffer.from(createNameText(NAME).replaceAll('\n', '\r'))],
    ['indented and empty lines', Buffer.from(createNameText(NAME).replaceAll('\n', '\r\n\r\n\t '))],
    [
      'a note continued without CONT',
      Buffer.from(createNameText(`${NAME}\n1 NOTE He sailed\nto Bergen.`)),
    ],
  ])('reads a name from %s', (_description, content) => {
    expect(parseBytes(content).persons[0]?.displayName).toBe(NAME);
  });

  it.each([
    ['ANSI', 'S\xf8ren \xc5berg'],
    ['ANSEL', 'S\xb2ren \xeaAberg'],
    ['MACINTOSH', 'S\xbfren \x81berg'],
  ])('reads Danish letters from %s', (charset, nameBytes) => {
    expect(
      parseBytes(Buffer.from(createNameText(nameBytes, charset), 'latin1')).persons[0]?.displayName,
    ).toBe('Søren Åberg');
  });
});

describe('refusals', () => {
  const tooManyPersons = Array.from({ length: 10_001 }, (_value, index) => `0 @I${index}@ INDI`);

  it.each([
    ['gedcom_wrong_file_type', Buffer.alloc(0)],
    ['gedcom_wrong_file_type', Buffer.from('PK\x03\x04\xff', 'latin1')],
    ['gedcom_truncated', Buffer.from(createNameText('Ada').replace('0 TRLR', ''))],
    ['gedcom_without_persons', Buffer.from(createText([]))],
    ['gedcom_malformed', Buffer.from(createText(['0 @I1@ INDI', '3 NAME Ada']))],
    ['gedcom_malformed', Buffer.from(createText(['0 @I1@ INDI', '0 @I1@ INDI']))],
    ['gedcom_encoding_invalid', Buffer.from(createNameText('S\xf8ren'), 'latin1')],
    ['gedcom_too_many_persons', Buffer.from(createText(tooManyPersons))],
  ])('names the cause %s', (expectedCode, content) => {
    expect(() => parseBytes(content)).toThrow(expect.objectContaining({ code: expectedCode }));
  });
});
