import { change } from './caller';

/** Stores milestones for the owner's baby, as another phone would have long ago. Returns their ids. */
export async function storeMilestones(owner, ...milestones) {
  const changes = milestones.map((fields) =>
    change('milestone', { babyId: owner.babyId, ...fields }, { updatedAt: '2000-01-01T00:00:00.000Z' }),
  );
  await owner.store(changes);
  return changes.map(({ id }) => id);
}
