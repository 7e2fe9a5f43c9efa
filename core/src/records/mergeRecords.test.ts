import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applyChanges, invertChanges, mergeRecords } from './mergeRecords';

const partitionArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('entry', 'waterLog'),
    id: fc.constantFrom('a', 'b', 'c'),
    date: fc.constant('2027-01-07'),
    updatedAt: fc.nat(3),
    data: fc.option(fc.record({ ml: fc.nat(20) })),
  }),
);

const address = { type: 'waterLog', id: 'a', date: '2027-01-07' };

describe('mergeRecords', () => {
  it('is commutative', () => {
    fc.assert(
      fc.property(partitionArbitrary, partitionArbitrary, (left, right) => {
        expect(mergeRecords(left, right)).toEqual(mergeRecords(right, left));
      }),
    );
  });

  it('is associative', () => {
    fc.assert(
      fc.property(partitionArbitrary, partitionArbitrary, partitionArbitrary, (first, second, third) => {
        expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
          mergeRecords(first, mergeRecords(second, third)),
        );
      }),
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(partitionArbitrary, partitionArbitrary, (left, right) => {
        const merged = mergeRecords(left, right);

        expect(mergeRecords(merged, right)).toEqual(merged);
      }),
    );
  });

  it('keeps fields that an older app version stripped from the same version', () => {
    const original = { ...address, updatedAt: 1, data: { ml: 250, drink: 'tea' } };

    expect(mergeRecords([original], [{ ...original, data: { ml: 250 } }])).toEqual([original]);
  });
});

it('stamps an edit later than the version that it replaces when the clock is behind', () => {
  const stored = { ...address, updatedAt: 5000, data: { ml: 250 } };

  const records = applyChanges([stored], [{ ...address, data: { ml: 500 } }], 1000);

  expect(records).toEqual([{ ...address, updatedAt: 5001, data: { ml: 500 } }]);
});

describe('invertChanges', () => {
  it('undoes a creation with a tombstone', () => {
    expect(invertChanges([], [{ ...address, data: { ml: 250 } }])).toEqual([{ ...address, data: null }]);
  });

  it('undoes a deletion with the deleted data', () => {
    const stored = { ...address, updatedAt: 1, data: { ml: 250 } };

    expect(invertChanges([stored], [{ ...address, data: null }])).toEqual([
      { ...address, data: { ml: 250 } },
    ]);
  });
});
