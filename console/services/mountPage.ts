import '../page.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function mountPage(page: ReactElement): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('The document has no element with id "root"');
  }
  document.fonts.add(
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`)
  );
  createRoot(container).render(page);
}
