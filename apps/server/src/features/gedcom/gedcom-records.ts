import { isUtf8 } from 'node:buffer';
import { ApiError, MAX_GEDCOM_BYTES, MAX_GEDCOM_PERSON_COUNT } from '@oftentold/contracts';
import { ErrorGedcomBase, parseGedcom, type TreeNode } from 'read-gedcom';

const UTF16_ENCODINGS_BY_BOM: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };
/** The 8-bit values of the header's CHAR line that read-gedcom decodes correctly. */
const LEGACY_ENCODING_LINE =
  /^1 CHAR(ACTER)? (ANSEL|ANSI|ASCII|(IBM )?WINDOWS|MACINTOSH|IBMPC|MSDOS) *$/m;
/** Excludes U+0080 to U+009F, which are letters in the 8-bit encodings. */
const CONTROL_CHARACTERS = /[^ -\uffff]/g;
const GEDCOM_LINE = /^\d (@[^@ ]+@ )?[A-Z_][A-Z0-9_]{2,}( |$)/;

export type GedcomRecord = Pick<TreeNode, 'tag' | 'pointer' | 'value'> & {
  children: GedcomRecord[];
};

/** Drops indentation, empty lines, and the note text that some programs write without a CONT tag. */
function normalizeLines(text: string): string {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.replace(CONTROL_CHARACTERS, ' ').replace(/^ +/, ''));
  return lines.filter((line) => GEDCOM_LINE.test(line)).join('\n');
}

function requireImportableText(text: string): void {
  if (!text.startsWith('0 HEAD'))
    throw new ApiError(
      'gedcom_wrong_file_type',
      'The file does not start with the GEDCOM line "0 HEAD"',
    );
  if (!/\n0 TRLR *$/.test(text))
    throw new ApiError('gedcom_truncated', 'The file is incomplete: it does not end with "0 TRLR"');

  const personCount = text.match(/^0 @[^@]+@ INDI/gm)?.length ?? 0;
  if (personCount === 0)
    throw new ApiError('gedcom_without_persons', 'The file has no INDI record');
  if (personCount > MAX_GEDCOM_PERSON_COUNT) {
    const message = `personCount ${personCount} exceeds MAX_GEDCOM_PERSON_COUNT ${MAX_GEDCOM_PERSON_COUNT}`;
    throw new ApiError('gedcom_too_many_persons', message, { personCount });
  }
}

/** Each character of `byteText` is one byte of the file. */
function parseByteText(byteText: string): GedcomRecord[] {
  try {
    return parseGedcom(new Uint8Array(Buffer.from(byteText, 'latin1')).buffer, { noIndex: true })
      .children;
  } catch (error) {
    if (!(error instanceof ErrorGedcomBase)) throw error;
    throw new ApiError('gedcom_malformed', `The file is not valid GEDCOM: ${error.message}`);
  }
}

function decodeEscapedRecord({ tag, pointer, value, children }: GedcomRecord): GedcomRecord {
  return {
    tag,
    pointer,
    value: value && decodeURIComponent(value),
    children: children.map(decodeEscapedRecord),
  };
}

/** read-gedcom corrupts UTF-16 above U+00FF and UTF-8 above U+FFFF, so it is given escaped ASCII. */
function parseUnicodeText(text: string): GedcomRecord[] {
  const normalizedText = normalizeLines(text);
  requireImportableText(normalizedText);
  return parseByteText(normalizedText.replace(/[^\n -$&-~]+/g, encodeURIComponent)).map(
    decodeEscapedRecord,
  );
}

function parseLegacyText(byteText: string): GedcomRecord[] {
  const normalizedText = normalizeLines(byteText);
  requireImportableText(normalizedText);
  if (!LEGACY_ENCODING_LINE.test(normalizedText)) {
    throw new ApiError(
      'gedcom_encoding_invalid',
      'The file is not valid UTF-8, and its CHAR line names no supported 8-bit encoding',
    );
  }
  return parseByteText(normalizedText);
}

/** Returns the top-level records. A text editor that saves as Unicode leaves the CHAR line stale. */
export function readGedcomRecords(content: Buffer): GedcomRecord[] {
  if (content.length > MAX_GEDCOM_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `sizeBytes ${content.length} exceeds MAX_GEDCOM_BYTES ${MAX_GEDCOM_BYTES}`,
    );
  }
  const unicodeEncoding =
    UTF16_ENCODINGS_BY_BOM[content.toString('hex', 0, 2)] ?? (isUtf8(content) && 'utf-8');
  if (unicodeEncoding) return parseUnicodeText(new TextDecoder(unicodeEncoding).decode(content));
  return parseLegacyText(content.toString('latin1').replace(/^\xef\xbb\xbf/, ''));
}

export function listChildren(record: GedcomRecord | undefined, tag: string): GedcomRecord[] {
  return record?.children.filter((child) => child.tag === tag) ?? [];
}

/** Returns the trimmed value of the first child with `tag`, or an empty string. */
export function getChildValue(record: GedcomRecord | undefined, tag: string): string {
  return listChildren(record, tag)[0]?.value?.trim() ?? '';
}
