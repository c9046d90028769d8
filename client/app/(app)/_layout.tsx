export { SignedInLayout as default } from '../../src/app-shell/SignedInLayout';

// Puts the tabs under a screen that was opened by a link.
export const unstable_settings = { anchor: '(tabs)' };
