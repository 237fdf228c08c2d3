import { getDistinctCarNames, searchMakes, searchModels } from './carCatalog';

const toyota = {
  name: 'Toyota',
  nameJa: 'トヨタ',
  models: [
    { name: 'Prius', nameJa: 'プリウス' },
    { name: 'Aqua', nameJa: 'アクア' },
  ],
};
const honda = { name: 'Honda', nameJa: 'ホンダ', models: [{ name: 'N-BOX', nameJa: 'N-BOX' }] };

const findModelNames = (keyword) => searchModels([toyota, honda], keyword).map((car) => car.model);

test.each(['prius', 'ＰＲＩＵＳ', 'プリウス', 'ぷりうす', 'ﾌﾟﾘｳｽ'])(
  '%s finds the Prius',
  (keyword) => {
    expect(findModelNames(keyword)).toEqual(['Prius']);
  },
);

test.each(['nbox', 'n box', 'ＮーＢＯＸ'])('%s finds the N-BOX despite its hyphen', (keyword) => {
  expect(findModelNames(keyword)).toEqual(['N-BOX']);
});

test('make and model may be in different languages', () => {
  expect(findModelNames('とよた aqua')).toEqual(['Aqua']);
});

test('a whole make name finds all of its models', () => {
  expect(findModelNames('Toyota')).toEqual(['Prius', 'Aqua']);
});

test('a letter of the make name alone does not match its models', () => {
  expect(findModelNames('a')).toEqual(['Aqua']);
});

test('a make is found by the start of its name in hiragana', () => {
  expect(searchMakes([toyota, honda], 'ほん')).toEqual([honda]);
});

test('two vehicles of one model give one car name without their plates', () => {
  const prius = { make: 'Toyota', model: 'Prius', makeJa: 'トヨタ', modelJa: 'プリウス' };
  const vehicles = ['12-34', '56-78'].map((plate) => ({ ...prius, plate }));

  expect(getDistinctCarNames(vehicles)).toEqual([prius]);
});
