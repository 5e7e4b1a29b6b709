// The child process of typeset-book.ts. It is plain JavaScript so that Node runs the same file from
// the source tree and from the built server. Usage: node compile-book.mjs REQUEST_JSON_PATH
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

const MAX_PRINTED_PDF_PAGES = 12;

const { document, workspaceDirectory, outputPath, fontPaths } = JSON.parse(
  readFileSync(process.argv[2], 'utf8'),
);
const compiler = NodeCompiler.create({
  workspace: workspaceDirectory,
  fontArgs: [{ fontBlobs: fontPaths.map((fontPath) => readFileSync(fontPath)) }],
});

function compilePdf(templateName, inputs) {
  const mainFilePath = path.join(workspaceDirectory, templateName);
  const output = compiler.compile({ mainFilePath, inputs });
  if (!output.result) {
    const diagnostics = compiler.fetchDiagnostics(output.takeDiagnostics());
    throw new Error(`${templateName} failed to compile: ${JSON.stringify(diagnostics)}`);
  }
  return compiler.pdf(output.result, { pdfTags: false });
}

function canEmbedPage(fileName, pageNumber) {
  try {
    compilePdf('pdf-page.typ', { fileName, pageNumber: String(pageNumber) });
    return true;
  } catch {
    // The page does not exist, or the PDF is damaged or encrypted. The book then prints a note.
    return false;
  }
}

/** A template can neither count the pages of a PDF nor recover from an unreadable one. */
function inspectPdf(fileName) {
  let pageCount = 0;
  while (pageCount < MAX_PRINTED_PDF_PAGES && canEmbedPage(fileName, pageCount + 1)) pageCount += 1;
  return { pageCount, isComplete: pageCount > 0 && !canEmbedPage(fileName, pageCount + 1) };
}

const pdfEntries = document.chapters
  .flatMap((chapter) => chapter.stories)
  .flatMap((story) => story.attachments)
  .filter((attachment) => attachment.isPdf)
  .map(({ fileName }) => [fileName, inspectPdf(fileName)]);

const inputs = {
  book: JSON.stringify(document),
  pdfs: JSON.stringify(Object.fromEntries(pdfEntries)),
};
writeFileSync(outputPath, compilePdf('book.typ', inputs));
