export const birth = {
  age: {
    gestation_zero: '{{weeks}} weeks',
    gestation_one: '{{weeks}} weeks 1 day',
    gestation_other: '{{weeks}} weeks {{count}} days',
    beforeDue: '{{gestation}} of pregnancy',
    corrected: '{{age}} corrected',
    born: 'Born {{date}}',
    bornEarly: 'Born {{date}} at {{gestation}}',
    due: 'Due {{date}}',
  },
} as const;
