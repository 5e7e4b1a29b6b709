import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '../components';
import { confirmDiscardChanges } from './use-unsaved-changes-guard';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  isDirty: boolean;
}

/** An open sheet. While `isDirty`, it asks for confirmation before it calls `onClose`. */
export function FormSheet({ isDirty, onClose, ...sheetProps }: FormSheetProps): ReactElement {
  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscardChanges())) onClose();
  }

  return (
    <Sheet {...sheetProps} isOpen isDismissible={!isDirty} onClose={() => void requestClose()} />
  );
}
