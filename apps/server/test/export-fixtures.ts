import { type FamilyExport, type RouteInput, type Routes, routes } from '@oftentold/contracts';
import type { TestFamily } from './account-fixtures';
import type { TestServer } from './test-server';

type BookOptionsInput = RouteInput<Routes['createBookExport']>['body'];

export async function listOwnExports({ familyId, owner }: TestFamily): Promise<FamilyExport[]> {
  return (await owner.callRoute(routes.listExports, { params: { familyId } })).exports;
}

/** Requests the book as `owner`, runs the worker and downloads the PDF. */
export async function printBook(
  server: TestServer,
  family: TestFamily,
  personId: string,
  options: Partial<BookOptionsInput> = {},
): Promise<Buffer> {
  const { id } = await family.owner.callRoute(routes.createBookExport, {
    params: { familyId: family.familyId, personId },
    body: { pageSize: 'a5', ...options },
  });
  await server.runJobs();
  const bookExport = (await listOwnExports(family)).find((entry) => entry.id === id);
  if (!bookExport?.file) throw new Error(`exportId ${id} has status ${bookExport?.status}`);
  const response = await fetch(server.baseUrl + bookExport.file.url);
  return Buffer.from(await response.arrayBuffer());
}

/** Typst compresses page contents but not dictionaries, so these read the dictionaries as text. */
function listMatches(pdf: Buffer, pattern: RegExp): string[] {
  return [...pdf.toString('latin1').matchAll(pattern)].map((match) => match[1] ?? '');
}

export function countPdfPages(pdf: Buffer): number {
  return listMatches(pdf, /\/Type \/(Page)\b/g).length;
}

export function countPdfImages(pdf: Buffer): number {
  return listMatches(pdf, /\/Subtype \/(Image)\b/g).length;
}

/** Returns each distinct page size as whole points, such as `432x648`. */
export function listPdfPageSizes(pdf: Buffer): string[] {
  const sizes = listMatches(pdf, /\/MediaBox \[0 0 ([\d. ]+)\]/g).map((size) =>
    size
      .split(' ')
      .map((points) => Math.round(Number(points)))
      .join('x'),
  );
  return [...new Set(sizes)];
}

export function listPdfFontNames(pdf: Buffer): string[] {
  return [...new Set(listMatches(pdf, /\/BaseFont \/\w+\+(\w+)/g))];
}

export function listPdfUrls(pdf: Buffer): string[] {
  return [...new Set(listMatches(pdf, /\/URI \((.+?)\)/g))];
}

/** Returns the ASCII titles of the bookmarks and of the document. */
export function listPdfTitles(pdf: Buffer): string[] {
  return listMatches(pdf, /\/Title \((.*)\)\n/g).map((title) => title.replace(/\\(.)/g, '$1'));
}
