export const auditTexts = {
  auditActions: {
    movement: {
      create: 'Movement recorded',
      validate: 'Movement validated',
      reject: 'Movement rejected',
      withdraw: 'Movement withdrawn',
      flag: 'Movement flagged',
      clearFlag: 'Flag cleared',
    },
  },
};
