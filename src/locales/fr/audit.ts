export const auditTexts = {
  auditActions: {
    movement: {
      create: 'Mouvement saisi',
      validate: 'Mouvement validé',
      reject: 'Mouvement rejeté',
      withdraw: 'Mouvement retiré',
      flag: 'Mouvement signalé',
      clearFlag: 'Signalement levé',
    },
    import: {
      start: 'Import commencé',
      complete: 'Import terminé',
    },
    feedKey: {
      issue: 'Clé du flux créée',
      revoke: 'Clé du flux révoquée',
    },
    transaction: {
      link: 'Transfert lié à un mouvement',
      recordMovement: 'Mouvement saisi depuis un transfert',
      markOwn: 'Marqué comme transfert personnel',
      dismiss: 'Transfert écarté',
      accept: 'Seconde version acceptée',
      discard: 'Première version gardée',
    },
    statement: {
      share: 'Relevé partagé',
    },
    checkIn: {
      create: 'Pointage',
    },
    ticket: {
      create: 'Ticket créé',
      setStatus: 'Statut du ticket changé',
      assign: 'Ticket attribué',
      comment: 'Ticket commenté',
    },
    task: {
      create: 'Tâche créée',
      complete: 'Tâche faite',
      reopen: 'Tâche rouverte',
    },
    kpiTargets: {
      set: 'Objectifs fixés',
    },
  },
};
