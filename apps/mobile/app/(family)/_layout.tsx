export { FamilyLayout as default } from '../../src/application/family-layout';

// A deep link opens above the tabs, so Back has a screen to return to.
export const unstable_settings = { anchor: '(tabs)' };
