import { addPerson, addStory, createSentences } from './in-memory-server/seed';
import type { StoredStory } from './in-memory-server/state';
import { createSignedInApp } from './render-app';

/** A signed-in phone whose family has Ada, Ben and one two-sentence story by Ada. */
export function createStoryFixture(fields: Partial<StoredStory> = {}) {
  const app = createSignedInApp();
  const ada = addPerson(app.state, app.familyId, { birthYear: 1940 });
  const ben = addPerson(app.state, app.familyId, { displayName: 'Ben' });
  const story = addStory(app.state, app.familyId, {
    tellerPersonId: ada.id,
    title: 'The trunk',
    yearStart: 1962,
    sentences: createSentences(['We came down in the summer.', 'Then Bem carried the trunk.']),
    ...fields,
  });
  return {
    app,
    ben,
    story,
    addBenStory: (storyFields: Partial<StoredStory>) =>
      addStory(app.state, app.familyId, { tellerPersonId: ben.id, ...storyFields }),
    openStory: (subpath = '') => app.launch(`/story/${story.id}${subpath}`),
    getMediaPlayer: () => app.services.mediaPlayers.at(-1)!,
  };
}
