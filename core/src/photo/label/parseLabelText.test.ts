import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isReadingCertain, labelReadingSchema, reconcileReadings } from './labelReading';
import { parseLabelText } from './parseLabelText';
import { layOutText } from './test/layOutText';

const EUROPEAN_TABLE = `
Typical values         Per 100g         Per 30g serving
Energy                 1630kJ/388kcal   489kJ/116kcal
Fat                    12g              3.6g
of which saturates     2.1g             0.6g
Carbohydrate           61.5g            18.5g
of which sugars        17g              5.1g
Protein                8.4g             2.5g
Salt                   0.6g             0.2g`;

const ONE_COLUMN_TABLE = `
Nutrition per 100 g
Energy                 388 kcal
Fat                    12g
Saturated fat          2.1g
Carbohydrate           61.5g
of which sugars        17g
Protein                8.4g`;

const US_PANEL = `
Nutrition Facts
Serving Size 2/3 cup (55g)
Amount Per Serving
Calories 230        Calories from Fat 72
Total Fat 8g                         12%
Saturated Fat 1g                      5%
Trans Fat Og
Total Carbohydrate 37g               12%
Sugars 12g
Protein 3g
Percent Daily Values are based on a 2,000 calorie diet.
Total Fat    Less than    65g    80g
Fat 9 - Carbohydrate 4 - Protein 4`;

const CEREAL = { kcal: 388, proteinGrams: 8.4, fatGrams: 12, carbsGrams: 61.5 };
const US_SERVING = { kcal: 230, proteinGrams: 3, fatGrams: 8, carbsGrams: 37 };

function parseText(text: string) {
  return parseLabelText(layOutText(text))!;
}

function parseValues(text: string) {
  return mapValues(parseText(text).fields, (field) => field?.value);
}

function parseDetails(text: string) {
  return mapValues(parseText(text).details, (detail) => detail?.value);
}

describe('layouts', () => {
  it('reads the 100 g column of a European table', () => {
    expect(parseValues(EUROPEAN_TABLE)).toEqual(CEREAL);
  });

  it('reads the last column of an Australian table', () => {
    const values = parseValues(`
Serving size: 40g
                Per serving   % DI   With milk   Per 100g
ENERGY          650kJ         7%     850kJ       1623.4kJ
PROTEIN         3.4g          7%     8.0g        8.4g
FAT, TOTAL      4.8g          7%     4.9g        12.0g
- SATURATED     0.8g          3%     0.9g        2.1g
CARBOHYDRATE    24.6g         8%     31.1g       61.5g`);

    expect(values).toEqual(CEREAL);
  });

  it('reads a US panel and not its footnote', () => {
    expect(parseValues(US_PANEL)).toEqual(US_SERVING);
  });

  it('reads the serving and not the container in a dual-column US panel', () => {
    const values = parseValues(`
Serving size 1 cup (55g)
                Per serving    Per container
Calories        230            460
Total Fat       8g    10%      16g    21%
Total Carb.     37g   13%      74g    27%
Protein         3g             6g`);

    expect(values).toEqual(US_SERVING);
  });

  it('reads a linear US label', () => {
    const values = parseValues(`
Serv. Size: 1 bar (55g), Calories 230, Fat Cal. 72, Total
Fat 8g (12% DV), Sat. Fat 1g (5% DV), Total Carb.
37g (12% DV), Sugars 12g, Protein 3g.`);

    expect(values).toEqual(US_SERVING);
  });

  it('reads a value that stands beside the last translation of its name', () => {
    const values = parseValues(`
                          100 g
Energy / Energie          388 kcal
Fat /
Matieres grasses          12 g
Carbohydrate /
Glucides / Sacharidy      61,5 g
Protein / Eiwitten        8,4 g`);

    expect(values).toEqual(CEREAL);
  });

  it('follows the rows of a skewed table', () => {
    expect(parseLabelText(layOutText(EUROPEAN_TABLE, { slope: 0.18 }))).toEqual(parseText(EUROPEAN_TABLE));
  });
});

