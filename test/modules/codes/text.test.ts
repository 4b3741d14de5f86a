import { DOLLAR, EURO, RUPIAH, YEN } from '../money/fixtures';
import { parseProduct } from './parsePayload';

describe('prices in text', () => {
  test.each([
    ['6.15', 615],
    ['6,1', 610],
    ['0.75', 75],
    ['1 204,50', 120450],
    ['25,-', 2500],
    ['٦٫١٥', 615],
    ['$6', 600],
    ['Gum $.75', 75],
    ['Gum 75¢', 75],
    ['Honey$6.15.', 615],
    ['Jam - $6.15', 615],
    ['Jam: US$ 6.15', 615],
    ['Jam 6.15 usd', 615],
    ['Jam USD 6', 600],
    ['Ham $12.30 per lb $6.15', 615],
    ['Family size $6.15', 615],
    ['$6.15 for 500 g', 615],
    ['Jam $6.15 each', 615],
    ['Jam $6.15/ea', 615],
    ['Jam $6.15ea', 615],
    ['Eggs 12 $6.15', 615],
    ['Rice 2 kg: $6.15', 615],
    ['Rice 2kg $6.15 ($3.08/kg)', 615],
    ['Jam $6.15, only $6.15', 615],
    ['Was $7.15, now $6.15', 615],
    ['Jam $6.15 / €5.80', 615],
    ['$6.15 USD', 615],
    ['Jam $6.15 https://shop.example/?ref=$9', 615],
    ['TOP 10 PEN $6.15', 615],
  ])('%j has price %i', (value, expected) => {
    expect(parseProduct(value).priceMinor).toBe(expected);
  });

  test.each([
    ['Jam 6 EUR', 600],
    ['Kiwi 6,15 €/Stück', 615],
    ['0,5 kg x 12,30 €/kg = 6,15 €', 615],
    ['Size EUR 42 6,15 €', 615],
    ['Jam (6,15 €)', 615],
    ['Confiture 6€15', 615],
    ['Eier 6,15 € 10 Stück', 615],
    ['Senf 6,15 € 250 g', 615],
    ['Reis 6,15 € (1 kg = 3,08 €)', 615],
    ['Saft 6,15 € zzgl. 0,25 € Pfand', 615],
  ])('%j has price %i in euros', (value, expected) => {
    expect(parseProduct(value, { syntax: EURO }).priceMinor).toBe(expected);
  });

  test.each([
    ['Jam CHF 6.15', 'Fr.', DOLLAR, 615],
    ['Sajt 1 290 Ft', 'Ft', RUPIAH, 129000],
    ['Ost 89,90 kr.', 'kr', EURO, 8990],
    ['Ost kr 89,-', 'kr', EURO, 8900],
    ['Café R$ 18,90', 'R$', EURO, 1890],
    ['Ser 12,99zł', 'zł', EURO, 1299],
    ['Сыр 1\u00a0250 руб.', '₽', EURO, 125000],
    ['Çay 45 TRY', '₺', EURO, 4500],
    ['Try 2 flavours', '₺', EURO, null],
    ['Kopi Rp15.500', 'Rp', RUPIAH, 1550000],
    ['お茶１，２８０円(税込)', '¥', YEN, 128000],
    ['お茶 100円引き', '¥', YEN, null],
    ['김치 4,500원', '₩', YEN, 450000],
    ['Atta MRP Rs.1,250/-', '₹', DOLLAR, 125000],
    ['Pan S/ 4.50', 'S/', DOLLAR, 450],
    ['Rusks R42.99', 'R', DOLLAR, 4299],
    ['Gas R134a', 'R', DOLLAR, null],
    ['Leche 2 L', 'L', DOLLAR, null],
    ['Crisps 85p', '£', DOLLAR, 85],
    ['Webcam 1080p', '£', DOLLAR, null],
  ])('%j with symbol %s', (value, currencySymbol, syntax, expected) => {
    expect(
      parseProduct(value, { syntax: { ...syntax, currencySymbol } }).priceMinor,
    ).toBe(expected);
  });

  describe.each([
    [
      'unmarked numbers',
      [
        '615',
        '1,204',
        '1.204',
        'Jam 6.15',
        '6.15 kg',
        '6.15%',
        'v6.15',
        'LOT-6.15',
      ],
    ],
    [
      'dates and addresses',
      [
        '06.15',
        '6.11.28',
        '1.204.15',
        '192.168.100.12',
        '52.52,13.40',
        '12:30',
      ],
    ],
    [
      'words',
      [
        'ALL 3.50',
        'TRY 2',
        '1.25 CUP',
        'PEN 0.50',
        'TOP 10',
        'PHP 8.10',
        '5.25 km',
        '6.50 ft',
        'LS 200',
        'Euro 2028',
        'Fr 10.30',
      ],
    ],
    [
      'unit prices',
      [
        '$3.08/lb',
        '$3.08 lb',
        '$3.08 a pound',
        '3,08 € / 100 g',
        '3,08 € pro kg',
        '3,08 € le kg',
        '€/kg 3,08',
        'Price per kg: $3.08',
        'Grundpreis 3,08 €',
        '$9/month',
        '100gあたり198円',
      ],
    ],
    [
      'savings',
      [
        'Save $1.50',
        '$1.50 off',
        '-$1.50',
        '$-1.50',
        '-1,50 €',
        '1,50 € Rabatt',
        'Gift card $25',
        'Free shipping over $50',
      ],
    ],
    [
      'several amounts',
      [
        'Jam $2.50 Tea $3.10',
        'Jam $2.50 / Tea $3.10',
        '$5-10',
        '5-10 €',
        '$5 - $10',
        '3 for $5',
        '2/$5',
        '$5 for 3',
        '2 für 5 €',
      ],
    ],
    [
      'invalid amounts',
      ['0.00', '$0.00', '$1,000,000,000.00', '$3.499', '$5M', '$5 million'],
    ],
  ])('%s', (_, values) => {
    test.each(values)('%j has no price', value => {
      for (const syntax of [DOLLAR, EURO, YEN]) {
        expect(parseProduct(value, { syntax })).toMatchObject({
          productKey: value,
          fallbackName: { kind: 'text', value },
          priceMinor: null,
        });
      }
    });
  });
});
