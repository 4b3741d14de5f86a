import { createReceipt, DOLLARS, EUROS } from './receiptText';

const createEuroReceipt = (text: string) => createReceipt(text, EUROS);
const FRANCS = { ...DOLLARS, currencySymbol: 'CHF' };

export const EUROPEAN_RECEIPTS = {
  'German deposits and a table of included tax': createEuroReceipt(`
Mo-Sa 7.00 - 22.00 Uhr
|EUR
Bananen|1,13 A => 113
  0,876 kg x 1,29   EUR/kg
Mineralwasser     0,29 x  6|1,74 B => 174
Pfand 0,25 EM     0,25 x  6|1,50 B => 150
Gouda|2,49 A => 249
  Preisvorteil|-0,50 => -50
Pfandrückgabe|-2,00 B => -200
  -8 x  0,25
zu zahlen|4,36 => total 436
Bar|5,00
Rückgeld|-0,64
MWST%   MWST +  Netto =|Brutto
A  7 %  0,20    2,92|3,12
B 19 %  0,20    1,04|1,24
Summe   0,40    3,96|4,36`),
  'German quantities above their item': createEuroReceipt(`
       2 x       0,89
H-Milch 1,5% 1L|1,78 B => 178
       3.000 STK x 0,45
Brezel|1,35 B => 135
Cola 1,25L|1,19*A => 119
Einwegpfand|0,25*A => 25
Zwischensumme|4,57
10% Rabatt|0,43- => -43
SUMME [7]|4,14 => total 414
EC-Karte EUR|4,14`),
  'numeric tax flags': createEuroReceipt(`
2x 0,95 Duschgel|1,90 1 => 190
Haferflocken 500g|1,15 2 => 115
Zwischensumme|3,05
Coupon 20% Duschgel|-0,38 => -38
SUMME EUR|2,67 => total 267
VISA EUR|-2,67`),
  'Swiss columns with rounding': createReceipt(
    `
Artikel        Menge  Preis  Gespart|Total #
Vollmilch 1l     2    1.60|3.20 1 => 320
Bananen        0.785  2.60|2.04 1 => 204
Gruyère          1    5.90    1.20|4.70 1 => 470
Zwischentotal|9.94
Rundungsvorteil|0.04- => -4
Sie sparen total      1.24
Total CHF|9.90 => total 990
TWINT|9.90
Total in EUR|10.42`,
    FRANCS,
  ),
  'a Swiss total in two currencies': createReceipt(
    `
Zopf 500g|3.50 0 => 350
Kaffeemaschine|1'249.00 1 => 124900
TOTAL CHF|1'252.50 => total 125250
Total EUR|1'318.40
BAR|1'300.00
Zurück|-47.50`,
    FRANCS,
  ),
  'French department totals': createEuroReceipt(`
Tel: 01.42.55.01.42
>> EPICERIE
PATES COQUILLETTES|0,95€ 11 => 95
CAFE MOULU
      2 X 3,15€|6,30€ 11 => 630
  Remise immédiate|-1,58€ => -158
Total Alimentaire|5,67€
GLACE CARTE D'OR|3,45€ => 345
LESSIVE|7,90€ => 790
Total Non Alimentaire|11,35€
5 ARTICLES  TOTAL A PAYER|17,02€ => total 1702
CB EMV SANS CONTACT|17,02€
Total HT|15,23€
Solde cagnotte|4,10€`),
  'French tax above the total': createEuroReceipt(`
1 BAGUETTE|1,20 => 120
2 CROISSANT    1,10|2,20 => 220
TOTAL HT|3,22
TVA 5,50%|0,18
TOTAL TTC|3,40 => total 340
ESPECES|5,00
RENDU|1,60`),
  'Spanish counts and weights': createEuroReceipt(`
Descripción           P. Unit|Importe
1 PAN DE MOLDE|1,25 => 125
3 LECHE ENTERA          0,94|2,82 => 282
1 ACEITE OLIVA|4,95 => 495
1 PLATANO
   1,120 kg       1,99 €/kg|2,23 => 223
1 PARKING|0,00
            TOTAL (€)|11,25 => total 1125
     TARJETA BANCARIA|11,25
IVA    BASE IMPONIBLE (€)|CUOTA (€)
4%         10,82|0,43
TOTAL      10,82|0,43`),
  'a Brazilian discount after the total': createReceipt(
    `
# COD DESCRICAO QTD UN VL UNIT|VL TOTAL
001 7891000100103 ARROZ TIPO 1 5KG
        1 UN X 24,90|24,90 => 2490
002 0000000002134 TOMATE KG
        0,645 KG X 7,99|5,15 => 515
QTD. TOTAL DE ITENS|2
VALOR TOTAL R$|30,05
Descontos R$|2,00 => -200
VALOR A PAGAR R$|28,05 => total 2805
Cartão de Débito|28,05
Tributos Totais Incidentes R$|4,12`,
    { ...EUROS, currencySymbol: 'R$' },
  ),
  'Portuguese savings': createEuroReceipt(`
Mercearia:
(A) ARROZ AGULHA 1KG|1,29 => 129
(C) BOLACHA MARIA
     2 X 0,99|1,98 => 198
     Poupança Imediata|(0,40) => -40
TOTAL|3,27
TOTAL POUPANÇA|(0,40)
TOTAL A PAGAR|2,87 => total 287
Multibanco|2,87`),
  'an Italian commercial document': createEuroReceipt(`
DOCUMENTO COMMERCIALE
DESCRIZIONE              IVA|Prezzo(€)
PASTA DI SEMOLA        4,00%|0,89 => 89
   2 x 1,35
LATTE INTERO           4,00%|2,70 => 270
CARTA IGIENICA        22,00%|3,49 => 349
SCONTO 30%            22,00%|-1,05 => -105
SACCHETTO BIO         22,00%|0,02 => 2
SUBTOTALE|6,05
TOTALE COMPLESSIVO|6,05 => total 605
di cui IVA|0,58
Pagamento contante|10,00
Resto|3,95
Importo pagato|6,05`),
  'Dutch bonus rows': createEuroReceipt(`
AANTAL OMSCHRIJVING    PRIJS|BEDRAG
1   HALFVOLLE MELK|1,19 => 119
2   PINDAKAAS           2,79|5,58 B => 558
1   COLA|2,15 => 215
    +STATIEGELD|0,25 => 25
4   SUBTOTAAL|9,17
BONUS   PINDAKAAS|-1,40 => -140
UW VOORDEEL|1,40
  waarvan
  BONUS BOX|0,00
TOTAAL|7,77 => total 777
PINNEN|7,77`),
  'Polish discounted prices and a deposit after the sum': createReceipt(
    `
PARAGON FISKALNY
Mleko UHT 3,2% 1l  C   2 x3,49|6,98C => 698
  Rabat|-2,00 => -200
|4,98C
Banan luz   C     0,845 x5,99|5,06C => 506
Piwo jasne 0,5l A   1 x3,79|3,79A => 379
OPUSTY ŁĄCZNIE|-2,00
SPRZEDAŻ OPODATKOWANA A|3,79
PTU A 23,00 %|0,71
SPRZEDAŻ OPODATKOWANA C|10,04
PTU C 5,00 %|0,48
SUMA PTU|1,19
SUMA PLN|13,83
Butelka kaucja    1 x0,50|0,50 => 50
DO ZAPŁATY|14,33 => total 1433
Karta|14,33`,
    { ...EUROS, currencySymbol: 'zł' },
  ),
  'a language without a vocabulary': createEuroReceipt(`
Piens|1,09 => 109
Maize|1,45 => 145
Siers|3,20 => 320
Samaksai|5,74 => total 574
Bankas|5,74`),
};
