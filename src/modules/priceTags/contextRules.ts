import { ITEM_UNITS, MEASURE_UNITS, SALE_UNITS } from './vocabulary';

export type AmountRole =
  | 'notMoney'
  | 'unitPrice'
  | 'saving'
  | 'surcharge'
  | 'instalment'
  | 'multiBuy'
  | 'quantityTier'
  | 'loyalty'
  | 'regular'
  /** "Reg. 4.99": the previous price on a sale tag, the regular one beside an offer. */
  | 'reference'
  | 'previous'
  | 'current';

/**
 * Each phrase is a regular expression over normalized text, in which a space is
 * optional. A comma followed by a space separates phrases.
 */
export interface ContextRule {
  role: AmountRole;
  /** Phrases that end directly before the amount. */
  before?: string[];
  /** Phrases that start directly after the amount. */
  after?: string[];
  /** Phrases on either side, also with other words in between. */
  nearby?: string[];
  /**
   * Restricts the rule to numbers on the same line that match. A number with a
   * currency marker starts with "¤".
   */
  number?: RegExp;
}

/** Spaces are optional, yet "all" and "parm" are not "al l" and "par m". */
const NO_WORD_ENDING = '(?!(?<=[a-z])(?:[glm]|lt)\\b)';
const UNIT = `${NO_WORD_ENDING}(?:${MEASURE_UNITS})`;
const ITEM = `(?:${ITEM_UNITS})`;
const BASE_MEASURE = `(?:1[0o]{0,3} )?${UNIT}`;
const MAIN_MEASURE = `(?:(?:1 )?${NO_WORD_ENDING}(?:${SALE_UNITS.kg}|${SALE_UNITS.lb}|${SALE_UNITS.l}|${SALE_UNITS.hg})|1[0o]{2} ${UNIT})`;
const PER = '(?:/|per|pr|pro|je|por|par|za|за|ved|pe)';
const ARTICLE = '(?:les?|la|au|all?|el|il|l|o|a|the|das|x)';
const COUNT = '(?<![\\d.,/])([2-9]|1\\d|2[04])';
const DAY_AND_MONTH = /^(?:[0-2]\d|3[01])[.:](?:0\d|1[0-2])$/;

