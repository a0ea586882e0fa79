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
  },
};
