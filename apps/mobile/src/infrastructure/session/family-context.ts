import type { Family } from '@oftentold/contracts';
import { createContext } from 'react';
import { useRequiredContext } from '../use-required-context';

export const FamilyContext = createContext<Family | null>(null);

/** Returns the active family. It is available on the screens of the `(family)` route group. */
export function useFamily(): Family {
  return useRequiredContext(FamilyContext, 'FamilyContext');
}

export function useFamilyId(): string {
  return useFamily().id;
}
