export const membership = {
  title: 'Membership',
  reached: {
    diaryPhotos: 'More than {{free}} photos in a diary entry need membership.',
    ledgerEntries: 'More than {{free}} ledger entries in a month need membership.',
    babies: 'A second baby needs membership.',
    growthExports: 'Exporting the growth curves needs membership.',
  },
  draftKept: 'Anything you typed is waiting when you go back.',
  state: {
    free: 'Free plan',
    lapsed: 'Free plan',
    member: 'Member',
    throughOwner: 'Covered by the family',
    unconfirmed: 'Not confirmed',
  },
  detail: {
    free: 'Everything is included but the four things below.',
    lapsed: 'Your membership ended on {{date}}. All that you added is still here.',
    member: 'Until {{date}}, on all of your devices.',
    throughOwner: "The family's owner is a member.",
    unconfirmed:
      'This phone has not reached the server for over {{days}} days. Connect once to use your membership again.',
  },
  includes: 'Membership adds',
  benefit: {
    diaryPhotos: 'More than {{free}} photos per diary entry',
    ledgerEntries: 'More than {{free}} ledger entries a month',
    babies: 'More than one baby',
    growthExports: 'Growth curves as a PDF',
  },
  buy: { monthly: 'Join for a month', yearly: 'Join for a year' },
  extend: { monthly: 'Add a month', yearly: 'Add a year' },
  restore: 'Restore membership',
  noCharge: 'No payment is taken, and nothing renews by itself.',
  askOwner: "Ask the family's owner, {{email}}, to become a member. That covers everyone in the family.",
  carryOn: 'Continue',
  bought: 'You are a member',
  restored: 'Membership restored',
  problems: {
    nothingToRestore: 'This account has no running membership.',
    purchasesOff: 'This server takes no purchases, so nothing changed. Ask whoever runs it for membership.',
  },
} as const;
