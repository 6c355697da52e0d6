import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { REMOVED_BABY_DAYS } from '@/domain/entities/baby';
import { useFamily, useSession } from '@/lib/core/session/state';
import type { Baby } from '@/lib/family/babies';
import { bringBackBaby, IS_REMOVED } from '@/lib/family/removal';
import { attempt } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';
import { useEntries } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { Button } from '../kit/Button';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';

/** For each baby, the removal that this phone's user has read of. */
const seenRemovals = definePreference<Record<string, string | null>>('seenRemovals', {});

function useRemovedBabies(): Baby[] {
  return useEntries('baby', { oldestFirst: true, where: [IS_REMOVED] }) ?? [];
}

function RemovedBaby({ baby, onDismiss }: { baby: Baby; onDismiss?(): void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { id, name, removedAt, removedBy } = baby;
  const email = useFamily().members.find(({ userId }) => userId === removedBy)?.email ?? '';
  const who = removedBy === store.userId ? 'byYou' : email ? 'byMember' : 'byFormerMember';
  const date = formatDate(localDateOf(removedAt ?? 0));

  async function bringBack(): Promise<void> {
    await store.write((tx) => bringBackBaby(tx, id));
    showSnackbar({ message: t('family.baby.removed.back', { name }) });
  }

  return (
    <Card paddingBottom={onDismiss ? 'tight' : 'cozy'}>
      <Column gap="hair">
        <Text bold>{t(`family.baby.removed.${who}`, { name, email })}</Text>
        <Text size="small" color="quiet">
          {t('family.baby.removed.body', { days: REMOVED_BABY_DAYS, date })}
        </Text>
      </Column>
      <Column>
        <Button
          kind="soft"
          icon="arrow-undo"
          label={t('family.baby.removed.bringBack', { name })}
          onPress={() => attempt(bringBack)}
        />
        {onDismiss && <Button kind="plain" label={t('family.baby.removed.dismiss')} onPress={onDismiss} />}
      </Column>
    </Card>
  );
}

/** Every deleted baby that can still be brought back. */
export function RemovedBabies(): ReactElement[] {
  return useRemovedBabies().map((baby) => <RemovedBaby key={baby.id} baby={baby} />);
}

/** Tells of a baby that someone else deleted, until the user has read it. */
export function RemovalNews(): ReactElement[] {
  const { userId } = useSession().store;
  const seen = usePreference(seenRemovals);
  return useRemovedBabies()
    .filter(({ id, removedAt, removedBy }) => removedBy !== userId && seen[id] !== removedAt)
    .map((baby) => (
      <RemovedBaby
        key={baby.id}
        baby={baby}
        onDismiss={() => attempt(() => seenRemovals.set({ ...seen, [baby.id]: baby.removedAt }))}
      />
    ));
}
