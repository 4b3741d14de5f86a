export const onboarding = {
  step: 'Etapa {{step}} de {{stepCount}}',
  next: 'Avançar',
  skip: 'Pular',
  scanning: {
    title: 'Aponte para a etiqueta',
    body: 'O TagTally lê o preço e soma ao seu total. Sem digitar e com uma mão no carrinho.',
  },
  budget: {
    title: 'Fique dentro do limite',
    body: 'Defina um limite antes de comprar. Você sempre vê quanto resta, e o telefone vibra aos 90%.',
  },
  privacy: {
    title: 'Tudo fica com você',
    body: 'Sem conta, sem rastreamento e sem internet. Suas compras e fotos nunca saem deste telefone.',
  },
  prices: {
    title: 'Como são os seus preços?',
    body: 'Siga as etiquetas das suas lojas. Você pode mudar isso depois em Ajustes.',
  },
  sampleProduct: 'Iogurte grego 1 kg',
  sampleUnitPrice: '{{amount}} / 100 g',
  privacyFacts: {
    account: 'Sem conta',
    offline: 'Sem internet',
    tracking: 'Sem rastreio',
  },
};

export const settings = {
  subtitle: 'Tudo fica neste telefone',
  appearance: 'Aparência',
  theme: 'Tema',
  themes: {
    light: 'Claro',
    dark: 'Escuro',
    auto: 'Auto',
  },
  defaultIndicator: 'Indicador padrão',
  language: 'Idioma',
  automaticLanguage: 'O mesmo do telefone',
  scanning: 'Leitura',
  liveReading: 'Leitura ao vivo',
  liveReadingHint:
    'Lê a etiqueta assim que a câmera a vê. Desative para ler só ao capturar.',
  prices: 'Preços',
  currencySymbol: 'Símbolo da moeda',
  symbolPosition: 'Posição',
  symbolPositions: {
    before: 'Antes',
    after: 'Depois',
  },
  decimalDelimiter: 'Sinal decimal',
  cents: 'Com centavos',
  centsOptions: {
    '0': 'Não',
    '2': 'Sim',
  },
};

export const about = {
  title: 'Sobre',
  summary: 'Versão, privacidade e licenças',
  version: 'Versão {{version}}',
  privacy: 'Privacidade',
  privacyStatement: {
    network:
      'O TagTally não tem conta, anúncios nem rastreamento, e não se conecta a nenhuma rede.',
    pictures:
      'Etiquetas, códigos e notas são lidos neste telefone. A imagem de uma etiqueta fica guardada por 14 dias para conferir a nota. As outras leituras são apagadas em seguida.',
    backups:
      'Suas compras e fotos ficam fora dos backups na nuvem. Elas só saem deste telefone em um arquivo salvo por você.',
  },
  licences: 'Licenças de código aberto',
};
