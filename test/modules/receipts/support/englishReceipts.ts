import { createReceipt, DOLLARS } from './receiptText';

const POUNDS = { ...DOLLARS, currencySymbol: '£' };

export const ENGLISH_RECEIPTS = {
  'weights, a void, a subtotal in mid-list and two taxes': createReceipt(`
ST# 01234 OP# 000567 TE# 08 TR# 04321
BREAD        007225003712 F|2.88 N => 288
COLGATE TOTAL 003500074126|3.96 X => 396
APPLES       000000004016KF
  2.21 lb  @  1 lb /1.47|3.25 N => 325
               SUBTOTAL|10.09
DOG TREAT    007119013654|2.92 X => 292
  ** VOIDED ENTRY **
DOG TREAT    007119013654|2.92-X => -292
LIMES        000000004048KF
   4 AT 1 FOR  0.38|1.52 N => 152
COUPON 23100 052310037000|1.00-O => -100
               SUBTOTAL|10.61
      TAX 1   6.750 %|0.27 => tax 27
      TAX 2   2.000 %|0.15 => tax 15
                  TOTAL|11.03 => total 1103
             DEBIT TEND|11.03
        DEBIT CASH BACK|20.00
   TOTAL DEBIT PURCHASE|31.03
             CHANGE DUE|20.00`),
  'savings that are already deducted': createReceipt(`
PASTA SAUCE|2.50 F => 250
SC   PLUS CARD SAVINGS|0.79
RICE 2LB|1.99 F => 199
SC   PLUS CARD SAVINGS|0.30
CHEDDAR|3.49 F => 349
   Regular Price    4.99
   Card Savings     1.50-
     TAX|0.00
**** BALANCE|7.98 => total 798
     VISA|7.98
TOTAL SAVINGS (25%)|$2.59`),
  'tax and balance in one row': createReceipt(`
  PL TORTILLAS|6.99 B => 699
  2 @ 1.29
  BLACK BEANS|2.58 B => 258
  1.02 LB @ 2.99 /lb TARE = .01
WT PEARS|3.05 B => 305
  BAG REFUND|.10- => -10
****  TAX    .93  BAL|13.45 => total 1345
 => tax 93`),
  'bracketed savings and net sales': createReceipt(`
OAT MILK|$4.99 F => 499
  Savings with Prime|($0.50) => -50
SPARKLING WATER|$5.49 FT => 549
  CONTAINER DEPOSIT|$0.60 F => 60
Subtotal:|$11.08
Total Savings:|-$0.50
Net Sales:|$10.58
Tax 8.25%|$0.45 => tax 45
Total:|$11.03 => total 1103
Paid:
VISA|$11.03`),
  'two equal taxes, their sum and split tender': createReceipt(`
GIFT CARD|25.00 => 2500
BATTERIES|10.00 GP => 1000
  ECO FEE|0.40 GP => 40
SUBTOTAL|35.40
G=GST 5%    10.40 @ 5.000%|0.52 => tax 52
P=PST 5%    10.40 @ 5.000%|0.52 => tax 52
TOTAL TAX|1.04
TOTAL|36.44 => total 3644
CASH|20.00
DEBIT|16.44`),
  'offers on the row below and a total after tax': createReceipt(`
Bok Choy
 1.86 lb @ $1.59/lb|2.96 => 296
Soy Sauce 500ml|2.59 => 259
 (500ml)@3.99(1/$2.59)
 1 @ $2.59
Rice Crackers|5.00H => 500
 2 @ 2/$5.00
Item Count: 4
Sub Total|10.55
HST|0.65 => tax 65
hst5%|0.00
Total after Tax|11.20 => total 1120
Credit Card|11.20`),
  'a card slip above the total': createReceipt(`
Whole Milk|2.19 FA => 219
Paper Towels|5.99 NB => 599
VISA|8.60
************1234 ONLINE
++APPROVED++
SUBTOTAL|8.18
B-Taxable @7.000%|0.42 => tax 42
A-Taxable @0.00%|0.00
AMOUNT DUE|8.60 => total 860
T O T A L|$ 8.60
Credit Card|$ 8.60`),
  'card prices whose sum is repeated': createReceipt(
    `
1  Semi Skimmed Milk 2.272L|£1.65 => 165
2  Tortilla Chips 180g|£5.00 => 500
   £2.50 each
   Cc £1.75|-£1.50 => -150
1  Fage Total 0% Yoghurt|£3.20 => 320
   Cc £2.50|-£0.70 => -70
Subtotal:|£9.85
Savings:|-£2.20
TOTAL:|£7.65 => total 765
Card|£7.65
Clubcard points earned:|7`,
    POUNDS,
  ),
  'savings after the subtotal': createReceipt(
    `
HAM|2.00 => 200
HAM|2.00 => 200
ORANGE JUICE|1.20 => 120
ORANGE JUICE|1.20 => 120
SUB-TOTAL|6.40
MULTIBUY SAVINGS
HAM 2 FOR £3.00|-1.00 => -100
JUICE 2 FOR £2|-0.40 => -40
TOTAL SAVINGS|-1.40
TOTAL TO PAY|5.00 => total 500
CASH|10.00
CHANGE DUE|5.00`,
    POUNDS,
  ),
  'cash rounding and included tax': createReceipt(`
Bananas Cavendish
 0.842 kg NET @ $3.50/kg|2.95 => 295
^Tim Tam 200g
 Qty 2 @ $3.64 each|7.28 => 728
3 SUBTOTAL|$10.23
ROUNDING|$0.02 => 2
TOTAL|$10.25 => total 1025
Cash|$20.00
Change|$9.75
TOTAL includes GST|$0.66`),
  'a rounded total after a plain one': createReceipt(`
9556001 MILO 1KG
  1 x 18.93|18.93 SR => 1893
9556002 GARDENIA
  2 x 2.80|5.60 ZR => 560
Total Sales (Excluding GST)|23.46
Total GST|1.07
Total|24.53
Rounding Adj|0.02 => 2
Rounded Total (RM):|24.55 => total 2455`),
  'whole amounts': createReceipt(
    `
Jl. Merdeka 12
Telp 021 5550142
1 Roti Tawar|16,500 => 1650000
2 Teh Botol      4,500|9,000 => 900000
SUBTOTAL|25,500
TOTAL|25,500 => total 2550000
TUNAI|50,000
KEMBALI|24,500`,
    { currencySymbol: 'Rp', decimalDelimiter: ',', fractionDigits: 0 },
  ),
};
