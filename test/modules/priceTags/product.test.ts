import { createLine, readTag } from './tagLines';

describe('suggested name', () => {
  test.each([
    ['$', 'Whole Milk 1L | 2.99@60', 'Whole Milk 1L'],
    ['$', 'WEEKLY SALE@40 | Black Pepper | 2.99@60', 'Black Pepper'],
    ['$', 'Roasted Tomato | Soup 600g | 2.99@60', 'Roasted Tomato Soup 600g'],
    ['$', '2.99@60 | Paper towels 6 pack', 'Paper towels 6 pack'],
    ['$', 'Bananas $0.59/lb@40', 'Bananas'],
    ['€', 'ANGEBOT | Müsli Früchte | 2,99@60 | 1 kg = 5,98', 'Müsli Früchte'],
    ['€', 'Rioja 0,75 l | 6,99@60', 'Rioja 0,75 l'],
    ['€', 'Basmati Rice 1 kg | 2,99@60', 'Basmati Rice 1 kg'],
    [
      '$',
      '5521907 | FRESHLINE ULTRA@36 | LAUNDRY LIQUID@36 | PRICE AT REGISTER@30 | 15.99@80',
      'FRESHLINE ULTRA LAUNDRY LIQUID',
    ],
    [
      '$',
      '552190@50 | OAK SHELF UNIT@38 | Durable Construction | Great for Garage, Toys | 18.69@120',
      'OAK SHELF UNIT',
    ],
    [
      '$',
      'Great Value | Reduced Fat Milk | Assorted Sizes | 2.99@60',
      'Great Value Reduced Fat Milk Assorted Sizes',
    ],
    ['€', 'Limonade Zitrone regular | 2,99@60', 'Limonade Zitrone regular'],
    ['£', 'ProteinBar5OG | £2.99@60', 'Protein Bar 50G'],
    ['£', '£2.99@60 | 53 per kg', null],
    ['$', 'Buy 1 get 1 free | 2.99@60', null],
    ['₽', 'Сметана свежая | 74,50@60', 'Сметана свежая'],
    ['₽', 'Cmetaha cbexar | 74,50@60', null],
    ['$', 'Everyday Low Price | 2.99@60', null],
    ['$', 'Product of Mexico | 2.99@60 | EACH', null],
    ['$', 'ToMpTO | 2.99@60 | IIlllIIl', null],
    ['$', 'SKU 4006381333931 | 2.99@60', null],
    ['€', '25% korting | 2,99@60', null],
    ['$', 'Whole Milk', null],
    ['$', 'Tea | 2.99@60', 'Tea'],
    ['$', '2.99@60 | OAEK', null],
    ['$', 'Happy Easter@40 | 2.99@60', null],
    ['$', 'Happy@40 | Easter@40 | 2.99@60', null],
    ['€', '1,09@60 | MEHRWEG@50', null],
    [
      '$',
      'Rice Noodles | 4x80g | Assorted | (Excl. Hot Chilli) | 2.99@60',
      'Rice Noodles',
    ],
    ['€', '33C HOPWELL BLOND | HOPWELL | 2,99@60', '33C HOPWELL BLOND'],
    [
      '$',
      'HILL FOOD MART | 12 Main St | LEEKS | NET WEIGHT | PACKED ON | TOTAL $ | 2.99@60',
      'LEEKS',
    ],
    ['$', 'Exp Jun 12, 2027 | 2.99@60', null],
    [
      '$',
      'ORCHAPD | ORCHARD DRY | CIDER CAN | 2.99@60',
      'ORCHARD DRY CIDER CAN',
    ],
    ['R$', 'SABONETE@38 | LAVANDA 90G | 2,99@60', 'SABONETE LAVANDA 90G'],
    ['R$', 'Economize mais | ARROZ BRANCO | 2,99@60', 'ARROZ BRANCO'],
    ['₺', 'KAGIT HAVLU | INDIRIMLI FIYAT | 29.90@60', 'KAGIT HAVLU'],
    ['€', 'Consommé de volaille | 2,99@60', 'Consommé de volaille'],
    [
      '€',
      'Yaourt au lait entier | sur lit de fraise | 2,99@60',
      'Yaourt au lait entier sur lit de fraise',
    ],
    [
      '$',
      '249.99@60 | Interest is charged to your account | if the balance is not paid in full',
      null,
    ],
    ['€', 'Ice Tea Lemon 33C | 1,90@30', 'Ice Tea Lemon 33C'],
    ['$', '2.99@60 | Or with your store account', null],
    ['$', '2.99@60 | Min 24 | 408215', null],
  ])('%s: %s', (symbol, layout, expectedName) => {
    expect(readTag(symbol, layout).suggestedName).toBe(expectedName);
  });

  test.each([
    [
      '£',
      'PORK SAUSAGES',
      'Ingredients pork, rusk | Wheat Flour Black Pepper | 280 kcal | Suitable For Home Freezing | Use by 12 May',
    ],
    [
      '€',
      'TOMME DE SAVOIE',
      'Ingrdients LAIT cru | Matières grasses | dont acides gras saturés | dont sucres | Poids net',
    ],
    [
      '€',
      'BAUERNSALAMI',
      'Zutaten Schweinefleisch | Brennwert | davon gesättigte Fettsäuren | Verpackt am',
    ],
    [
      '€',
      'QUESO CURADO',
      'Ingredientes leche | Valor energético | de las cuales saturadas | Peso neto',
    ],
    [
      '€',
      'QUEIJO FRESCO',
      'Contém leite | Carboidratos | Gorduras totais | Embalado em',
    ],
    [
      '€',
      'SALAME NOSTRANO',
      'Valori nutrizionali | di cui acidi grassi saturi | Confezionato il',
    ],
    [
      '€',
      'JONGE KAAS',
      'Voedingswaarde | waarvan verzadigd | Koolhydraten | Verpakt op',
    ],
  ])(
    '%s: %s is above the food information of its pack label',
    (symbol, name, information) => {
      const { suggestedName } = readTag(
        symbol,
        `${name}@30 | ${information} | 4.29@36`,
      );
      expect(suggestedName).toBe(name);
    },
  );

  test('is not taken from the packaging above a shelf tag', () => {
    const lines = [
      createLine('Crunchy', 30),
      createLine('Each serving contains', 12, 0, 60),
      createLine('Saturates', 12, 0, 76),
      createLine('118 kcal', 12, 70, 76),
      createLine('Honey Oat Clusters 450g', 20, 0, 160),
      createLine('2.99', 60, 0, 184),
    ];
    expect(readTag('£', lines).suggestedName).toBe('Honey Oat Clusters 450g');
  });

  test('is found beside a barcode when the price was not read', () => {
    expect(
      readTag('€', 'GEL DOUCHE AMANDE 250 ml | 4006381333931'),
    ).toMatchObject({
      candidates: [],
      suggestedName: 'GEL DOUCHE AMANDE 250 ml',
      packageSize: { amount: 250 },
      gtin: '04006381333931',
    });
  });

  test.each([
    ['is indented', createLine('RASPBERRY JAM', 20, 50, 21)],
    [
      'has more padding',
      { ...createLine('RASPBERRY JAM', 20, 0, 21), height: 35 },
    ],
  ])('includes a second line that %s', (_, secondLine) => {
    const lines = [
      createLine('HILL FARM', 20),
      secondLine,
      createLine('2.99', 60, 0, 70),
    ];
    expect(readTag('$', lines).suggestedName).toBe('HILL FARM RASPBERRY JAM');
  });

  test('ignores text far from the price', () => {
    const lines = [
      createLine('Corn Flakes', 60),
      createLine('2.99', 50, 0, 600),
    ];
    expect(readTag('$', lines).suggestedName).toBeNull();
  });
});

