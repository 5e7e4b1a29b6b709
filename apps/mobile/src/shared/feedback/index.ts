export * from './feedback-provider';
export {
  announceMessage,
  hideToast,
  type MenuAction,
  resetFeedback,
  showActionMenu,
  showAlert,
  showConfirmation,
  showErrorToast,
  showToast,
} from './feedback-service';
export * from './form-sheet';
export * from './use-unsaved-changes-guard';
