import * as en from '@/locales/en/later-screens';
import * as tr from '@/locales/tr/later-screens';

import { i18n } from './i18n';

i18n.addResourceBundle('en', 'translation', { ...en });
i18n.addResourceBundle('tr', 'translation', { ...tr } satisfies Record<keyof typeof en, object>);