describe('pack size', () => {
  test.each([
    ['Rice 500 g | 2.99@60', 500, 'g'],
    ['Rice | 0.450Kg | 2.99@60', 450, 'g'],
    ['JAM 3OOG | 2.99@60', 300, 'g'],
    ['Wasser 6 x 1,5 l | 2.99@60', 9000, 'ml'],
    ['Lager 6 pack 33cl | 2.99@60', 1980, 'ml'],
    ['Rice cups 2 pack 250 g | 2.99@60', 250, 'g'],
    ['Rice cups 2 pack 250 g | 2.99@60 | 5.98/kg', 500, 'g'],
    ['Eier 10 Stück | 2.99@60', 10, 'count'],
    ['Flour 4LB | 2.99@60', 1814.36948, 'g'],
    ['Shampoo | 0,251 | 2.99@60 | 11.96', 250, 'ml'],
  ])('%s', (layout, amount, unit) => {
    expect(readTag('€', layout).packageSize).toEqual({ amount, unit });
  });

  test.each([
    'Müsli | 2,99@60 | 1 kg = 5,98',
    'Soup | 2.99@60 | 0.60 per 100g',
    'Joghurt | 0,59@60 | ab 4 Stück 0,49',
    'Shampoo | 0,251 | 2.99@60',
    'Apples | 1.99 kg@60',
  ])('"%s" has none', layout => {
    expect(readTag('€', layout).packageSize).toBeNull();
  });
});

test.each([
  ['€', '4006381333931', '04006381333931'],
  ['€', '4 006381 333931', '04006381333931'],
  ['£', '098264966/4006381333931/03', '04006381333931'],
  ['€', 'EAN 96385074', '00000096385074'],
  ['$ US', '036000291452', '00036000291452'],
  ['$ US', '0-36000-29145-2', '00036000291452'],
  ['€', '4006381333932', null],
  ['€', '96385074', null],
  ['€ DE', '036000291452', null],
  ['€', '2860050040672', null],
  ['$ US', '0000001234565', null],
])('%s: the GTIN of "%s" is %s', (currency, text, expectedGtin) => {
  expect(readTag(currency, `Pencil | 2.99@60 | ${text}`).gtin).toBe(
    expectedGtin,
  );
});
