import { createInstance, type i18n } from 'i18next';

import { en } from './en';

export function createTranslator(): i18n {
  const translator = createInstance();

  void translator.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return translator;
}
