import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fillingsOf, type PhotoDay } from '@/domain/milestones/from-photos/days';
import { reviseDay } from '@/domain/milestones/from-photos/revise';
import { chooseFor, MOST_AT_ONCE } from '@/domain/milestones/from-photos/roll';
import { useHasBaby, type Baby } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { useRollForm, type RollForm } from '@/lib/milestones/from-photos/form';
import { describeBatch, type Batch } from '@/lib/photos/picking';
import { Button, IconButton } from '../../kit/Button';
import { EmptyState } from '../../kit/EmptyState';
import { ProblemText } from '../../kit/FieldFrame';
import { RemoveButton } from '../../kit/FormPage';
import { ListPage } from '../../kit/ListPage';
import { ProgressBar } from '../../kit/ProgressBar';
import { Column, Row } from '../../kit/Stacks';
import { Text } from '../../kit/Text';
import { BabyAndTwins } from '../BabyAndTwins';
import { PhotoDayCard } from './PhotoDayCard';
import { PhotoDaySheet } from './PhotoDaySheet';

function Progress({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="snug">
      <Column flex={1} gap="tight">
        <Text bold>{describeBatch(batch)}</Text>
        <ProgressBar label={t('photos.preparing')} percent={Math.round((100 * batch.done) / batch.total)} />
      </Column>
      <Button kind="soft" label={t('fromPhotos.stop')} onPress={batch.stop} />
    </Row>
  );
}

function MainAction({ form }: { form: RollForm }): ReactElement {
  const { t } = useTranslation();
  const { days = [], draft, picking } = form;
  const hasBaby = useHasBaby(draft.values.babyId);
  const [save, saving] = useAction(form.save);
  const count = fillingsOf(days).length;
  if (picking.batch) return <Progress batch={picking.batch} />;
  if (picking.choosing) return <Button kind="soft" busy label={t('photos.choosing')} onPress={form.choose} />;
  if (count > 0)
    return (
      <Button label={t('fromPhotos.save', { count })} busy={saving} disabled={!hasBaby} onPress={save} />
    );
  const label = t(days.length > 0 ? 'fromPhotos.chooseMore' : 'fromPhotos.choose');
  return (
    <Button
      kind={days.length > 0 ? 'soft' : 'main'}
      icon="images-outline"
      label={label}
      onPress={form.choose}
    />
  );
}

function Overview({ form: { days = [], draft, picking, twins } }: { form: RollForm }): ReactElement {
  const { t } = useTranslation();
  const { photoIds, remaining, repeats } = draft.values;
  const notes = [
    remaining > 0 && t('fromPhotos.unfinished', { count: remaining }),
    repeats > 0 && t('fromPhotos.repeated', { count: repeats }),
  ].filter(Boolean);
  return (
    <Column gap="snug">
      <BabyAndTwins draft={draft} twins={twins} disabled={picking.busy || picking.choosing} />
      {picking.busy && (
        <EmptyState icon="images" title={t('fromPhotos.busyTitle')} body={t('fromPhotos.busyBody')} />
      )}
      {picking.problem && <ProblemText problem={picking.problem} />}
      {!picking.busy && notes.length > 0 && (
        <Column role="status" padding="snug" borderRadius="field" backgroundColor="warmWash">
          <Text size="small">{notes.join('\n')}</Text>
        </Column>
      )}
      {days.length > 0 && (
        <Text size="small" color="quiet">
          {t('fromPhotos.summary', {
            photos: t('photos.count', { count: photoIds.length }),
            days: t('fromPhotos.days', { count: days.length }),
          })}
        </Text>
      )}
    </Column>
  );
}

/** Turns many photos into days of a baby's story. */
export function RollPage({ baby }: { baby: Baby }): ReactElement {
  const { t } = useTranslation();
  const form = useRollForm(baby);
  const { days, draft, picking, today } = form;
  const [open, setOpen] = useState<PhotoDay>();
  // The cards are then drawn in slices, between which the screen answers.
  const drawnDays = useDeferredValue(days);
  const canSave = days?.some(({ saving }) => saving.length > 0);
  return (
    <>
      <ListPage
        title={t('fromPhotos.title')}
        backTo="/milestones"
        actions={
          draft.values.photoIds.length + draft.values.remaining > 0 &&
          !picking.busy && (
            <>
              <RemoveButton label={t('common.draft.discard')} run={draft.startOver} />
              {canSave && <IconButton icon="add" label={t('fromPhotos.chooseMore')} onPress={form.choose} />}
            </>
          )
        }
        top={<Overview form={form} />}
        items={days && drawnDays}
        rowsAtOnce={3}
        renderItem={(day) => (
          <PhotoDayCard
            baby={baby}
            day={day}
            onOpen={() => setOpen(day)}
            onChoose={(choice) => draft.update((roll) => chooseFor(roll, day.id, choice))}
          />
        )}
        empty={
          <EmptyState
            icon="images"
            title={t('fromPhotos.emptyTitle', { name: baby.name })}
            body={t('fromPhotos.emptyBody', { most: MOST_AT_ONCE })}
          />
        }
        footer={(days || picking.busy) && <MainAction form={form} />}
      />
      {open && (
        <PhotoDaySheet
          baby={baby}
          today={today}
          day={open}
          onClose={(revision) => {
            setOpen(undefined);
            if (revision) draft.update((roll) => reviseDay(roll, open, revision));
          }}
        />
      )}
    </>
  );
}
