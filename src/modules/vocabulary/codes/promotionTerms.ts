/** Words that tell a sentence or a promotion from a product name, written like a `Vocabulary`. */
export interface PromotionTerms {
  /** Pronouns, verbs and advertising words that product names do not contain. */
  keyword: string;
  /** Verbs that count only as the first word, since names can contain them. */
  imperative?: string;
  /** Make an amount beside them part of a sentence: "on $25", "10 € de regalo". */
  connector?: string;
  /** Name an amount beside them that is not a price, but also occur in names. */
  amountLabel?: string;
}

export const PROMOTION_TERMS: Record<string, PromotionTerms> = {
  en: {
    keyword: `your?, we, our, is, are, will, when, this, today, tonight, win, winners?,
      prizes?, giveaway, jackpot, sweepstakes?, raffle, lottery, spree, saves?, earns?,
      redeem, donat(?:e|ions?), subscri[a-z]+, newsletter, survey, refer(?:ral)?,
      coupons?, vouchers?, gift (?:cards?|certificates?), cash back, rebate, refund,
      promo(?:tion)?, sign up, app, orders?, purchases?, minimum, invoice, payment,
      free (?:shipping|delivery|gift|trial), everything, up to, as low as, starting`,
    imperative: `get, buy, take, grab, enjoy, claim, scan, join, shop, try, give, pay,
      send, add, use, receive, unlock, download, register, visit, call, text, spend,
      help, collect, enter, top up`,
    connector: `an, the, for, of, to, on, in, at, by, with, or, and, than, towards?,
      back, less, worth, value, above, below, due, drop, credit, rewards?, gets?,
      receives?, costs?, pays?, gives?, fined, charged?`,
    amountLabel: `(?:sub)?total, balance, paid, change, tip, fine, bonus, credit,
      rewards?, gift, discount, savings?, limit, min, max`,
  },
  de: {
    keyword: `sie, ihre?[nmr]?, du (?:sparst|zahlst), dir, dich, dein(?:e[nmr]?)?, wir,
      unser(?:e[nmr]?)?, ist, sind, kostet, heute, [a-z]*gewinn[a-z]*, sparen, sichern,
      spenden?, [a-z]*gutschein[a-z]*, [a-z]*rabatt, [a-z]*guthaben, [a-z]*pramie,
      [a-z]+geschenk, geschenkt, einkauf[a-z]*, [a-z]*bestell[a-z]+, rechnung[a-z]*, alles`,
    imperative:
      'spare(?! (?:rib|part|key|t[iy]re)), hole?, sichere, kaufe?, erhalte',
    connector:
      'fur, auf, beim?, mit, zu[mr]?, von, um, uber, unter, oder, zuruck',
    amountLabel:
      'summe, gesamt, [a-z]*betrag, [a-z]*bonus, nachlass, [a-z]*gebuhr',
  },
  fr: {
    keyword: `vous, votre, vos, nous, notre, est, coute, aujourd hui, gagne[rz], offerte?s?,
      economisez, rembourses?, remise, reduction, achats?, commande, cagnott[a-z]+,
      carte cadeau, concours, facture`,
    imperative: '[a-z]{3,}(?<!jer|per|lop|andr|nand|rigu)ez, faites, tout',
    connector: 'de, pour, sur, avec, en, ou',
    amountLabel: 'solde, montant, don, frais',
  },
  es: {
    keyword: `tus?, usted, nuestr[oa]s?, cuesta, hoy, gan[ae][rs]?, ahorr[a-z]+, descuentos?,
      cupon(?:es)?, sorteo, premios?, compras?, pedidos?, tarjeta regalo, factura`,
    imperative: `consigue, obten, recibe, lleva[a-z]*, participa, paga, dona, regala,
      aprovecha, disfruta, escanea, recarga, todo`,
    connector: 'para, con, gratis',
    amountLabel: 'saldo, importe, propina, bono, vale, dto',
  },
  pt: {
    keyword: `voce, seus?, suas?, noss[oa]s?, custa, hoje, ganh[aeo][ru]?, economiz[a-z]+,
      poup[ae], descontos?, cupo(?:m|ns), cupao, sorteio, promocao, concorra`,
    imperative: 'compre, receba, leve, pague, doe, aproveite, participe, tudo',
    connector: 'em, com, n[ao]',
    amountLabel: 'troco',
  },
  it: {
    keyword: `tu[oa], nostr[oaie], oggi, vinci, risparmi[a-z]*, sconto, buono, omaggio,
      concorso, spesa, acquist[a-z]+, ordin[ei]`,
    imperative: 'ottieni, ricevi, prendi, scopri, partecipa, tutto',
    connector: 'di, da, su(?:l|lla)?',
    amountLabel: 'totale, importo',
  },
  nl: {
    keyword: `jij, jouw, uw, wij, onze, kost, vandaag, winnen, bespaar, [a-z]*korting[a-z]*,
      cadeau(?:bon|kaart), [a-z]*tegoed, aankoop, bestelling, kans`,
    imperative: 'ontvang, krijg, koop, betaal, doneer, profiteer',
    connector: 'op, bij, met, aan, terug',
    amountLabel: 'totaal, bedrag',
  },
  pl: {
    keyword:
      'twoj[aei]?, wygraj, z?a?oszczedz[a-z]*, rabat[a-z]*, kupon, zakupy',
    imperative: 'odbierz, kup, zyskaj',
  },
  sv: { keyword: 'vinn, presentkort, kupong' },
  id: { keyword: 'diskon, menangkan, potongan' },
  ru: { keyword: 'выигра[а-я]+, скидк[а-я], получи(?:те)?, купон, итого' },
  ja: {
    keyword:
      'クーポン, 割引, プレゼント, キャンペーン, 当たる, 以上, です, ます, 。',
  },
  zh: { keyword: '优惠, 红包, 立减, 券' },
  ko: { keyword: '쿠폰, 할인, 적립, 증정, 이상, 상품권' },
};
