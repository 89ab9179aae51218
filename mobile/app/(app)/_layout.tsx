export { SignedInLayout as default } from '../../features/navigation/SignedInLayout';

/** Puts the Library beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
