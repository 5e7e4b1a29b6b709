import type { Story } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { DateSheet } from './date-sheet';
import { PersonsSheet } from './persons-sheet';
import { PlacesSheet } from './places-sheet';
import { TellerSheet } from './teller-sheet';
import { TitleSheet } from './title-sheet';

export type StoryEditorName = 'title' | 'teller' | 'date' | 'places' | 'persons';

interface StoryEditorsProps {
  story: Story;
  openEditorName: StoryEditorName | null;
  onClose(): void;
}

/** The editors stay mounted while closed, so text that was typed and not saved is kept. */
export function StoryEditors({ story, openEditorName, onClose }: StoryEditorsProps): ReactElement {
  return (
    <>
      <TitleSheet story={story} isOpen={openEditorName === 'title'} onClose={onClose} />
      <TellerSheet story={story} isOpen={openEditorName === 'teller'} onClose={onClose} />
      <DateSheet story={story} isOpen={openEditorName === 'date'} onClose={onClose} />
      <PlacesSheet story={story} isOpen={openEditorName === 'places'} onClose={onClose} />
      <PersonsSheet story={story} isOpen={openEditorName === 'persons'} onClose={onClose} />
    </>
  );
}
