import type { ReceiptVocabulary } from './types';

export const pt: ReceiptVocabulary = {
  information: `total de itens, qtde? total, tributos, trib, aprox, federal, estadual,
    municipal, pontos, incidencia, total liq`,
  savings: `poupanca, poupou, economizou, economia, total (?:de )?descontos?,
    desconto total`,
  change: 'troco',
  tax: 'impostos?, icms',
  rounding: 'arredondamento',
  discount: 'descontos?, cupom, promocao, poupanca imediata',
  refund: 'cancelamento, cancelado, estorno, devolucao',
  deposit: 'vasilhame, tara',
  fee: 'taxa (?:de )?(?:entrega|servico), acrescimos?, gorjeta',
  cash: 'dinheiro, numerario',
  payment: 'pagamento, cartao, pix, multibanco, recebido, tef',
  filler: 'valor, r, da, nota',
};
