import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareCardButton } from '@/components/keepsakes/ShareCardSheet';
import { Button, IconButton } from '@/components/kit/Button';
import { Page } from '@/components/kit/Page';
import { Celebration } from '@/components/milestones/Celebration';
import { emblemOf } from '@/components/milestones/icons';
import { MilestoneDetails } from '@/components/milestones/MilestoneDetails';
import { PlanAction, PlanDetails } from '@/components/milestones/PlanDetails';
import { WithMilestone } from '@/components/milestones/WithMilestone';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import type { Baby } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { deleteWithUndo } from '@/lib/kit/forms/deleting';
import { useExit } from '@/lib/kit/forms/navigation';
import { birthHref } from '@/lib/milestones/birth';
import type { Milestone } from '@/lib/milestones/coming-days';
import { editHref, photoHref } from '@/lib/milestones/links';

function MilestonePage({ milestone, baby }: { milestone: Milestone; baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const exit = useExit();
  const { id, title, photoIds, planned } = milestone;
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
      footer={
        planned ? <PlanAction plan={milestone} baby={baby} /> : <ShareCardButton milestone={milestone} />
      }
    >
      {planned && <PlanDetails plan={milestone} />}
      {photoIds.length > 0 && (
        <PhotoGallery
          photoIds={photoIds}
          label={title}
          onOpen={(photoId) => router.push(photoHref(id, photoId))}
        />
      )}
      {!planned && photoIds.length === 0 && (
        <Celebration {...emblemOf(milestone)}>
          <Button kind="plain" icon="camera-outline" label={t('milestones.addPhoto')} onPress={edit} />
        </Celebration>
      )}
      {!planned && <MilestoneDetails milestone={milestone} baby={baby} />}
    </Page>
  );
}

export default function OneMilestone(): ReactElement {
  return (
    <WithMilestone>
      {(milestone, baby) =>
        milestone.sourceKey === BIRTH_KEY ? (
          <Redirect href={birthHref(baby.id)} />
        ) : (
          <MilestonePage milestone={milestone} baby={baby} />
        )
      }
    </WithMilestone>
  );
}
