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
    import: {
      start: 'Import started',
      complete: 'Import completed',
    },
    feedKey: {
      issue: 'Feed key issued',
      revoke: 'Feed key revoked',
    },
    transaction: {
      link: 'Transfer linked to a movement',
      recordMovement: 'Movement recorded from a transfer',
      markOwn: 'Marked as the agent’s own transfer',
      dismiss: 'Transfer dismissed',
      accept: 'Second version accepted',
      discard: 'First version kept',
    },
    statement: {
      share: 'Statement shared',
    },
    checkIn: {
      create: 'Checked in',
    },
    ticket: {
      create: 'Ticket created',
      setStatus: 'Ticket status changed',
      assign: 'Ticket assigned',
      comment: 'Ticket commented on',
    },
    task: {
      create: 'Task created',
      complete: 'Task done',
      reopen: 'Task reopened',
    },
    kpiTargets: {
      set: 'Targets set',
    },
  },
};
