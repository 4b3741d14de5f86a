export const data = {
  title: 'Seus dados',
  hint: 'Suas compras existem só neste telefone. Salve um backup para mantê-las se você o trocar ou perder.',
  deleteAll: 'Apagar todos os dados',
  deleteAllTitle: 'Apagar todos os dados?',
  deleteAllBody:
    'Todas as compras, itens, lojas e fotos serão removidos deste telefone, assim como sua lista de compras. Seus ajustes ficam. Não é possível desfazer.',
  deleteAllAction: 'Apagar tudo',
  deleting: 'Apagando seus dados',
  deletingBody: 'Mantenha o TagTally aberto até terminar.',
  deleteAllFailed: 'Nem tudo foi apagado',
  deletedAll: 'Todos os dados apagados',
};

export const backup = {
  save: 'Salvar um backup',
  lastSaved: 'Último backup: {{date}}',
  neverSaved: 'Nenhum backup salvo',
  restore: 'Restaurar um backup',
  checking: 'Verificando o backup',
  restoreTitle: 'Restaurar este backup?',
  contents: 'Data: {{date}}. Contém {{trips}}, {{items}} e {{photos}}.',
  willAdd_one: '{{count}} compra será adicionada.',
  willAdd_other: '{{count}} compras serão adicionadas.',
  willUpdate_one: '{{count}} compra será substituída pela versão mais recente.',
  willUpdate_other:
    '{{count}} compras serão substituídas pelas versões mais recentes.',
  willFinishTrip:
    'Só pode haver uma compra em andamento, por isso uma não terminada de um backup vai para o Histórico.',
  willRecoverPhotos_one: '{{count}} foto em falta será recuperada.',
  willRecoverPhotos_other: '{{count}} fotos em falta serão recuperadas.',
  willRestoreList: 'Sua lista de compras será atualizada.',
  willRestoreProducts: 'Os produtos renomeados e unidos serão atualizados.',
  willRestoreBudget: 'O orçamento mensal será restaurado.',
  willRestoreSettings: 'Os ajustes também serão restaurados.',
  outcomes: { new: 'Novas', updated: 'Atualizadas', unchanged: 'Inalteradas' },
  conflict_one:
    '{{count}} compra é diferente e não se sabe qual versão é mais recente.',
  conflict_other:
    '{{count}} compras são diferentes e não se sabe qual versão é mais recente.',
  conflictChoice: 'Versão a manter',
  conflictChoices: { phone: 'Este telefone', backup: 'O backup' },
  otherCurrency:
    'Os valores deste backup estão em {{otherCurrencySymbol}}. Serão exibidos com {{currencySymbol}}, sem conversão.',
  restoreAction: 'Restaurar',
  nothingNewTitle: 'Nada de novo para restaurar',
  nothingNewBody: 'Todas as compras dele já estão neste telefone.',
  restoring: 'Restaurando suas compras',
  restored_one: '{{count}} compra restaurada',
  restored_other: '{{count}} compras restauradas',
  restoredOther: 'Backup restaurado',
  restoreFailed: 'Nada foi restaurado',
  exportSpreadsheet: 'Exportar para planilha',
  exportSpreadsheetDetail: 'Para Excel, Numbers ou Sheets',
  exportCsv: 'Exportar como CSV',
  files: {
    backup: {
      preparing: 'Preparando seu backup',
      saved: 'Backup salvo',
      failed: 'O backup não foi salvo',
    },
    spreadsheet: {
      preparing: 'Preparando sua planilha',
      saved: 'Planilha salva',
      failed: 'A planilha não foi salva',
    },
    csv: {
      preparing: 'Preparando seu arquivo CSV',
      saved: 'Arquivo CSV salvo',
      failed: 'O arquivo CSV não foi salvo',
    },
  },
  restIsSaved: 'Todo o resto está no arquivo.',
  reminder_one:
    '{{count}} compra não está em nenhum backup e seria perdida com este telefone.',
  reminder_other:
    '{{count}} compras não estão em nenhum backup e seriam perdidas com este telefone.',
  reminderAction: 'Fazer backup agora',
  dismissReminder: 'Dispensar o lembrete de backup',
  photos_one: '{{count}} foto',
  photos_other: '{{count}} fotos',
};

export const losses = {
  trips_one: 'Não foi possível ler {{count}} compra.',
  trips_other: 'Não foi possível ler {{count}} compras.',
  incompleteTrips_one: 'Faltam itens ou detalhes em {{count}} compra.',
  incompleteTrips_other: 'Faltam itens ou detalhes em {{count}} compras.',
  photos_one: '{{count}} foto está em falta ou danificada.',
  photos_other: '{{count}} fotos estão em falta ou danificadas.',
  records: 'Não foi possível ler alguns itens da lista ou nomes de produtos.',
};

