const SMALL_PHONE = { width: 320, height: 640 };
const DESKTOP = { width: 1360, height: 860 };

/** A variant without `consoleViewport` leaves the console out. */
export const VARIANTS = [
  {
    name: 'phone-dark-en',
    viewport: { width: 390, height: 844 },
    consoleViewport: DESKTOP,
    colorScheme: 'dark',
    locale: 'en',
  },
  {
    name: 'small-light-fr',
    viewport: SMALL_PHONE,
    consoleViewport: DESKTOP,
    colorScheme: 'light',
    locale: 'fr',
  },
  {
    name: 'small-extreme',
    viewport: SMALL_PHONE,
    consoleViewport: DESKTOP,
    colorScheme: 'dark',
    locale: 'fr',
    isExtreme: true,
  },
  {
    name: 'tablet-light-en',
    viewport: { width: 1024, height: 768 },
    colorScheme: 'light',
    locale: 'en',
  },
  {
    name: 'large-text',
    viewport: { width: 360, height: 740 },
    colorScheme: 'light',
    locale: 'fr',
    fontScale: 1.5,
  },
  {
    // The part of a 360 × 640 screen that an open keyboard leaves.
    name: 'above-keyboard',
    viewport: { width: 360, height: 360 },
    consoleViewport: { width: 360, height: 640 },
    colorScheme: 'dark',
    locale: 'fr',
  },
];
