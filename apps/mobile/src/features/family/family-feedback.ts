import { showToast } from '../../shared/feedback';
import { getFamilyErrorMessage } from './family-text';

export function showFamilyError(error: unknown): void {
  showToast({ message: getFamilyErrorMessage(error), tone: 'error' });
}

/** Awaits the promise itself, so the toast also appears when the change unmounts its caller. */
export function showChangeResult(change: Promise<unknown>, successMessage: string): Promise<void> {
  return change.then(() => showToast({ message: successMessage }), showFamilyError);
}
