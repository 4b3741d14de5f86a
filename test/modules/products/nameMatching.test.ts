import { createIdentityKey } from '../../../src/modules/products/identity';
import { findMisreadName } from '../../../src/modules/products/nameMatching';

test.each([
  ['Crème fraîche', 'CREME  FRAICHE', true],
  ['Coca-Cola 1,5 l', 'cocacola 1.5L', true],
  ['Kellogg’s®', 'Kelloggs', true],
  ['ｺｰﾋｰ', 'コーヒー', true],
  ['Cola 1.5 l', 'Cola 15 l', false],
  ['Ham 1/2 lb', 'Ham 12 lb', false],
  ['Galaxy S24+', 'Galaxy S24', false],
  ['🍎', '🍐', false],
])('%j and %j have one identity: %s', (first, second, expected) => {
  expect(
    createIdentityKey({ name: first }) === createIdentityKey({ name: second }),
  ).toBe(expected);
});

test.each([null, '', ' - ', '\u200b'])('the name %j has no identity', name => {
  expect(createIdentityKey({ name })).toBeNull();
});

test.each([
  ['M1LK', 'Milk'],
  ['NUTELIA 75OG', 'Nutella 750 g'],
  ['Nutclla', 'Nutella'],
  ['Brcad', 'Bread'],
  ['Rice 5009', 'Rice 500 g'],
  ['Grourd coffee 500 g', 'Ground coffee 500 g'],
  ['Groundcofee500g', 'Ground coffee 500 g'],
  ['Comflakes', 'Cornflakes'],
  ['I6slicherKaffee', 'löslicher Kaffee'],
  ['Ita1ian baxil pesto with pinenute', 'Italian basil pesto with pinenuts'],
  ['Молако пастеризованное', 'Молоко пастеризованное'],
])('%j is a reading of %j', (scannedName, name) => {
  expect(findMisreadName(scannedName, [{ name }])).toEqual({ name });
});

test.each([
  ['Ground coffee 500 g', 'Ground coffee 750 g'],
  ['Ground coffee 500 g', 'Ground coffee 600 g'],
  ['Ground coffee 500 g', 'Ground coffee 50 g'],
  ['Ground coffee 500 g', 'Ground coffee'],
  ['Chocolates 500 g', 'Chocolate 1500 g'],
  ['Basmati rice 5 kg', 'Basmati rice 5 g'],
  ['Fresh milk 1.5%', 'Fresh milk 3.5%'],
  ['Free-range eggs M', 'Free-range eggs L'],
  ['Freilandeier', 'Freilandeier L'],
  ['Batteries AA', 'Batteries AAA'],
  ['Vitamin C tablets', 'Vitamin D tablets'],
  ['Salted butter from Normandy', 'Unsalted butter from Normandy'],
  ['Oat milk 1 l', 'Goat milk 1 l'],
  ['Oat milk 1 l', 'Cat milk 1 l'],
  ['Tomato paste', 'Tomato pasta'],
  ['Roasted almonds', 'Toasted almonds'],
  ['Mustard', 'Custard'],
  ['Butter', 'Batter'],
  ['Coke', 'Cake'],
  ['国産若鶏もも肉パック', '国産若鶏むも肉パック'],
])('%j and %j never match', (first, second) => {
  expect(findMisreadName(first, [{ name: second }])).toBeNull();
  expect(findMisreadName(second, [{ name: first }])).toBeNull();
});

test('a reading that fits two names equally matches neither', () => {
  const candidates = [{ name: 'Pancake batter' }, { name: 'Pancake butter' }];
  expect(findMisreadName('Pancake botter', candidates)).toBeNull();
  expect(findMisreadName('Pancake 8utter', candidates)).toBe(candidates[1]);
});
