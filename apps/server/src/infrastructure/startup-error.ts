/** A fault that the operator must fix. Entry points print its message as one line, without a stack. */
export class StartupError extends Error {
  override name = 'StartupError';
}
