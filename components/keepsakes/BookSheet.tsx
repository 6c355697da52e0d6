import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countEntries } from '@/lib/core/db/entries';
import { useBaby, type Baby } from '@/lib/family/babies';
import type { BookChoices } from '@/lib/keepsakes/book';
import { useBookMaking } from '@/lib/keepsakes/book-making';
import { PICTURED } from '@/lib/keepsakes/months';
import { parsePeriod, readPeriods, type PeriodProblems } from '@/lib/keepsakes/periods';
import { usePagedEntries, useStored } from '@/lib/kit/live/queries';
import { storyFilter } from '@/lib/milestones/queries';
import { Button, IconButton } from '../kit/Button';
import { ChipGroup } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { BookCoverField } from './BookCoverField';

export function BookButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="book-outline" label={t('keepsakes.book.open')} onPress={() => setOpen(true)} />
      {open && <BookSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function BookForm({ baby, make }: { baby: Baby; make(choices: BookChoices): void }): ReactElement | null {
  const { t } = useTranslation();
  const [everything, ownDates] = [t('keepsakes.book.everything'), t('keepsakes.book.dates')];
  const [periodName, setPeriodName] = useState<string>(everything);
  const [typed, setTyped] = useState({ from: '', until: '' });
  const [problems, setProblems] = useState<PeriodProblems>({});
  const [coverId, setCoverId] = useState<BookChoices['coverId']>();

  const periods = useStored(['milestone'], ['bookPeriods', baby.id, baby.birthDate, baby.born], (db) =>
    readPeriods(db, baby),
  );
  const parsed = periodName === ownDates ? parsePeriod(typed) : undefined;
  const { from, before } = parsed?.period ?? periods?.find(({ name }) => name === periodName) ?? {};
  const count = useStored(['milestone'], ['bookLength', baby.id, from, before], (db) =>
    countEntries(db, 'milestone', { ...storyFilter(baby.id), from, before }),
  );
  const { items, loadMore } = usePagedEntries('milestone', {
    babyId: baby.id,
    from,
    before,
    where: [PICTURED],
  });
  if (!periods || !items || count === undefined) return null;

  const covers = items.flatMap(({ title, photoIds }) =>
    photoIds.map((id, index) => ({
      id,
      label: t('keepsakes.book.coverPhoto', { title, number: index + 1 }),
    })),
  );
  const names = [everything, ...(periods.length > 1 ? periods.map(({ name }) => name) : []), ownDates];
  return (
    <>
      <ChipGroup
        label={t('keepsakes.book.period')}
        options={names.map((name) => ({ value: name, label: name }))}
        value={periodName}
        onChange={(name) => {
          setPeriodName(name);
          setCoverId((id) => id && undefined);
        }}
      />
      {parsed &&
        (['from', 'until'] as const).map((end) => (
          <DateField
            key={end}
            label={t(`keepsakes.book.${end}`)}
            value={typed[end]}
            problem={problems[end]}
            onChangeText={(text) => {
              setTyped({ ...typed, [end]: text });
              setProblems({});
              setCoverId((id) => id && undefined);
            }}
          />
        ))}
      {covers[0] && (
        <BookCoverField
          key={`${from}.${before}`}
          options={[{ id: null, label: t('keepsakes.book.wreath') }, ...covers]}
          value={coverId === undefined ? covers[0].id : coverId}
          onChange={setCoverId}
          loadMore={loadMore}
        />
      )}
      <Text color="quiet">{t('keepsakes.book.about', { count })}</Text>
      <Button
        icon="book-outline"
        label={t('keepsakes.book.make')}
        disabled={count === 0}
        onPress={() =>
          parsed?.problems ? setProblems(parsed.problems) : make({ period: { from, before }, coverId })
        }
      />
    </>
  );
}

/** Closing it stops a book that is being made. */
function BookSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const { make, busy, progress, stopWaiting } = useBookMaking(baby, onClose);
  const step =
    progress && progress.done < progress.total
      ? t('keepsakes.book.progress', { done: progress.done + 1, total: progress.total })
      : t('keepsakes.book.binding');
  return (
    <Sheet title={t('keepsakes.book.title', { name: baby.name })} onClose={onClose}>
      {stopWaiting && (
        <>
          <Text role="alert" aria-live="polite" color="quiet">
            {t('keepsakes.book.slow')}
          </Text>
          <Button kind="outlined" label={t('keepsakes.book.stopWaiting')} onPress={stopWaiting} />
        </>
      )}
      {busy ? (
        <Button kind="soft" busy label={step} onPress={() => {}} />
      ) : (
        <BookForm baby={baby} make={make} />
      )}
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
