import type { ReceiptVocabulary } from './types';

/** Only the words that locate the total. */
export const otherLanguages: ReceiptVocabulary = {
  change: `vaxel, tillbaka, vraceno, visszajaro, para ustu, kembali(?:an)?, сдача,
    お釣り?, おつり, 找零, 거스름돈`,
  subtotal: 'mezisoucet, ara toplam, harga jual, подытог, 小 計, 小 计',
  amountDue:
    'att betala, a betale, at betale, k uhrade, fizetendo, total belanja, к оплате',
  savings: 'anda hemat',
  tax: 'moms, mva, alv, dph, afa, kdv, topkdv, ppn, pajak, ндс, 消費税, 外税, 부가세',
  cash: `kontant, kateinen, hotovost, keszpenz, nakit, tunai, наличными, 現金,
    お預り, 现金, 현금`,
  payment: 'kort, kortti, bankkartya',
  total: `totalt, summa, sum, i alt, yhteensa, celkem, spolu, osszesen, ukupno, toplam,
    jumlah, итого?, 合 計, 合 计, 总 计, 합 계`,
};
