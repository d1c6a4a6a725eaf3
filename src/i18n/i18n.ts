import { createInstance } from 'i18next';

import { backup } from './en/backup';
import { common } from './en/common';
import { focus } from './en/focus';
import { glance } from './en/glance';
import { home } from './en/home';
import { library } from './en/library';
import { media } from './en/media';
import { permissions } from './en/permissions';
import { premium } from './en/premium';
import { settings } from './en/settings';
import { vault } from './en/vault';
import { widgets } from './en/widgets';

const translation = {
  ...backup,
  ...common,
  ...focus,
  ...glance,
  ...home,
  ...library,
  ...media,
  ...permissions,
  ...premium,
  ...settings,
  ...vault,
  ...widgets,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  // The resources are bundled, so the first frame need not wait.
  initAsync: false,
  // React Native renders text as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
