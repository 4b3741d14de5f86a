import { createLine, readAmounts, readTag } from './tagLines';

const readLabels = (symbol, layout) =>
  readTag(symbol, layout).candidates.map(
    ({ amountMinor, label }) => `${amountMinor} ${label}`,
  );

describe('unit prices', () => {
  test.each([
    ['€', '5,98/kg'],
    ['€', '5,98 €/kg'],
    ['€', '5,98E/kg'],
    ['€', '5,98E/KO'],
    ['€', '€/kg 5,98'],
    ['€', '1 kg = 5,98'],
    ['€', '(1kg=€5.98)'],
    ['€', '1 l = 5,98'],
    ['€', '11 = 5,98'],
    ['€', '100 g = -.60'],
    ['€', '1 kg 5,98 €'],
    ['€', 'kg-Preis 5,98'],
    ['€', 'Grundpreis: 5,98'],
    ['€', '5,98 € je kg'],
    ['€', '5,98 € le litre'],
    ['€', 'Soit le kg : 5€98'],
    ['€', 'Prix au kilo 5,98'],
    ['€', 'El kilo sale a 5,98 €'],
    ['€', '1 KILO: 5,98 €'],
    ['€', '€ 5,98 al kg'],
    ['€', 'al lt € 5,98'],
    ['€', 'prijs per liter 5.98'],
    ['kr', 'Jmf-pris 59:80'],
    ['kr', 'Pr. kg 59,80'],
    ['zł', '5,98 zł za 1 kg'],
    ['Kč', '100 g = 5,98 Kč'],
    ['₽', '3a 1 kr 59,80'],
    ['R$', 'PRECOPORKGRS5,98'],
    ['£', '59.8p per 100g'],
    ['£', '60p/100ml'],
    ['$', '$5.98 per lb'],
    ['$', '$0.25/ct'],
    ['€', '0,21 €/Waschladung'],
    ['$', '$5.98 per'],
    ['$', '$5.98/1b'],
    ['$', '37.4¢ per oz'],
    ['$', 'UNIT PRICE $5.98'],
    ['$', '$0.31/100 sheets'],
    ['$', '$0.25 per tablet'],
  ])('%s: a taller "%s" is no chip', (symbol, text) => {
    expect(readTag(symbol, `2.99@40 | ${text}@50`)).toMatchObject({
      candidates: [{ amountMinor: 299 }],
      saleUnit: 'each',
    });
  });

  test.each([
    'Pepper 2.99',
    '2.99 Pepper',
    'Super 2.99',
    'Pepper 100g 2.99',
    '2.99 Persil',
    '$2.99 ALL VARIETIES',
    '$2.99 XL',
    'Mens pant 2.99',
    '2.99 unit price 37.4¢',
    'Sugar 1kg €2.99',
    '2.99 per pack',
    '2,99 per stuk',
    '2,99 € la pièce',
    '2,99 € 500 g',
    '2.99 5.98/kg',
    '€5.98/kg €2.99',
    '€5.98 per kg €2.99',
    '2,99 (1 kg = 5,98)',
    '2.99 unit price 5.98',
  ])('"%s" costs 2.99', text => {
    expect(readAmounts('€', text)).toEqual([299]);
  });

  test.each([
    'Unit price | 5.98@40 | Retail price | 2.99@40',
    '2.99@60 | per kg | 5.98',
    '2.99@60 | 5.98 | €/kg',
    'Rice 500 g | 2.99@60 | 5.98',
  ])('finds the unit price of "%s"', layout => {
    expect(readAmounts('€', layout)).toEqual([299]);
  });

  test('prefers the right one of two equal amounts side by side', () => {
    const lines = [createLine('11.96', 52), createLine('2.99', 50, 140)];
    expect(readAmounts('$', lines)).toEqual([299, 1196]);
  });
});

describe('tags for loose goods', () => {
  test.each([
    ['$', 'Apples | $1.99/lb@60', 199, 'lb'],
    ['$', 'Apples | 1.99 lb@60 | 4.39/kg', 199, 'lb'],
    ['$', 'Apples | 99¢ lb@60', 99, 'lb'],
    ['$', 'Apples | $1.99@60 | /lb | was $2.49', 199, 'lb'],
    ['$', 'Apples | $199@60 | LB', 199, 'lb'],
    ['€', 'Pommes | 2€49@60 | le kg', 249, 'kg'],
    ['€', 'Gouda | 100 g = 1,29@60', 129, '100g'],
    ['£', 'Loose carrots | £0.65 per kg@60', 65, 'kg'],
  ])('%s: %s', (symbol, layout, amountMinor, saleUnit) => {
    expect(readTag(symbol, layout)).toMatchObject({
      candidates: { 0: { amountMinor } },
      saleUnit,
    });
  });

  test('a small price on a neighbouring tag leaves the offer', () => {
    const lines = [createLine('$1.99/lb', 90), createLine('$4.50', 30, 700)];
    expect(readAmounts('$', lines)).toEqual([199]);
  });

  test.each(['Flour | 1 kg | 0,89@60', 'Flour | 0,89@60 | 1 kg'])(
    'the pack size in "%s" is no caption',
    layout => {
      expect(readAmounts('€', layout)).toEqual([89]);
    },
  );
});

