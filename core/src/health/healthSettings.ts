import { z } from 'zod';

import { defineSetting } from '../settings/setting';

export const healthSyncSetting = defineSetting('healthSync', z.boolean(), false);

/** Connecting the health platform sets it, and declining the offer clears it. */
export const sedentaryOfferSetting = defineSetting('sedentaryOfferOn', z.boolean(), false);
