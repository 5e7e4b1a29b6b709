import { addPerson } from './in-memory-server/seed';
import { createSignedInApp } from './render-app';

export function createAppWithAda(options?: Parameters<typeof createSignedInApp>[0]) {
  const app = createSignedInApp(options);
  const ada = addPerson(app.state, app.familyId, { displayName: 'Ada', birthYear: 1940 });
  return { app, ada, editPath: `/person/${ada.id}/edit` };
}
