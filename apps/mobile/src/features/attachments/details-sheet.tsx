import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '../../shared/components';
import { confirmDiscardChanges } from '../../shared/feedback';

interface DetailsSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  isDirty: boolean;
}

/** An open sheet that asks before it discards changes. */
export function DetailsSheet({ isDirty, onClose, ...sheetProps }: DetailsSheetProps): ReactElement {
  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscardChanges())) onClose();
  }

  return (
    <Sheet {...sheetProps} isOpen isDismissible={!isDirty} onClose={() => void requestClose()} />
  );
}
