export * from './feedback-provider';
export {
  announce,
  hideToast,
  type MenuAction,
  resetFeedback,
  showActionMenu,
  showAlert,
  showConfirmation,
  showErrorToast,
  showToast,
} from './feedback-service';
export * from './use-unsaved-changes-guard';
