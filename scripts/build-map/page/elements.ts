/** Text is always assigned through `textContent`, so a name is never parsed as markup. */
export function createTextElement(className: string, text = ''): HTMLElement {
  const element = document.createElement('span');
  element.className = className;
  element.textContent = text;
  return element;
}

const measuringContext = document.createElement('canvas').getContext('2d');

export function measureText(text: string, font: string): number {
  if (!measuringContext) throw new Error('The 2d canvas context is unavailable');
  measuringContext.font = font;
  return measuringContext.measureText(text).width;
}
