import { DINAR, DOLLAR, EURO, YEN } from '../money/fixtures';
import { GTIN, parseProduct } from './parsePayload';

/** The shopper's currency is that of the first sign in `value`. */
function readLocalPrice(value: string) {
  const currencySymbol = /R\$|[$€£¥]/.exec(value)[0];
  const syntax = { ...(/[€]|R\$/.test(value) ? EURO : DOLLAR), currencySymbol };
  return parseProduct(value, { syntax }).priceMinor;
}

test.each([
  'Win a $500 shopping spree!',
  'Save an extra $2 with the app',
  'Ahorras 1,50 €',
  'Win $500',
  'Scan for a chance to win $1,000',
  '$500 shopping spree',
  '$10 welcome bonus',
  '$5 off $25',
  '$5 for new customers',
  'Spend $50 get $10',
  'Refer a friend and get $20',
  'Free delivery on orders of £40',
  'Join the club and receive £5',
  'Minimum order $20',
  'Donate $5',
  'New members get £5',
  'Amount due $12.50',
  '$25 reward card',
  'Total: $23.50',
  'Remaining balance: $12.40',
  'Parking costs $2',
  'We raised $12,000',
  'Members who renew early receive $15 at the desk',
  'Tickets start at $15',
  '20% off shoes $40',
  'Spare jetzt 5 €',
  'Gewinnen Sie 500 €',
  '5 € Einkaufsgutschein',
  'Jetzt 10 € sichern',
  '10 € für Neukunden',
  'Gagnez 100 €',
  '10 € offerts',
  "Bon d'achat 5 €",
  'Te regalamos un vale de 10 €',
  '10 € de regalo',
  'Ganhe R$ 20',
  'Você economizou R$ 3,50',
  'Vinci 500 €',
  'Buono spesa 10 €',
  'Maak kans op € 250',
  '¥500クーポン',
])('the promotion or sentence %j has no price', value => {
  expect(readLocalPrice(value)).toBeNull();
});

test.each([
  '$2.49 Whole milk',
  'Sugar free gum $2.49',
  'Free range eggs, 12 pack £2.49',
  'Spare ribs $2.49',
  'Colgate Total $2.49',
  'Vitamin A $2.49',
  'Corn on the cob $2.49 each',
  'Salt and vinegar crisps - £2.49',
  "Ben & Jerry's Chocolate Fudge Brownie 465 ml $2.49",
  '$2.49 Gift bag',
  'Milk $2.49 (organic)',
  'Milk 1L\n$2.49\nBest before 12 May',
  'Milk|$2.49|SKU 8841',
  'SPAR Vollmilch 3,5% 2,49 €',
  'Senf nur 2,49 € inkl. MwSt.',
  'Pain au chocolat x4 2,49 €',
  'Aceite de oliva virgen extra 2,49 €',
  'Té verde 2,49 €',
  'Pão de queijo R$ 2,49',
  'Arroz de R$ 3,49 por R$ 2,49',
  'Passata di pomodoro € 2,49',
])('the label %j has a price', value => {
  expect(readLocalPrice(value)).toBe(249);
});

test.each([
  ['¥500', 'US', DOLLAR, null],
  ['Jam CHF 6.15', 'US', DOLLAR, null],
  ['Jam 6 EUR', 'US', DOLLAR, null],
  ['Jam R$ 6,15', 'US', DOLLAR, null],
  ['Jam $6.15 CAD', 'US', DOLLAR, null],
  ['Jam $6.15 CAD', 'CA', DOLLAR, 615],
  ['Jam US$ 6.15', 'MX', DOLLAR, null],
  ['Jam USD 6.15', 'EC', DOLLAR, 615],
  ['Gum 75¢', 'DE', EURO, null],
  ['price=¥500', 'US', DOLLAR, null],
  ['{"price":500,"currency":"JPY"}', 'US', DOLLAR, null],
  ['{"price":500,"currency":"jpy"}', 'JP', YEN, 50000],
  ['{"price":{"amount":2.5,"currency":"CHF"}}', 'DE', EURO, null],
  ['{"offers":{"price":"2.50","priceCurrency":"EUR"}}', 'DE', EURO, 250],
  ['https://shop.example/?price=2.5&currency=GBP', 'DE', EURO, null],
  [`(01)${GTIN}(3932)978615`, 'US', DOLLAR, null],
  [`(01)${GTIN}(3932)840615`, 'US', DOLLAR, 615],
  [`(01)${GTIN}(3932)036615`, 'AU', DOLLAR, 615],
  ['Laban KD 0.375', 'KW', DINAR, 38],
  ['1.250', 'KW', DINAR, 125],
  ['{"price":198.5}', 'JP', YEN, 19900],
  ['お茶 322.92円', 'JP', YEN, 32300],
])(
  '%j in region %s with %j has price %s',
  (value, region, syntax, expected) => {
    expect(parseProduct(value, { region, syntax }).priceMinor).toBe(expected);
  },
);
