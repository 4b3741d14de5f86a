export const app = {
  name: 'TagTally',
  tagline: 'Saiba o total antes do caixa',
};

export const common = {
  add: 'Adicionar',
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  delete: 'Excluir',
  discard: 'Descartar',
  loading: 'Carregando',
  ok: 'OK',
  retry: 'Tentar de novo',
  save: 'Salvar',
  start: 'Começar',
  undo: 'Desfazer',
  loadFailed: 'Não foi possível carregar',
  loadFailedHint: 'Nada foi alterado. Tente de novo.',
  items_one: '{{count}} item',
  items_other: '{{count}} itens',
  trips_one: '{{count}} compra',
  trips_other: '{{count}} compras',
  done: 'Pronto',
  remove: 'Remover',
};

export const tabs = {
  Shop: 'Compra',
  History: 'Histórico',
  Analytics: 'Análise',
  Settings: 'Ajustes',
};

export const unsavedChanges = {
  title: 'Descartar as alterações?',
  body: 'Suas alterações não foram salvas.',
  dismissLabel: 'Continuar editando',
};
