import cases from '../../../dev/rule-cases/application-records.json';
import {
  calculateAreaShares,
  calculateTotalQuantity,
  deriveRecordId,
  isRateAboveMaximum,
  isTotalAboveMaximum,
  listOperatingWarnings,
  repeatsResistanceGroup,
} from './rules';

test.each(cases.totalQuantity)(
  '$rate $rateUnit on $areaM2 m² totals $expected',
  ({ rate, rateUnit, areaM2, expected }) => {
    expect(calculateTotalQuantity(rate, rateUnit, areaM2)).toBeCloseTo(expected, 9);
  },
);

test.each(cases.rateAboveMaximum)(
  '$rate $rateUnit exceeds $maxRatePerHa per hectare: $expected',
  ({ rate, rateUnit, maxRatePerHa, expected }) => {
    expect(isRateAboveMaximum(rate, rateUnit, maxRatePerHa)).toBe(expected);
  },
);

test.each(cases.totalAboveMaximum)(
  'a total of $totalQty on $areaM2 m² exceeds the maximum: $expected',
  ({ totalQty, areaM2, maxRatePerHa, expected }) => {
    expect(isTotalAboveMaximum(totalQty, areaM2, maxRatePerHa)).toBe(expected);
  },
);

test.each(cases.areaShares)('splits a tank between $sizesM2 m²', ({ sizesM2, expected }) => {
  expect(calculateAreaShares(sizesM2)).toEqual(expected);
});

test.each(cases.recordId)(
  'derives the same record id as the server',
  ({ tankMixId, productId, areaId, expected }) => {
    expect(deriveRecordId(tankMixId, productId, areaId)).toBe(expected);
  },
);

test.each(cases.operatingWarnings)(
  'lists the warnings for $name',
  ({ expected, ...conditions }) => {
    expect(listOperatingWarnings(conditions)).toEqual(expected);
  },
);

test.each(cases.repeatedResistanceGroup)(
  '$name repeats a group: $expected',
  ({ previousMemberAreaIds, previousResistanceGroups, expected, ...current }) => {
    const previous = {
      memberAreaIds: previousMemberAreaIds,
      resistanceGroups: previousResistanceGroups,
    };

    expect(repeatsResistanceGroup(current, previous)).toBe(expected);
  },
);