describe('Russian packs', () => {
  it('reads a run-on sentence across line breaks, and not the ingredients', () => {
    const values = parseValues(`
Состав: мука, молочный белок, соль. Массовая доля жира 9%.
Пищевая ценность на 100 г продукта: белки - 8,4 г; жиры -
12 г (в т.ч. насыщенные жиры 2,1 г); углеводы - 61,5 г.
Энергетическая ценность на 100 г: 1 630 кДж (388 ккал).`);

    expect(values).toEqual(CEREAL);
  });

  it('reads a table whose units follow the names', () => {
    const values = parseValues(`
В 100 г продукта
Белки, г                   8,4
Жиры, г                     12
Углеводы, г               61,5
Калорийность, кДж/ккал  1630/388`);

    expect(values).toEqual(CEREAL);
  });

  it('reads right-aligned columns under ingredients that name fat', () => {
    const values = parseValues(`
Состав: мука, жир
               на порцию    на 100 г
Калорийность    116 ккал    388 ккал
Жиры                3,6г         12г
Углеводы           18,5г       61,5г
Белки               2,5г        8,4г`);

    expect(values).toEqual(CEREAL);
  });

  it('reads a table whose nutrients are its columns', () => {
    const values = parseValues(`
Пищевая ценность в 100 г
Белки    Жиры    Углеводы    Калорийность
8,4 г    12 г    61,5 г      388 ккал`);

    expect(values).toEqual(CEREAL);
  });

  it('reads a list of names followed by a list of values', () => {
    expect(parseValues('На 100 г: белки/жиры/углеводы, г: 8,4/12/61,5. 388 ккал')).toEqual(CEREAL);
  });
});

describe('fibre, sugar and sodium', () => {
  it('converts the salt of the 100 g column to sodium', () => {
    expect(parseDetails(EUROPEAN_TABLE)).toEqual({ sugarGrams: 17, sodiumMilligrams: 240 });
  });

  it('reads total sugars, not added sugars, from a US panel', () => {
    const rows = 'Dietary Fiber 4g\nTotal Sugars 12g\nIncludes 10g Added Sugars\nSodium 160mg';

    expect(parseDetails(US_PANEL.replace('Sugars 12g', rows))).toEqual({
      fiberGrams: 4,
      sugarGrams: 12,
      sodiumMilligrams: 160,
    });
  });

  it('reads them from a Russian sentence', () => {
    const details = parseDetails(`
На 100 г: белки 8,4 г, жиры 12 г, углеводы 61,5 г (в т.ч.
сахара 17 г), пищевые волокна 5 г, соль 0,6 г. 388 ккал`);

    expect(details).toEqual({ fiberGrams: 5, sugarGrams: 17, sodiumMilligrams: 240 });
  });

  it('takes no value for the sugar and salt among the ingredients', () => {
    const details = parseDetails(`
Состав: мука, сахар, эмульгатор Е322, соль.
На 100 г: белки 8,4 г, жиры 12 г, углеводы 61,5 г. 388 ккал`);

    expect(details).toEqual({});
  });

  it('drops sugars that exceed the carbohydrate', () => {
    expect(parseText(ONE_COLUMN_TABLE.replace('17g', '77.0g')).details.sugarGrams).toBeNull();
  });

  it('flags sugars that the serving column contradicts', () => {
    expect(parseText(EUROPEAN_TABLE.replace('17g', '47g')).details.sugarGrams?.isDoubtful).toBe(true);
  });

  it('flags salt that may have lost its decimal point', () => {
    expect(
      parseText(`${ONE_COLUMN_TABLE}\nSalt${' '.repeat(19)}12g`).details.sodiumMilligrams?.isDoubtful,
    ).toBe(true);
  });
});

describe('basis', () => {
  it('reports a serving with its weight', () => {
    expect(parseText(US_PANEL)).toMatchObject({ basis: 'serving', servingGrams: { value: 55 } });
  });

  it('reports no weight for a serving given in cups', () => {
    expect(parseText(US_PANEL.replace(' (55g)', ''))).toMatchObject({ basis: 'serving', servingGrams: null });
  });

  it('reports a liquid for values per 100 ml', () => {
    expect(parseText(ONE_COLUMN_TABLE.replace('100 g', '100 ml'))).toMatchObject({
      basis: '100ml',
      isLiquid: true,
    });
  });

  it('finds the 100 g column from the serving size when its heading is unreadable', () => {
    const reading = parseText(EUROPEAN_TABLE.replace('Per 100g', '        '));

    expect(reading).toMatchObject({ basis: '100g', fields: { kcal: { value: 388 } } });
  });

  it('flags the basis when only the net weight is 100 g', () => {
    expect(parseText(ONE_COLUMN_TABLE.replace('Nutrition per', 'Net weight')).isBasisDoubtful).toBe(true);
  });

  it('flags a serving that weighs less than its macros', () => {
    expect(parseText(US_PANEL.replace('(55g)', '(5g)')).servingGrams).toEqual({ value: 5, isDoubtful: true });
  });

  it('flags the basis when the serving weighs less than its macros', () => {
    expect(parseText(US_PANEL.replace('(55g)', '(5g)')).isBasisDoubtful).toBe(true);
  });
});

