import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/core/session/state';
import { monthName } from '@/lib/keepsakes/words';
import type { MonthGrid, MonthSquare } from '@/lib/keepsakes/months';
import { attempt } from '@/lib/kit/feedback/actions';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { useToday } from '@/lib/kit/live/clock';
import { definePreference } from '@/lib/kit/live/preferences';
import { formatDate } from '@/lib/kit/text/format';
import { saveMilestone, unsaveMilestone } from '@/lib/milestones/edits';
import { milestoneHref } from '@/lib/milestones/links';
import { dayTitle } from '@/lib/milestones/words';
import { usePicking } from '@/lib/photos/picking';
import { Button } from '../kit/Button';
import { ProblemText } from '../kit/FieldFrame';
import { Icon } from '../kit/Icon';
import { Sheet } from '../kit/Sheet';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { inRows, PhotoRow } from '../photos/PhotoGrid';
import { SourceButtons } from '../photos/SourceButtons';
import { StoredPhoto } from '../photos/StoredPhoto';

// Stored, so that a photo taken while Android ended the app still goes to its month.
const askedSquare = definePreference<{ babyId: string; day: MonthSquare['day'] } | null>('askedSquare', null);

const EMPTY = { borderRadius: 'field', alignItems: 'center', justifyContent: 'center' } as const;

interface SquareProps extends MonthSquare {
  shape: number;
  onInvite(): void;
}

function Square({ month, day, milestone, shape, onInvite }: SquareProps): ReactElement {
  const { t } = useTranslation();
  const isAhead = day.date > useToday() && !milestone;
  const name = monthName(month);
  const caption = (
    <Text size="small" bold={!isAhead} color={isAhead ? 'quiet' : 'ink'} textAlign="center" marginTop="hair">
      {name}
    </Text>
  );
  if (isAhead) {
    return (
      <Column accessible>
        <Column {...EMPTY} aspectRatio={shape} borderWidth={1.5} borderColor="rule">
          <Text size="small" color="quiet" textAlign="center">
            {formatDate(day.date, 'dayAndMonth')}
          </Text>
        </Column>
        {caption}
      </Column>
    );
  }
  const own = milestone?.sourceKey === day.key ? milestone : null;
  return (
    <Tappable
      label={t(`keepsakes.months.${own ? 'open' : milestone ? 'change' : 'add'}`, { month: name })}
      onPress={own ? () => router.push(milestoneHref(own.id)) : onInvite}
    >
      {milestone ? (
        <StoredPhoto id={milestone.photoId} aspectRatio={shape} borderRadius="field" />
      ) : (
        <Column {...EMPTY} aspectRatio={shape} backgroundColor="accentWash">
          <Icon name="add" size="emblem" />
        </Column>
      )}
      {caption}
    </Tappable>
  );
}

/** The first year's twelve photos. A photo that is given to a square is saved as that month's milestone. */
export function MonthSquares({ babyId, grid }: { babyId: string; grid: MonthGrid }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const [invited, setInvited] = useState<MonthSquare>();
  const close = (): void => setInvited(undefined);

  async function fill(photoId: string): Promise<void> {
    const asked = askedSquare.get();
    if (!asked) return;
    const { day } = asked;
    const fields = { title: dayTitle(day), date: day.date, sourceKey: day.key, photoIds: [photoId] };
    const saved = await store.write((tx) => saveMilestone(tx, asked.babyId, fields)).finally(close);
    offerUndo(t('milestones.saved', { title: saved.after.title }), (tx) => unsaveMilestone(tx, saved));
  }
  const picking = usePicking({ onPicked: ({ id }) => attempt(() => fill(id)) });

  const squares = grid.squares.map((square) => (
    <Square key={square.month} {...square} shape={grid.shape} onInvite={() => setInvited(square)} />
  ));
  const lender = invited?.milestone;
  return (
    <Column gap="snug">
      {inRows(squares).map((row, index) => (
        <PhotoRow key={index} tiles={row} />
      ))}
      {invited && (
        <Sheet title={dayTitle(invited.day)} onClose={close}>
          <Text color="quiet">
            {lender
              ? t('keepsakes.months.borrowed', { title: lender.title })
              : t('keepsakes.months.invite', { date: formatDate(invited.day.date) })}
          </Text>
          <SourceButtons
            picking={picking}
            onPress={(source) => {
              askedSquare.set({ babyId, day: invited.day }).catch(console.error);
              picking.pick(source);
            }}
          />
          {picking.problem && <ProblemText problem={picking.problem} />}
          {lender && (
            <Button
              kind="soft"
              label={t('keepsakes.months.openLender')}
              onPress={() => {
                close();
                router.push(milestoneHref(lender.id));
              }}
            />
          )}
          <Button kind="plain" label={t('common.close')} onPress={close} />
        </Sheet>
      )}
    </Column>
  );
}
