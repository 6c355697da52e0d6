export const more = {
  growth: { title: 'Growth', detail: "Height, weight and head on WHO's curves" },
  diary: { title: 'Diary', detail: 'Moods, words and photos' },
  memos: { title: 'Memos', detail: 'Things to remember' },
  ledger: { title: 'Ledger', detail: 'What came in and went out' },
  foods: { title: 'Foods', detail: 'First tastes and reactions' },
  vaccines: { title: 'Vaccines', detail: 'What was given, and when' },
  diapers: { title: 'Diaper use', detail: 'Counts for stocking up' },
  reminders: { title: 'Reminders', detail: 'Feeds, medicine and coming days' },
  doctor: { title: 'For the doctor', detail: 'A PDF summary or a spreadsheet' },
  import: { title: 'Import', detail: 'From another tracker, or a backup' },
  deleted: { title: 'Recently deleted', detail: 'Bring back an entry or a draft' },
  settings: { title: 'Settings', detail: 'Babies, family, units and account' },
} as const;