/** The first rule that matches decides the role of an amount. */
export const CONTEXT_RULES: ContextRule[] = [
  {
    role: 'notMoney',
    number: /^[^¤]/,
    before: [
      '#, art, art nr, nr, no, item, sku, plu, upc, ean, ref, cod, code, tel',
      'net wt, net weight, alc, aisle, size, model, version',
    ],
    after: ['%, °[cf], x \\d, [ap]m, uhr, points, pts, punkte, punti'],
  },
  {
    role: 'notMoney',
    number: DAY_AND_MONTH,
    before: [
      'until, till, thru, ends, exp, valid, best before, use by, mhd, bis, vom',
      'gultig ab, du, au, dal, al, hasta, ate, t/m, od, do, до',
    ],
    after: ['^\\.'],
  },
  // The count of "2/", whose amount is on another line.
  { role: 'notMoney', number: /^(?:\d|10)$/, after: ['/, for'] },
  // "1/2 price", and the date "3/14". A multi-buy has a marker or cents after its slash.
  { role: 'notMoney', number: /^(?:\d\d?|20\d\d)$/, before: ['\\d/'] },
  // "$2.50 lb" and "1.99 kg" are prices, whereas "2.50 kg" is a weight.
  {
    role: 'unitPrice',
    number: /^¤|\d[.,:]?(?:\d9|9\d)$/,
    after: [`${SALE_UNITS.kg}|${SALE_UNITS.lb}`],
  },
  { role: 'notMoney', number: /^[^¤]/, after: [`${UNIT}(?!')`] },
  {
    role: 'notMoney',
    number: /^\d+$/,
    after: ['ct, count, pk, pack, pcs, [wvx], [個个佰人本枚入度点年月日개]'],
  },
  // "6 Stück" is a count, whereas "99 each" is a price.
  { role: 'notMoney', number: /^\d\d?$/, after: [`(?!ea)${ITEM}`] },
  {
    role: 'saving',
    before: [
      'save, saves, you save, savings?, save up to, discount, coupon, rebate, spend',
      'sparen?, spara?, gespart, rabatt?, korting, bespaar, remise( de)?, reduction',
      'economi[a-z]+( de)?, ahorr[aoe]s?, descuento, desconto( de)?, sconto',
      'risparmio?, taniej o, oszczedzasz, usetrite, sleva, hemat, скидка, ck[uin][a-z]ka',
      '(?<!\\S)-$',
    ],
    after: [
      'off, savings?$, discount$, coupon, rebate, cash back, gift card, voucher',
      'gespart, billiger, gunstiger, rabatt$, korting$, taniej, 引き?, 할인',
      'de (?:remise|reduction|desconto|descuento|ahorro), d economie, di sconto',
    ],
  },
  {
    role: 'instalment',
    before: ['\\d x de, (?:parcelas|cuotas|rate|raten) (?:de|da|a), emi'],
    after: [
      `(?:${PER}|a|al|im) (?:mo|month|week|monat|mois|mes|mese|maand|mnd)`,
      'monthly, mtl, sem juros, s/ juros, sin interes, sans frais',
    ],
  },
  {
    role: 'unitPrice',
    before: [
      `(?<![\\d.,])${BASE_MEASURE} =, (?:^|\\()${MAIN_MEASURE}(?= [:/])/?`,
      `(?<!\\d ¤? |¢ )(?:${PER} ${BASE_MEASURE}|(?:le|au|al|el) ${MAIN_MEASURE})`,
      `[a-z]*(?:price|preis|pris|prijs|prix|precio|preco|prezzo|cena|pret|embalagem) (?:${PER}|${ARTICLE}|d[eo])? ${MAIN_MEASURE}`,
      `${MAIN_MEASURE} (?:sale a|sai por)`,
    ],
    after: [
      `${PER} ${BASE_MEASURE}, ${ARTICLE} ${MAIN_MEASURE}, ${PER} 100(?![\\d.,])`,
      `${PER} (?:ct|count|rolls?|rolle|tab|lavage|lavado|waschladung)`,
      `per\\s(?!${ITEM}\\b)[a-z]+, (?:kg|kilo|[li1]b)\\W*$`,
    ],
    nearby: [
      'unit price(?!.*(?:price|pay)), unit cost',
      'grundpreis, kg preis, kilopreis, literpreis, kiloprijs, literprijs',
      'jmf, jfr, jamforpris, enhetspris, kilopris, kg pris, literpris, vertailuhinta',
      'cena jednostkowa, merna cena, jednotkova cena, egysegar, 100 g (?:当|あ|당)',
    ],
  },
  // On a line of their own, "1 kg" is the pack size and "per" names no unit.
  {
    role: 'unitPrice',
    number: /./,
    before: ['(?:^|\\()(?:1 kg|kg|1 l)'],
    after: ['per$'],
  },
  {
    role: 'surcharge',
    before: [
      'deposit, dep, crv, plus tax, fee, [a-z]*pfand, zzgl, (?<![a-z]\\s)pant, pantti, statiegeld',
      'consigne, kaucja, zaloha, garantie, (?<!\\w)\\+',
    ],
    after: [
      '(?:deposit|crv|[a-z]*pfand|pant|statiegeld|(?:de )?consigne)(?![\\s:¤]*\\d)',
    ],
  },
  // "3x R$ 19,90" is an instalment, whereas "2 x $25" is a multi-buy.
  { role: 'instalment', number: /^[^¤]|,\d\d$/, before: ['\\d x'] },
  {
    role: 'multiBuy',
    before: [
      `${COUNT} (?:${ITEM} )?(?:for|fur|pour|voor|por|per|za|で)`,
      `${COUNT} /, (?:lot de|les|any) ${COUNT};?, ${COUNT} (?:kpl|[個点]で?)`,
      '^([2-5]) x',
    ],
    after: [`(?:for|les|le lot de) ${COUNT}$`],
  },

  {
    role: 'previous',
    before: [
      'was, were, before, previously, orig, originally, old price, rrp, msrp',
      'list price, compare at, elsewhere, statt, uvp, vorher, bisher, alter preis, avant',
      'au lieu de, ancien prix, antes, era, anterior, prima, anziche, invece di',
      '^van, forpris, tidigare, ennen, przed obnizka, stara cena, puvodni cena',
      'pret vechi, старая цена, ctapa[a-z\\d] [a-z]+',
    ],
    nearby: ['30 (?:dni|tagen?|dagar|giorni)'],
  },
  {
    role: 'regular',
    nearby: [
      'without (?:club)?card, non members?, ohne (?:app|karte), sans carte',
      'sin tarjeta, senza carta, sem cartao, zonder kaart, bez karty, bez aplikac[a-z]+',
      'без карты, [a-z]*e3 kapt[a-z]*, varejo, comprando 1(?!\\d), single price',
    ],
  },
  {
    role: 'loyalty',
    nearby: [
      'clubcard, nectar price, (?:with|w/) card, card price, members?(?: price| only)?, club price',
      'loyalty, rewards, mit (?:app|karte), app preis, lidl plus, payback, bonuskaart',
      'avec (?:la )?carte, prix carte, fidelite, con (?:tarjeta|carta), socios?, soci',
      'clube, cartao, cooperados, medlem[a-z]*, stammis[a-z]*, z (?:karta|aplikacja)',
      's (?:kartou|aplikaci), cu card(?:ul)?, по карте, с картой, [a-z]*o kapte',
    ],
  },
  {
    role: 'quantityTier',
    nearby: [
      `when you buy, must buy, \\d or more, ab \\d+ ${ITEM}, a?partir de \\d+[a-z]*`,
      `(?:buy|leve|levando|comprando|llevando) ${COUNT}, atacado, przy zakupie`,
      'pri koupi, 2 [aª] unidad',
    ],
  },
  {
    role: 'reference',
    before: [
      'reg, reg price, regular(?: price)?, regularly, normal(?:ly|preis|pris)?',
      'ord pris, ordinarie pris, cena regularna, bezna cena, m r p, ^de',
    ],
  },
  {
    role: 'current',
    before: [
      'now, only, sale, price, nur, jetzt, preis, prix, ahora, solo, precio, ora',
      'prezzo, por, preco, nu, voor, na, pris, cena, harga, 税込',
    ],
    after: [`(?:${PER}|${ARTICLE})? ${ITEM}`],
  },
];
