import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareCardButton } from '@/components/keepsakes/ShareCardSheet';
import { Button, IconButton } from '@/components/kit/Button';
import { Page } from '@/components/kit/Page';
import { Celebration } from '@/components/milestones/Celebration';
import { emblemOf } from '@/components/milestones/icons';
import { MilestoneDetails } from '@/components/milestones/MilestoneDetails';
import { WithMilestone } from '@/components/milestones/WithMilestone';
import { WholePhoto } from '@/components/photos/WholePhoto';
import type { Baby } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { deleteWithUndo } from '@/lib/kit/forms/deleting';
import { useExit } from '@/lib/kit/forms/navigation';
import type { Milestone } from '@/lib/milestones/coming-days';
import { editHref } from '@/lib/milestones/links';

function MilestonePage({ milestone, baby }: { milestone: Milestone; baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const { id, title, photoId } = milestone;
  const edit = (): void => router.push(editHref(id));
  const [remove] = useAction(async () => {
    await deleteWithUndo('milestone', [id], t('milestones.deleted', { title }));
    exit.back('/milestones');
  });
  return (
    <Page
      title={baby.name}
      backTo="/milestones"
      actions={
        <>
          <IconButton icon="trash-outline" color="quiet" label={t('common.delete')} onPress={remove} />
          <IconButton icon="create-outline" label={t('common.edit')} onPress={edit} />
        </>
      }
      footer={<ShareCardButton milestone={milestone} />}
    >
      {photoId ? (
        <WholePhoto id={photoId} label={title} />
      ) : (
        <Celebration {...emblemOf(milestone)}>
          <Button kind="plain" icon="camera-outline" label={t('milestones.addPhoto')} onPress={edit} />
        </Celebration>
      )}
      <MilestoneDetails milestone={milestone} baby={baby} />
    </Page>
  );
}

export default function OneMilestone(): ReactElement {
  return (
    <WithMilestone>{(milestone, baby) => <MilestonePage milestone={milestone} baby={baby} />}</WithMilestone>
  );
}
