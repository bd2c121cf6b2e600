import './plural-rules';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text when it renders it.
  interpolation: { escapeValue: false },
});

/** Returns the catalog text of a key. The language is fixed while the app runs. */
export const t = i18n.getFixedT('en');
