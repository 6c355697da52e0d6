import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PortraitButton } from '@/components/birth/PortraitButton';
import { WithMilestone } from '@/components/milestones/WithMilestone';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { milestoneHref } from '@/lib/milestones/links';

export default function MilestonePhoto(): ReactElement {
  const { t } = useTranslation();
  const { photo = '' } = useLocalSearchParams<{ photo?: string }>();
  return (
    <WithMilestone>
      {(milestone, baby) => {
        const { title, photoIds } = milestone;
        // Another caregiver may have removed the photo meanwhile.
        const index = Math.max(0, photoIds.indexOf(photo));
        const photos = photoIds.map((id) => ({ id }));
        const shown = photos[index];
        if (!shown) return <Redirect href={milestoneHref(milestone.id)} />;
        const number = index + 1;
        return (
          <PhotoViewer
            id={shown.id}
            previous={photos[index - 1]}
            next={photos[index + 1]}
            onTurn={({ id }) => router.setParams({ photo: id })}
            label={title}
            title={
              photos.length > 1
                ? t('photos.viewer.place', { number, total: photos.length })
                : t('photos.photo')
            }
            backTo={milestoneHref(milestone.id)}
            fileTitle={`${baby.name} ${title} ${number}`}
          >
            <PortraitButton milestone={milestone} photoId={shown.id} />
          </PhotoViewer>
        );
      }}
    </WithMilestone>
  );
}
