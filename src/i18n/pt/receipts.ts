export const receipt = {
  "check": "Conferir a nota",
  "title": "Conferir a nota",
  "receipt": "Nota",
  "promptTitle": "Cobraram o preço certo?",
  "promptBody": "O TagTally compara cada linha da nota com esta compra e mostra as diferenças.",
  "privacy": "A foto é lida neste telefone e depois apagada.",
  "photograph": "Tirar uma foto",
  "choosePhoto": "Escolher foto",
  "typeTotal": "Digitar o total",
  "frameTitle": "Enquadre a nota",
  "frameHint": "Se for longa, comece por cima e fotografe por partes.",
  "section": "Nota, parte {{number}}",
  "linesSoFar_one": "{{count}} linha lida",
  "linesSoFar_other": "{{count}} linhas lidas",
  "nextSectionHint": "Desça em direção ao total, mantendo as últimas linhas à vista.",
  "reading": "Lendo a nota…",
  "failureTitles": {
    "notReceipt": "Nenhuma nota nessa foto",
    "nothingNew": "Nenhuma linha nova nessa foto",
    "unreadable": "Não foi possível ler essa foto",
    "diskFull": "O armazenamento está cheio",
    "galleryDenied": "O acesso às fotos está desativado"
  },
  "failureHints": {
    "notReceipt": "Alise a nota sob boa luz e tente de novo, ou digite o total.",
    "nothingNew": "Desça mais na nota e tente de novo.",
    "unreadable": "Tente outra foto ou digite o total.",
    "diskFull": "Libere espaço e tente de novo, ou digite o total.",
    "galleryDenied": "Fotografe a nota ou digite o total."
  },
  "receiptTotal": "Total da nota",
  "compare": "Comparar",
  "editTotal": "Corrigir o total da nota",
  "difference": "Diferença",
  "outcomes": {
    "more": "{{amount}} a mais",
    "less": "{{amount}} a menos",
    "none": "Nenhuma",
    "unknown": "Sem dados"
  },
  "noticeTitles": {
    "totalOnly": "Só os totais são comparados",
    "noTotal": "O total não foi encontrado",
    "unbalanced": "As linhas não somam o total"
  },
  "noticeBodies": {
    "totalOnly": "Com uma foto da nota inteira, cada linha também é conferida.",
    "noTotal": "As linhas lidas somam {{sum}}. Adicione o fim da nota ou digite o total.",
    "unbalanced": "Elas somam {{sum}}: algo foi mal lido, então nenhuma cobrança a mais é apontada. Toque em uma linha para corrigir ou refaça a foto."
  },
  "photoActions": {
    "addPhoto": "Adicionar foto",
    "retake": "Refazer",
    "addSection": "Próxima parte"
  },
  "groups": {
    "chargedMore": "Cobrado a mais",
    "chargedLess": "Cobrado a menos",
    "onlyOnReceipt": "Só na nota",
    "notOnReceipt": "Não está na nota",
    "unconfirmed": "Confira no papel"
  },
  "everythingMatches": "Todas as linhas conferem",
  "linesMatch_one": "Mais {{count}} linha confere",
  "linesMatch_other": "Mais {{count}} linhas conferem",
  "linesAndTaxMatch_one": "Mais {{count}} linha e o imposto conferem",
  "linesAndTaxMatch_other": "Mais {{count}} linhas e o imposto conferem",
  "taxMatches": "O imposto confere",
  "charges": {
    "item": "Item",
    "deposit": "Vasilhame",
    "tax": "Imposto",
    "fee": "Taxa",
    "coupon": "Cupom percentual",
    "voucher": "Cupom ou vale"
  },
  "unnamedLine": "Linha sem nome",
  "tag": "Etiqueta",
  "expected": "Previsto",
  "bothAmounts": "{{expectedLabel}} {{expected}} · nota {{charged}}",
  "notInTrip": "Não está na sua compra",
  "noLine": "Nenhuma linha encontrada",
  "showTag": "Ver etiqueta",
  "tagPictureHint": "O preço foi lido desta foto, guardada por 14 dias.",
  "addToTrip": "Adicionar à compra",
  "added": "Adicionado à compra",
  "corrections": "Leitura errada?",
  "changeAmount": "Alterar {{amount}}",
  "pairWithItem": "Associar a outro item",
  "pairWithLine": "Associar a uma linha",
  "typeUnreadLine": "Digitar conforme a nota",
  "lineAmount": "Valor na nota",
  "signLabel": "Tipo de linha",
  "signs": {
    "charge": "Cobrado",
    "deduction": "Descontado"
  },
  "calculatedTotal": "Seu total era {{amount}}",
  "removePaid": "Remover total pago",
  "paidRemoved": "Total pago removido"
};
