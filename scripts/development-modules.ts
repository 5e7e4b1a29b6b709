const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test|e2e|bench)\/|\.test\.tsx?$/;

/** `modulePaths` are relative to the repository. Third-party packages are not checked. */
export function listDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter(
    (modulePath) =>
      !modulePath.includes('node_modules/') && DEVELOPMENT_PATH_PATTERN.test(modulePath),
  );
}
