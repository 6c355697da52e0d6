export function HomeMilestones(): null {
  return null;
}
