import { z } from 'zod';

import { LOCALES } from '../language/locale';
import { defineSetting } from '../settings/setting';

export const voiceOnSetting = defineSetting('voiceOn', z.boolean(), true);

/** "app" follows the language that the app is shown in. */
export const voiceLanguageSetting = defineSetting('voiceLanguage', z.enum(['app', ...LOCALES]), 'app');
