import { expect, it } from 'vitest';

import { markProvisional } from './provisionalRecords';
import { mergeRecords } from '../records/mergeRecords';

it.each(['profileField', 'setting', 'dayTargets', 'dayPlan'])(
  "lets the account's %s win over a later one from the signed-out diary",
  (type) => {
    const accountRecord = { type, id: 'id', date: null, updatedAt: 100, data: { owner: 'account' } };
    const guestRecord = { ...accountRecord, updatedAt: 200, data: { owner: 'guest' } };

    expect(mergeRecords([accountRecord], [markProvisional(guestRecord)])).toEqual([accountRecord]);
  },
);
