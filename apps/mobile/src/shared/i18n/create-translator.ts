import { I18n } from 'i18n-js';

interface PluralForms {
  zero?: string;
  one: string;
  other: string;
}

interface Catalogue {
  [key: string]: string | PluralForms | Catalogue;
}

/** The dot-separated paths of all messages in a catalogue. */
type MessageKey<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${MessageKey<Messages[Key]>}`;
}[keyof Messages & string];

type MessageValues = Record<string, string | number>;

type Translator<Messages> = (key: MessageKey<Messages>, values?: MessageValues) => string;

/** Substitutes in one pass, so a `%{name}` inside a user's text is never expanded. */
function interpolateValues(_i18n: I18n, message: string, values: Record<string, unknown>): string {
  return message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
    const value = values[name] ?? placeholder;
    return name === 'count' ? value.toLocaleString() : String(value);
  });
}

/** Creates the translate function of one feature. `values.count` selects the plural form. */
export function createTranslator<Messages extends Catalogue>(
  messages: Messages,
): Translator<Messages> {
  const i18n = new I18n({ en: messages });
  i18n.interpolate = interpolateValues;
  return (key, values) => i18n.t(key, values);
}
