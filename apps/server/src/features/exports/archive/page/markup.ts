import { escapeHtml } from '../../../../infrastructure/escape-html';

/** Text that is HTML already. Create it with `renderHtml`, or from a constant. */
export class Markup {
  constructor(readonly text: string) {}
}

type HtmlValue = Markup | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every value except `Markup`, and omits null and false. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  // Indentation is dropped, since it would repeat for every sentence of every story.
  const parts = literals.map(
    (literal, index) => literal.replace(/\n\s+/g, '\n') + renderValue(values[index]),
  );
  return new Markup(parts.join(''));
}

export function convertPathToUrl(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
