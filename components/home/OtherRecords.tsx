import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '@/domain/entities/record';
import { openRecordForm } from '@/lib/care/actions';
import { ALL_TILES, showTile, useHomeTiles } from '@/lib/care/tiles';
import { useBaby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { RecordGrid } from '../care/RecordGrid';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';

function OtherRecordsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useBaby();
  const onHome = useHomeTiles(id);
  const [choosing, setChoosing] = useState(false);
  if (choosing) {
    const title = t('home.tiles.choosing', { name });
    return (
      <Sheet title={title} onClose={onClose}>
        <Text color="quiet">{t('home.tiles.choosingHint')}</Text>
        <RecordGrid
          onCard
          label={title}
          types={ALL_TILES}
          checked={onHome}
          onPick={(type) => attempt(() => showTile(id, type, !onHome.includes(type)))}
        />
        <Button label={t('home.tiles.done')} onPress={onClose} />
      </Sheet>
    );
  }

  const others = ALL_TILES.filter((type) => !onHome.includes(type));
  function open(type: RecordType): void {
    onClose();
    openRecordForm(type);
  }
  return (
    <Sheet title={t('home.tiles.other')} onClose={onClose}>
      {others.length > 0 ? (
        <RecordGrid onCard label={t('home.tiles.other')} types={others} onPick={open} />
      ) : (
        <Text color="quiet">{t('home.tiles.allShown')}</Text>
      )}
      <Button
        kind="plain"
        icon="grid-outline"
        label={t('home.tiles.choose')}
        onPress={() => setChoosing(true)}
      />
      <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

/** Leads to the records that have no tile on Home, and to the choice of tiles. */
export function OtherRecords(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="soft"
        icon="add"
        gap={0}
        paddingLeft="snug"
        text={t('home.tiles.otherShort')}
        label={t('home.tiles.other')}
        onPress={() => setOpen(true)}
      />
      {open && <OtherRecordsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
