import { z } from 'zod';
import type { KeyValueStorage, Unsubscribe } from '../../infrastructure/platform/core-services';
import { parseStoredJson } from '../../infrastructure/storage/parse-stored-json';
import type { Player } from './player';

const STORAGE_KEY = 'playback';

const playerSettingsSchema = z.object({
  version: z.literal(1),
  rate: z.number().positive(),
  savedPositions: z.record(z.string(), z.number()),
});

/** Restores the rate and the saved positions, and stores each later change. */
export function persistPlayerSettings({ store }: Player, storage: KeyValueStorage): Unsubscribe {
  async function restoreSettings(): Promise<void> {
    const settings = parseStoredJson(playerSettingsSchema, await storage.getItem(STORAGE_KEY));
    if (!settings) return;
    store.setState((state) => ({
      rate: settings.rate,
      savedPositions: { ...settings.savedPositions, ...state.savedPositions },
    }));
  }

  void restoreSettings();
  return store.subscribe(({ rate, savedPositions }, previousState) => {
    if (rate === previousState.rate && savedPositions === previousState.savedPositions) return;
    void storage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, rate, savedPositions }));
  });
}
