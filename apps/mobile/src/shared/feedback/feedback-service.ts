import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';
import type { IconName } from '../components';
import { commonText, type ErrorMessageOverrides, getErrorMessage } from '../i18n';

interface AlertOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
}

interface ConfirmationOptions extends AlertOptions {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogRequest extends ConfirmationOptions {
  id: number;
  resolve: (isConfirmed: boolean) => void;
}

export interface MenuAction {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress: () => unknown;
}

export interface ActionMenuOptions {
  title?: string;
  /** A `false` entry is omitted. */
  actions: (MenuAction | false)[];
}

interface ToastOptions {
  message: string;
  /** `info` reports that nothing changed, so it has no check mark. */
  tone?: 'neutral' | 'info' | 'error';
  onUndo?: () => unknown;
}

export interface ToastRequest extends ToastOptions {
  id: number;
}

interface FeedbackState {
  /** A queue. Only the first dialog is visible. */
  dialogs: DialogRequest[];
  actionMenu: ActionMenuOptions | null;
  toast: ToastRequest | null;
}

const INITIAL_STATE: FeedbackState = { dialogs: [], actionMenu: null, toast: null };

export const useFeedbackStore = create<FeedbackState>(() => INITIAL_STATE);

let nextRequestId = 0;

function enqueueDialog(options: ConfirmationOptions): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const dialog = { ...options, id: nextRequestId++, resolve };
    useFeedbackStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

export function resolveDialog(dialog: DialogRequest, isConfirmed: boolean): void {
  useFeedbackStore.setState(({ dialogs }) => ({
    dialogs: dialogs.filter(({ id }) => id !== dialog.id),
  }));
  dialog.resolve(isConfirmed);
}

/** Resolves to false when the user cancels or dismisses the dialog. */
export function showConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return enqueueDialog({ ...options, cancelLabel: options.cancelLabel ?? commonText('cancel') });
}

export async function showAlert(options: AlertOptions): Promise<void> {
  await enqueueDialog({ ...options, confirmLabel: options.confirmLabel ?? commonText('ok') });
}

export function showActionMenu(actionMenu: ActionMenuOptions): void {
  Keyboard.dismiss();
  useFeedbackStore.setState({ actionMenu });
}

export function hideActionMenu(): void {
  useFeedbackStore.setState({ actionMenu: null });
}

/** Speaks `message` through the screen reader. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Replaces the visible toast and announces `message`. */
export function showToast(options: ToastOptions): void {
  announceMessage(options.message);
  useFeedbackStore.setState({ toast: { ...options, id: nextRequestId++ } });
}

export function showErrorToast(error: unknown, overrides?: ErrorMessageOverrides): void {
  showToast({ message: getErrorMessage(error, overrides), tone: 'error' });
}

export function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

/** Removes all feedback. Pending confirmations resolve to false. */
export function resetFeedback(): void {
  const { dialogs } = useFeedbackStore.getState();
  useFeedbackStore.setState(INITIAL_STATE);
  dialogs.forEach((dialog) => dialog.resolve(false));
}
