export const deleted = {
  title: 'Recently deleted',
  about: 'Entries and drafts that are deleted on this phone wait here for {{days}} days.',
  empty: 'Nothing deleted',
  draft: 'Unsaved draft',
  restore: 'Bring back',
  restored: 'It is back',
  forGood: 'Delete for good',
  confirm: 'Delete this for good?',
  confirmBody: 'It cannot be brought back afterwards.',
  babyGone: 'Its baby has been deleted. Bring the baby back in Settings first.',
} as const;