describe('savings, deposits and instalments', () => {
  test.each([
    ['$', 'Save $1.50'],
    ['$', 'YOUSAVE50¢'],
    ['$', '$1.00 OFF'],
    ['$', 'free $10 Gift Card'],
    ['$', '+ $0.60 CRV'],
    ['$', '$24.99/month'],
    ['€', 'Sie sparen 1,50'],
    ['€', '-1,00 €'],
    ['€', '1,50 € de remise'],
    ['€', 'Ahorras 1,50'],
    ['€', '1.50 korting'],
    ['€', 'zzgl. 0,25 Pfand'],
    ['€', 'Pfand -.25'],
    ['kr', '+ pant 2,00'],
    ['R$', 'Economize R$ 1,80'],
    ['R$', '10x de R$ 19,90'],
    ['R$', '3x R$ 19,90'],
  ])('%s: a taller "%s" is no chip', (symbol, text) => {
    expect(readAmounts(symbol, `${text}@50 | 2.99@40`)).toEqual([299]);
  });

  test.each([
    '2,99 Pfand 0,25',
    '2,99 + Pfand',
    'zzgl. Pfand | 2,99@60',
    'SAVE@40 | $2@90 | 2.99@40',
    'SAVE@40 | 2.99@90',
    '2.99@90 | Save | $1.50',
    '25% korting | 2.99@40 | 2.99@40',
  ])('"%s" costs 2.99', layout => {
    expect(readAmounts('€', layout)).toEqual([299]);
  });
});

describe('previous prices', () => {
  test.each([
    'Was £3.99',
    'PriceWas$3.99',
    'Reg. 3.99',
    'statt 3,99',
    'UVP 3.99',
    'au lieu de 3€99',
    'Antes 3,99 €',
    'anziché 3,99',
    'van 3.99',
    'Førpris 3,99',
    'DE: R$ 3,99',
    'M.R.P. ₹3.99',
    'Najniższa cena z 30 dni 3,99',
    'WAS@30 | 3.99',
  ])('a taller "%s" ranks last', text => {
    expect(readLabels('€', `${text}@60 | now 2.99@40`)).toEqual([
      '299 null',
      '399 previous',
    ]);
  });

  test('reads both prices of one line', () => {
    expect(readAmounts('£', 'Was £3.99 Now £2.99')).toEqual([299, 399]);
  });

  test('a large regular price outranks unlabelled small print', () => {
    expect(readAmounts('$', 'Regular price 3.99@80 | 0.25')).toEqual([399, 25]);
  });

  test('a lone maximum retail price is the price', () => {
    expect(readLabels('₹', 'MRP Rs. 45.00')).toEqual(['4500 null']);
  });
});

describe('multi-buys', () => {
  test.each([
    ['$', '3 for $5@60', 3, 500],
    ['$', '2/$5@60', 2, 500],
    ['$', '2/5.00@60', 2, 500],
    ['$', '10FOR$10@60', 10, 1000],
    ['$', '3/99¢@60', 3, 99],
    ['$', '2 FOR | $7@60', 2, 700],
    ['$', '2/@40 | $7@60', 2, 700],
    ['$', '2@50 | FOR | $7@60', 2, 700],
    ['$', '$5 for 3@60', 3, 500],
    ['$', '2 x $25@60', 2, 2500],
    ['$', '2x@50 | $45@60', 2, 4500],
    ['£', 'Any 2 for £3@60', 2, 300],
    ['£', 'Crisps | Salted | Any 2 for 3@30', 2, 300],
    ['€', '2 voor 3.50@60', 2, 350],
    ['€', '3 für 2 €@60', 3, 200],
    ['€', 'Lot de 3 5,50 €@60', 3, 550],
    ['kr', '2 för 35:-@60', 2, 3500],
    ['R$', 'Leve 3 por R$ 10,00@60', 3, 1000],
  ])('%s: %s', (symbol, layout, quantity, amountMinor) => {
    expect(readTag(symbol, layout).candidates).toMatchObject([
      { amountMinor, quantity, label: 'multiBuy' },
    ]);
  });
});

describe('conditional prices', () => {
  test.each([
    ['£', '£2.50@60 | Clubcard Price | Tea bags | £3.00@30', 'loyalty'],
    ['€', 'Memberprice | 2.50@60 | Regularprice3.00', 'loyalty'],
    ['£', 'Nectar Price £2.50@60 | £3.00@30', 'loyalty'],
    ['$', '2.50 with card@60 | Regular price 3.00', 'loyalty'],
    ['€', 'Mit App | 2,50@60 | Ohne App 3,00', 'loyalty'],
    ['kr', 'Medlemspris | 2:50@60 | Ord. pris 3:00', 'loyalty'],
    ['₽', 'LEHANOKAPTE | 2,50@60 | LEHA6E3KAPTbI | 3,00', 'loyalty'],
    ['R$', 'De R$ 3,00 | A PARTIR DE 3 | 2,50@60', 'quantityTier'],
    ['$', '$2.50@60 | when you buy 2 | Cereal | $3.00', 'quantityTier'],
    ['$', '2 for $2.50 each@60 | $3.00', 'quantityTier'],
    ['€', 'ab 2 Stück je 2,50@60 | 3,00', 'quantityTier'],
  ])('%s: %s', (symbol, layout, label) => {
    expect(readLabels(symbol, layout)).toEqual(['300 regular', `250 ${label}`]);
  });
});

describe('Japanese consumption tax', () => {
  test.each([
    ['本体 298円@60 | (税込 321.84円)', [32184, 29800]],
    ['¥298@60 | 税込¥327', [32700, 29800]],
    ['¥298@60 | ¥398', [29800, 39800]],
  ])('%s', (layout, expectedMinor) => {
    expect(readAmounts('¥', layout)).toEqual(expectedMinor);
  });
});
