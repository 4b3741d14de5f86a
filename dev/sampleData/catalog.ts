import type { ItemDraft } from '../../src/modules/trips/types';

export interface SampleProduct extends Partial<
  Pick<ItemDraft, 'offer' | 'depositMinor' | 'packageSize'>
> {
  name: string;
  /** The current price at a store with a `priceFactor` of 1. */
  priceMinor: number;
  /** Null for goods that are sold by the kilogram. */
  ean13: string | null;
}

/** `frequency` is the store's relative share of trips. */
export const SAMPLE_STORES = [
  { name: 'Corner Market', priceFactor: 1.04, frequency: 7 },
  { name: 'Harbour Foods', priceFactor: 1, frequency: 5 },
  { name: 'Green Grocer', priceFactor: 1.1, frequency: 4 },
  { name: 'Penny Pantry', priceFactor: 0.88, frequency: 3 },
  { name: 'Marché Lumière', priceFactor: 1.2, frequency: 1 },
  { name: 'Hillside Farm Shop', priceFactor: 1.15, frequency: 1 },
  { name: null, priceFactor: 1, frequency: 2 },
].flatMap(store => Array.from({ length: store.frequency }, () => store));

const PRICES_PER_KILOGRAM = {
  Bananas: 159,
  'Gala apples': 299,
  'Vine tomatoes': 389,
  Carrots: 119,
  'Red onions': 169,
  'Sweet potatoes': 249,
  Broccoli: 329,
  'Seedless grapes': 549,
  'Chicken thighs': 799,
  'Chestnut mushrooms': 649,
};

const EVERYDAY_PRICES = {
  'Whole milk 2 L': 229,
  'Oat drink 1 L': 199,
  'Free-range eggs, 12': 379,
  'Sourdough loaf': 349,
  'Salted butter 250 g': 289,
  'Mature cheddar 400 g': 469,
  'Greek yoghurt 500 g': 219,
  'Crème fraîche': 159,
  Mozzarella: 129,
  'Spaghetti 500 g': 119,
  'Basmati rice 1 kg': 279,
  'Chopped tomatoes': 79,
  Chickpeas: 89,
  'Feijão preto': 139,
  'Porridge oats 1 kg': 189,
  'Peanut butter': 299,
  'Strawberry jam': 239,
  'Orange juice 1 L': 269,
  'Sparkling water, 6': 299,
  'Earl Grey tea': 319,
  'Dark chocolate 70%': 229,
  'Tortilla wraps': 179,
  Hummus: 169,
  'Baby spinach': 199,
  'Avocados, 2': 249,
  Cucumber: 89,
  'Frozen peas': 179,
  'Margherita pizza': 399,
  'Minced beef 500 g': 549,
  'Jalapeño slices': 149,
  'Washing-up liquid': 189,
  'Kitchen roll, 2': 279,
  Toothpaste: 259,
};

const OCCASIONAL_PRICES = {
  'Extra virgin olive oil 1 L': 1199,
  'Coffee beans 1 kg': 1699,
  'Salmon fillets, 4': 1249,
  'Laundry capsules, 40': 1349,
  'Dishwasher tablets, 60': 1099,
  'Parmesan wedge': 749,
  'Maple syrup': 699,
  'Rioja reserva': 1449,
  'Leg of lamb': 2399,
  'Dry cat food 4 kg': 1899,
  'Toilet roll, 16': 899,
  'Water filter cartridges': 2149,
};

const PRODUCT_DETAILS: Record<string, Partial<SampleProduct>> = {
  'Chopped tomatoes': {
    offer: { type: 'multiBuy', count: 3, totalMinor: 150 },
    packageSize: { amount: 400, unit: 'g' },
  },
  'Greek yoghurt 500 g': {
    offer: { type: 'multiBuy', count: 2, totalMinor: 300 },
  },
  'Margherita pizza': {
    offer: { type: 'buyGet', buyCount: 1, getCount: 1, percent: '50' },
  },
  'Oat drink 1 L': {
    offer: {
      type: 'quantityTier',
      tiers: [{ minQuantity: 3, unitPriceMinor: 149 }],
    },
  },
  'Orange juice 1 L': { depositMinor: 25 },
  'Sparkling water, 6': {
    depositMinor: 150,
    packageSize: { amount: 9000, unit: 'ml' },
  },
};

/** Quantities; a fraction is in kilograms. The last entry was never bought. */
export const SAMPLE_LIST = {
  'Whole milk 2 L': 2,
  'Free-range eggs, 12': 1,
  'Sourdough loaf': 1,
  Bananas: 1.2,
  'Chopped tomatoes': 3,
  'Sparkling water, 6': 1,
  'Coffee beans 1 kg': 1,
  'Birthday candles': 1,
};

/** Their combinations name 6,160 products. */
const RARE_NAME_PARTS = [
  'Alder Brightwell Casa-Verde Dunmore Elmfield Fjordly Goldcrest Hartley’s Ivybridge Juniper Kestrel',
  'classic organic smoked spicy light honey lemon',
  'crackers crisps dressing granola marinade mustard noodles nuts olives pesto popcorn pretzels relish sardines sausages tofu',
  '150g 200g 350g 500g 750g',
].map(words => words.split(' '));

/** GS1 reserves the prefix 952 for examples, so no code names a real product. */
function createEan13(productNumber: number): string {
  const digits = `9521234${String(productNumber).padStart(5, '0')}`;
  const weightedSum = Array.from(digits, Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return digits + ((10 - (weightedSum % 10)) % 10);
}

function listProducts(
  prices: Record<string, number>,
  firstProductNumber?: number,
): SampleProduct[] {
  return Object.entries(prices).map(([name, priceMinor], index) => ({
    name,
    priceMinor,
    ean13: firstProductNumber ? createEan13(firstProductNumber + index) : null,
    ...PRODUCT_DETAILS[name],
  }));
}

export const EVERYDAY_PRODUCTS = [
  ...listProducts(EVERYDAY_PRICES, 100),
  ...listProducts(PRICES_PER_KILOGRAM),
];
export const OCCASIONAL_PRODUCTS = listProducts(OCCASIONAL_PRICES, 200);

/** The lengths of the lists of name parts are coprime, so each `index` has its own name. */
export function createRareProduct(index: number): SampleProduct {
  return {
    name: RARE_NAME_PARTS.map(words => words[index % words.length]).join(' '),
    priceMinor: 149 + ((index * 37) % 60) * 10,
    ean13: createEan13(1000 + index),
  };
}
