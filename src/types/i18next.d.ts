import 'i18next';
import type { Namespaces } from '../locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Namespaces;
  }
}
