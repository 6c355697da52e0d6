import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { wordsOfDraft } from '@/domain/drafts';
import { photoIdsOf } from '@/domain/photos';
import type { Change } from '@/domain/protocol';
import { useSession } from '@/lib/core/session/state';
import { chosenBaby, useBabies } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { deleteForGood, restore, type DeletedItem } from '@/lib/kit/forms/recently-deleted';
import { useToday } from '@/lib/kit/live/clock';
import { formatDay } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { describeEntry } from '@/lib/sync-status/describe';
import { Button } from '../kit/Button';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { inRows, PhotoRow } from '../photos/PhotoGrid';
import { StoredPhoto } from '../photos/StoredPhoto';

function Words({ label, children }: { label?: string; children: string }): ReactElement | null {
  if (!children) return null;
  return (
    <Column backgroundColor="ground" borderRadius="small" padding="snug">
      {label && (
        <Text size="small" bold color="quiet">
          {label}
        </Text>
      )}
      <Text userSelect="text">{children}</Text>
    </Column>
  );
}

/** Something that was deleted: its words and photos, and the ways to bring it back or end it. */
export function DeletedCard({ item }: { item: DeletedItem }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const units = useUnits();
  const today = useToday();
  const babies = useBabies();
  const { entity, entries, discarded, babyId, at } = item;
  const baby = babies.find(({ id }) => id === babyId);
  const isBabyGone = babyId !== undefined && !baby;
  const drafts = discarded ? [discarded.draft] : Object.values(item.drafts);
  const photoIds = new Set([...entries, ...drafts.map(({ touched = {} }) => touched)].flatMap(photoIdsOf));
  const details = [babies.length > 1 && baby?.name, at !== undefined && formatDay(localDateOf(at), today)];
  const tiles = [...photoIds].map((id) => (
    <StoredPhoto key={id} id={id} badge="none" aspectRatio={1} borderRadius="small" />
  ));

  const [bringBack] = useAction(async () => {
    await store.write((tx) => restore(tx, item));
    const href = drafts[0]?.href;
    if (!href) return showSnackbar({ message: t('deleted.restored') });
    if (babyId) await chosenBaby.set(babyId);
    router.push(href);
  });

  const [erase] = useAction(async () => {
    if (await confirmDestroying(t('deleted.confirm'), t('deleted.confirmBody'), t('common.delete')))
      await store.write((tx) => deleteForGood(tx, item));
  });

  return (
    <Card role="group" aria-label={t(`sync.entity.${entity}`)}>
      <Column>
        <Text bold>{t(`sync.entity.${entity}`)}</Text>
        {details.some(Boolean) && (
          <Text size="small" color="quiet">
            {details.filter(Boolean).join(' · ')}
          </Text>
        )}
      </Column>
      {entries.map(({ id, ...payload }) => (
        <Words key={id}>{describeEntry({ entity, payload } as Change, units)}</Words>
      ))}
      {drafts.map((draft, index) => (
        <Words key={index} label={t('deleted.draft')}>
          {wordsOfDraft(draft)}
        </Words>
      ))}
      {inRows(tiles).map((row, index) => (
        <PhotoRow key={index} tiles={row} />
      ))}
      {isBabyGone && (
        <Text size="small" color="quiet">
          {t('deleted.babyGone')}
        </Text>
      )}
      <Row flexWrap="wrap" gap="tight">
        {!isBabyGone && <Button kind="soft" flexGrow={1} label={t('deleted.restore')} onPress={bringBack} />}
        <Button kind="plainDestructive" flexGrow={1} label={t('deleted.forGood')} onPress={erase} />
      </Row>
    </Card>
  );
}
