export { SignedInLayout as default } from '@/components/navigation/SignedInLayout';

// Back from a screen that a link or a push opened leads to the tabs.
export const unstable_settings = { anchor: '(tabs)' };
