import { type ReactElement, useState } from 'react';
import { ListGroup, ListRow, Sheet } from '../../../shared/components';
import { formText } from './person-form-text';

/** By ISO 639-1 code. Each language is named in itself, so the names need no translation. */
const LANGUAGE_NAMES: Record<string, string> = {
  en: 'English',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  id: 'Indonesia',
  it: 'Italiano',
  sw: 'Kiswahili',
  hu: 'Magyar',
  nl: 'Nederlands',
  no: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  fi: 'Suomi',
  sv: 'Svenska',
  tl: 'Tagalog',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ar: 'العربية',
  fa: 'فارسی',
  ur: 'اردو',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  ta: 'தமிழ்',
  th: 'ไทย',
  ko: '한국어',
  ja: '日本語',
  zh: '中文',
};

function getLanguageName(code: string | null): string {
  return code === null ? formText('speech.automatic') : (LANGUAGE_NAMES[code] ?? code);
}

interface LanguageFieldProps {
  value: string | null;
  onChange: (code: string | null) => void;
}

export function LanguageField({ value, onChange }: LanguageFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="language"
          title={formText('speech.language')}
          value={getLanguageName(value)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isOpen}
        size="tall"
        title={formText('speech.languageTitle')}
        onClose={() => setIsOpen(false)}
      >
        <ListGroup>
          {[null, ...Object.keys(LANGUAGE_NAMES)].map((code) => (
            <ListRow
              key={code ?? 'automatic'}
              title={getLanguageName(code)}
              isSelected={code === value}
              onPress={() => {
                setIsOpen(false);
                onChange(code);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
