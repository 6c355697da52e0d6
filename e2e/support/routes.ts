import { RECORD_TYPES } from '@/domain/entities/record';

/** The screens that need no entry, and so can also be seen empty. */
export const LIST_ROUTES = [
  '/',
  '/timeline',
  '/trends',
  '/milestones',
  '/milestones/upcoming',
  '/milestones/passed',
  '/milestones/months',
  '/milestones/birth',
  '/growth',
  '/diary',
  '/memos',
  '/ledger',
  '/foods',
  '/vaccines',
  '/diapers',
  '/doctor',
  '/deleted',
];

/** Every screen of a signed-in family, opened on that user's entries. */
export async function everyRoute(user) {
  const [[baby], records, milestones, diary, [memo], [ledger]] = await Promise.all(
    ['baby', 'record', 'milestone', 'diary', 'memo', 'ledger'].map((entity) => user.entries(entity)),
  );
  const milestone = milestones.find(({ photoId }) => photoId);
  const written = diary.find(({ photoIds }) => photoIds.length > 0);
  return [
    ...LIST_ROUTES,
    '/more',
    ...RECORD_TYPES.map((type) => `/record/new/${type}`),
    `/record/edit/${records.findLast(({ type }) => type === 'diaper').id}`,
    '/milestones/new',
    '/milestones/from-photos',
    `/milestones/${milestone.id}`,
    `/milestones/${milestones.find(({ planned }) => planned).id}`,
    `/milestones/day?baby=${baby.id}&day=day:months:6`,
    `/milestones/edit/${milestone.id}`,
    `/milestones/photo/${milestone.id}`,
    '/milestones/birth/edit',
    '/diary/new',
    `/diary/${written.id}`,
    `/diary/edit/${written.id}`,
    `/diary/photo/${written.photoIds[0]}?entry=${written.id}`,
    '/memos/new',
    `/memos/edit/${memo.id}`,
    '/ledger/new',
    `/ledger/edit/${ledger.id}`,
    '/reminders',
    '/import',
    '/export',
    '/membership',
    '/settings',
    `/settings/babies/edit/${baby.id}`,
    '/sync-status',
    '/no-such-screen',
  ];
}