describe('misread text', () => {
  it('flags nothing on a clean label', () => {
    expect(isReadingCertain(parseText(EUROPEAN_TABLE))).toBe(true);
  });

  it('accepts names with a wrong letter', () => {
    expect(parseValues(ONE_COLUMN_TABLE.replace('Protein', 'Pratein').replace('hydrate', 'hvdrale'))).toEqual(
      CEREAL,
    );
  });

  it('does not take saturates for an unreadable total fat', () => {
    expect(parseText(ONE_COLUMN_TABLE.replace('12g', '')).fields.fatGrams).toBeNull();
  });

  it('does not take sugars for an unreadable total carbohydrate', () => {
    expect(parseText(ONE_COLUMN_TABLE.replace('61.5g', '')).fields.carbsGrams).toBeNull();
  });

  it('does not take saturates that wrap onto the next line for total fat', () => {
    const reading = parseText(
      'На 100 г: белки 8,4 г, в т.ч. насыщенные\nжиры 2,1 г, углеводы 61,5 г, 388 ккал',
    );

    expect(reading.fields.fatGrams).toBeNull();
  });

  it('takes the energy from the same column as the macros when a row is cut off', () => {
    const values = parseValues(`
Energy          1630 kJ    489 kJ
                           116 kcal
Fat             12 g       3.6 g
Carbohydrate    61.5 g     18.5 g`);

    expect(values).toMatchObject({ kcal: 389.6, carbsGrams: 61.5 });
  });

  it('repairs and flags a "g" that was read as 9', () => {
    expect(parseText(ONE_COLUMN_TABLE.replace('12g', '129')).fields.fatGrams).toEqual({
      value: 12,
      isDoubtful: true,
    });
  });

  it('restores and flags a lost decimal point', () => {
    expect(parseText(ONE_COLUMN_TABLE.replace('8.4g', '84g')).fields.proteinGrams).toEqual({
      value: 8.4,
      isDoubtful: true,
    });
  });

  it('flags a value that was read with low confidence', () => {
    const reading = parseLabelText(layOutText(ONE_COLUMN_TABLE, { blurredText: '8.4g' }));

    expect(reading?.fields.proteinGrams?.isDoubtful).toBe(true);
  });

  it('flags every value when the energy disagrees with the macros', () => {
    const { fields } = parseText(ONE_COLUMN_TABLE.replace('12g', '32g'));

    expect(Object.values(fields).map((field) => field?.isDoubtful)).toEqual([true, true, true, true]);
  });

  it('flags a value that the serving column contradicts', () => {
    expect(parseText(EUROPEAN_TABLE.replace('8.4g', '3.4g')).fields.proteinGrams?.isDoubtful).toBe(true);
  });

  it('flags a value that the two scripts read differently', () => {
    const misreading = parseText(ONE_COLUMN_TABLE.replace('8.4g', '6.4g'));

    const reading = reconcileReadings(parseText(ONE_COLUMN_TABLE), misreading);

    expect(reading?.fields.proteinGrams).toEqual({ value: 8.4, isDoubtful: true });
  });

  it('derives and flags an unreadable value from the serving column', () => {
    expect(parseText(EUROPEAN_TABLE.replace('8.4g', '    ')).fields.proteinGrams).toEqual({
      value: 8.4,
      isDoubtful: true,
    });
  });

  it.each(['', 'Ingredients: oats, sugar, palm fat. 12g protein in every bar'])(
    'finds no label in %j',
    (text) => {
      expect(parseLabelText(layOutText(text))).toBeNull();
    },
  );

  it('returns a valid reading or null for any subset of the boxes', () => {
    const boxes = layOutText(EUROPEAN_TABLE + US_PANEL);

    fc.assert(
      fc.property(fc.subarray(boxes), (subset) => {
        expect(labelReadingSchema.nullable().safeParse(parseLabelText(subset)).success).toBe(true);
      }),
    );
  });
});
