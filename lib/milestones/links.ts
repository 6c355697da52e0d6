/** The milestone form, dated tomorrow. */
export const NEW_PLAN_HREF = '/milestones/new?plan=1';

/** The address of one computed day, for the app's own links and for notifications. */
export function dayHref(babyId: string, key: string): string {
  return `/milestones/day?baby=${babyId}&day=${encodeURIComponent(key)}`;
}

export function milestoneHref(id: string): string {
  return `/milestones/${id}`;
}

export function editHref(id: string): string {
  return `/milestones/edit/${id}`;
}

export function photoHref(id: string, photoId: string): string {
  return `/milestones/photo/${id}?photo=${photoId}`;
}
