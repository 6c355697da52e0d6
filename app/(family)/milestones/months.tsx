import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareMonthsButton } from '@/components/keepsakes/MonthsCard';
import { MonthSquares } from '@/components/keepsakes/MonthSquares';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { Overline } from '@/components/kit/Text';
import { useBaby } from '@/lib/family/babies';
import { readMonthGrid } from '@/lib/keepsakes/months';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';

export default function MonthByMonth(): ReactElement {
  const { t } = useTranslation();
  const { id, name, birthDate, born } = useBaby();
  const today = useToday();
  const grid = useStored(['milestone', 'photo'], ['monthGrid', id, birthDate, born], async (db) =>
    born ? readMonthGrid(db, { id, birthDate }) : null,
  );
  return (
    <Page
      title={t('keepsakes.months.title')}
      backTo="/milestones"
      footer={
        grid?.squares.some(({ milestone }) => milestone) && <ShareMonthsButton name={name} grid={grid} />
      }
    >
      {!born && <EmptyState icon="grid-outline" title={t('keepsakes.months.expected')} />}
      {grid && (
        <>
          <Overline>{t('keepsakes.months.card', { name })}</Overline>
          <MonthSquares babyId={id} grid={grid} />
        </>
      )}
      {grid?.squares.some(({ day, milestone }) => !milestone && day.date <= today) && (
        <Button
          kind="soft"
          icon="images-outline"
          label={t('fromPhotos.title')}
          onPress={() => router.push('/milestones/from-photos')}
        />
      )}
    </Page>
  );
}