export const errors = {
  notSaved: 'Não foi possível salvar. Tente de novo.',
  fileFailed: 'Não foi possível ler ou gravar um arquivo. Tente de novo.',
  activeTripExists:
    'Só pode haver uma compra em andamento. Termine ou descarte a atual primeiro.',
  emptyTrip: 'Uma compra precisa de pelo menos um item.',
  itemLimitReached:
    'Uma compra pode ter no máximo {{maximum}} itens. Termine-a e comece outra.',
  listLimitReached:
    'A lista de compras pode ter no máximo {{maxListEntries}} itens, por isso nada foi adicionado.',
  quantityOutOfRange: 'A quantidade chegou ao limite.',
  discountAboveGross:
    'O desconto seria maior que o preço. Abra o item para reduzi-lo primeiro.',
  notFound: 'Esse item ou compra não está mais disponível.',
  diskFull:
    'Não foi possível salvar porque o armazenamento está cheio. Libere espaço e tente de novo.',
  newerDatabase:
    'Seus dados foram salvos por um TagTally mais recente. Atualize o app.',
  damagedDatabase: 'Não foi possível salvar porque os dados estão danificados.',
  cancelled: 'Cancelado. Nada foi alterado.',
  notBackup:
    'Este arquivo não é um backup do TagTally. Escolha o zip criado por “Salvar um backup”.',
  encryptedBackup:
    'Este arquivo tem senha. Descompacte-o, compacte-o sem senha e escolha o novo arquivo.',
  unsupportedCompression:
    'O TagTally não lê a compressão deste zip. Descompacte-o e compacte-o com a padrão (Deflate).',
  invalidBackupEncoding:
    'O texto de {{location}} não é UTF-8 e os nomes ficariam ilegíveis. Salve esse arquivo como UTF-8 ou escolha o backup original.',
  backupTripTooLong:
    'Uma compra deste backup tem mais de {{maximum}} itens: {{location}}.',
  truncatedBackup:
    'Este backup está incompleto ou danificado. Copie-o de novo para este telefone.',
  newerBackup:
    'Este backup foi feito por um TagTally mais recente. Atualize o app e tente de novo.',
  invalidBackupRecord: 'Este backup tem um registro inválido: {{location}}.',
  backupTooLarge:
    'Este backup é grande demais. O limite é de {{entryCount}} arquivos e {{gigabytes}} GB descompactados.',
  photoFailures: {
    diskFull:
      'O armazenamento está cheio, por isso o item foi salvo sem a foto.',
    unreadable:
      'Não foi possível ler a imagem, por isso o item foi salvo sem a foto.',
  },
  photoReplaceFailures: {
    diskFull:
      'O armazenamento está cheio, por isso o item foi salvo com a foto anterior.',
    unreadable:
      'Não foi possível ler a imagem, por isso o item foi salvo com a foto anterior.',
  },
};

export const recovery = {
  newerDatabase: {
    title: 'Atualize o TagTally para continuar',
    body: 'Suas compras foram salvas por uma versão mais recente do app. Estão intactas e abrirão após a atualização.',
  },
  damagedDatabase: {
    title: 'Não foi possível ler suas compras',
    body: 'O arquivo que as contém está danificado. Nada foi apagado. O TagTally pode copiar para um novo arquivo as compras e fotos ainda legíveis.',
  },
  diskFull: {
    title: 'O armazenamento está cheio',
    body: 'O TagTally precisa de algum espaço para abrir suas compras. Libere espaço e tente de novo.',
  },
  unknown: {
    title: 'Não foi possível abrir suas compras',
    body: 'Nada foi apagado. Tente de novo ou reinicie o telefone.',
  },
  rescue: 'Recuperar minhas compras',
  rescuing: 'Recuperando suas compras',
  rescued_one: '{{count}} compra recuperada',
  rescued_other: '{{count}} compras recuperadas',
  noneRescued: 'Não foi possível recuperar nenhuma compra',
  nothingLost: 'Nenhuma compra ou foto foi perdida.',
  restoreHint:
    'Se você tem um backup, restaure-o em Ajustes para trazer de volta o que falta.',
  rescueFailed: 'A recuperação não foi concluída',
  continue: 'Continuar',
  rescueEarlier: 'Recuperar compras anteriores',
  rescueEarlierDetail: 'Guardadas por “Começar do zero”',
  startAfresh: 'Começar do zero',
  startAfreshTitle: 'Começar sem compras?',
  startAfreshBody:
    'O arquivo antigo e suas fotos ficam neste telefone até você usar “Apagar todos os dados”. Em Ajustes, você pode recuperá-los depois ou restaurar um backup.',
  crashTitle: 'Algo deu errado',
  crashBody: 'Tudo o que você salvou está seguro.',
};
