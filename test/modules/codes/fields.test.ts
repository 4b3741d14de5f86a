import { EURO, RUPIAH, SYNTAXES, YEN } from '../money/fixtures';
import { EAN_13, GTIN, parseProduct } from './parsePayload';

function expectFields(
  value: string,
  explicitName: string | null,
  priceMinor: number | null,
) {
  expect(parseProduct(value)).toMatchObject({ explicitName, priceMinor });
}

describe('JSON', () => {
  test.each([
    ['{"Name":" Rye\\nbread ","PRICE":3}', 'Rye bread', 300],
    ['{"product_name":"Jam","price":"$1,204.50"}', 'Jam', 120450],
    ['{"title":"Jam","price":19.99}', 'Jam', 1999],
    ['[{"name":"Jam","price":2.5}]', 'Jam', 250],
    ['{"data":{"product":{"name":"Jam","price":2.5}}}', 'Jam', 250],
    [
      '{"name":"Jam","brand":{"name":"Acme"},"offers":[{"price":"2.50"}]}',
      'Jam',
      250,
    ],
    ['{"price":{"amount":2.5,"currency":"USD"}}', null, 250],
    ['{"price":3,"salePrice":2.5}', null, 250],
    ['{"price":3,"salePrice":0}', null, 300],
    ['{"price_cents":250}', null, 250],
    ['{"name":"Jam","shipping":{"price":4}}', 'Jam', null],
    ['{"name":"$5 Jam","price":0}', '$5 Jam', null],
    ['{"name":"Figs","price":8.9,"unit":"kg"}', 'Figs', null],
    ['{"name":"Figs","price":8.9,"weight":2,"unit":"kg"}', 'Figs', 890],
    ['[{"name":"Jam","price":2},{"name":"Tea"}]', null, null],
    ['{"title":"Menu","amount":2,"unitPrice":2.5,"version":1.25}', null, null],
    ['{"name":7,"price":-2}', null, null],
    ['{"name":" ","price":true}', null, null],
    ['{"name":null,"price":null}', null, null],
    ['{"price":"2.50/kg"}', null, null],
    ['{"price":999999999.99}', null, 99999999999],
    ['{"price":1e9}', null, null],
    ['{"price":1e999}', null, null],
    ['{"__proto__":{"price":2}}', null, null],
    ['[2.5]', null, null],
    ['{"name":"Jam","price":2', null, null],
  ])('%s has name %j and price %s', expectFields);

  test.each(SYNTAXES)('a number uses "." with %j', syntax => {
    expect(parseProduct('{"price":1.005}', { syntax }).priceMinor).toBe(
      syntax.fractionDigits === 0 ? 100 : 101,
    );
  });

  test.each([
    [`{"gtin13":${EAN_13}}`, GTIN],
    ['{"gtin":12345000065}', '00012345000065'],
    ['{"upc":"01234565"}', '00012345000065'],
    ['{"gtin":"012345000066"}', null],
    [`{"id":"${EAN_13}"}`, null],
  ])('%s has GTIN %s', (value, expected) => {
    expect(parseProduct(value).gtin).toBe(expected);
  });
});

describe('key-value pairs', () => {
  test.each([';', '; ', '&', '|', '\n', '\r\n', '\t', ',', ', ', ' '])(
    'are separated by %j',
    separator => {
      expectFields(
        ['name=Rye bread', 'price=3,20', 'lot=7'].join(separator),
        'Rye bread',
        320,
      );
    },
  );

  test.each([
    ['Name: Jam\nPRICE: $2.50\nBest before: 01.02.2028', 'Jam', 250],
    ['name = "Jam" ; price = 2 ;', 'Jam', 200],
    ["name=M&M's, peanut&price=2", "M&M's, peanut", 200],
    ['name=Rye+bread%21&price=2', 'Rye bread!', 200],
    ['name=Cocoa 70%;price=2', 'Cocoa 70%', 200],
    ['Artikel: Senf|Preis: 1,19', 'Senf', 119],
    ['商品名：のり\n価格：１９８', 'のり', 19800],
    ['Preço: 1,19', null, 119],
    ['Name: Jam\n$2.50', 'Jam', 250],
    ['Price: $2.50 each', null, 250],
    ['Price: $2.50 (was $3.00)', null, 250],
    ['Price: $2.50 per lb', null, null],
    ['name=Figs;price=8.90;per=100 g', 'Figs', null],
    ['name=Jam;price=0;note=$2', 'Jam', null],
    ['name=Jam;unit_price=$2.50', 'Jam', null],
    ['name=Jam;oldPrice=$2.50', 'Jam', null],
    ['name=Jam;pricePerKg=$2.50', 'Jam', null],
    ['unit price=2.50', null, null],
    ['price=2;price=3', null, null],
  ])('%j has name %j and price %s', expectFields);

  test.each([
    ['price=1.204,50', EURO, 120450],
    ['Preis: 1,19 € inkl. MwSt.', EURO, 119],
    ['価格：１９８円', YEN, 19800],
    ['harga=15.500', RUPIAH, 1550000],
  ])('%s follows the amount syntax', (value, syntax, expected) => {
    expect(parseProduct(value, { syntax }).priceMinor).toBe(expected);
  });
});

describe('URL queries', () => {
  test.each([
    ['?Name=Cr%C3%A8me+fra%C3%AEche&Price=%241%2C49', 'Crème fraîche', 149],
    ['?name=Cocoa%2070%&price=2#reviews', 'Cocoa 70%', 200],
    ['?name=K%E4se&price=2', 'K%E4se', 200],
    ['?item=8841&price=2', null, 200],
    ['?title=Home&max_price=20&p=3.50', null, null],
    ['/price/$4.99?note=$4.99', null, null],
    ['?name&price', null, null],
    ['?price=10-20', null, null],
  ])('%s has name %j and price %s', (suffix, name, priceMinor) => {
    expectFields(`https://shop.example/p${suffix}`, name, priceMinor);
  });
});
