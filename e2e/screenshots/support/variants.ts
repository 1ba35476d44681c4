interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export interface Variant extends Phone {
  name: string;
  colorScheme: 'light' | 'dark';
  hasLargeText?: boolean;
}

const SMALL: Phone = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const MEDIUM: Phone = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const LARGE: Phone = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

export const OVERVIEW_VARIANTS: Variant[] = [
  { name: '390-light', colorScheme: 'light', ...MEDIUM },
  { name: '320-dark', colorScheme: 'dark', ...SMALL },
];

const OTHER_VARIANTS: Variant[] = [
  { name: '320-light', colorScheme: 'light', ...SMALL },
  { name: '430-light', colorScheme: 'light', ...LARGE },
  { name: '430-dark', colorScheme: 'dark', ...LARGE },
  { name: '390-dark', colorScheme: 'dark', ...MEDIUM },
  // Last, because enlarged text stays enlarged.
  { name: '390-large-text', colorScheme: 'light', ...MEDIUM, hasLargeText: true },
];

export const CAPTURED_VARIANTS =
  process.env.SCREENSHOT_VARIANTS === 'overview'
    ? OVERVIEW_VARIANTS
    : [...OVERVIEW_VARIANTS, ...OTHER_VARIANTS];
