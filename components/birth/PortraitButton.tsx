import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editEntry } from '@/lib/core/db/edits';
import { useSession } from '@/lib/core/session/state';
import { useBaby } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import type { Milestone } from '@/lib/milestones/coming-days';
import { Button } from '../kit/Button';

/** Makes one of a milestone's photos the baby's portrait, or takes that back. */
export function PortraitButton({
  milestone,
  photoId,
}: {
  milestone: Milestone;
  photoId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const baby = useBaby(milestone.babyId);
  const isPicked = baby.portrait?.photoId === photoId && baby.portrait.milestoneId === milestone.id;
  const [change] = useAction(async () => {
    const portrait = isPicked ? null : { milestoneId: milestone.id, photoId };
    await store.write((tx) => editEntry(tx, 'baby', baby, { portrait }));
    offerUndo(t('birth.portrait.changed', { name: baby.name }), (tx) =>
      editEntry(tx, 'baby', { ...baby, portrait }, { portrait: baby.portrait }),
    );
  });
  const label = t(isPicked ? 'birth.portrait.stop' : 'birth.portrait.use');
  return <Button kind="soft" icon="person-circle-outline" label={label} onPress={change} />;
}
