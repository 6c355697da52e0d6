import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelExport, exportEverything, useExportState, type Made } from '@/lib/archive/exporting';
import { useFamily, useSession } from '@/lib/core/session/state';
import { useExport } from '@/lib/kit/documents/exporting';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { Button } from '../kit/Button';

let isWatched = false;

function watch(): () => void {
  isWatched = true;
  return () => {
    isWatched = false;
    // A result that has been seen is not offered again, since it lacks what is logged from now on.
    if (useExportState.getState().phase !== 'packing') cancelExport();
  };
}

export function ExportActions(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const family = useFamily();
  const state = useExportState();
  const [share, sharing] = useExport((made: Made) => made.share());
  useFocusEffect(watch);

  async function start(): Promise<void> {
    const made = await exportEverything(session, family.id);
    const failed = useExportState.getState().phase === 'failed';
    if (isWatched && made?.missingPhotos === 0) share(made);
    // A share sheet must not open over a feed that is being logged.
    if (isWatched || (!made && !failed)) return;
    const action = { label: t('archive.open'), run: () => router.navigate('/export') };
    showSnackbar({ message: t(failed ? 'archive.failed.title' : 'archive.ready'), failed, action });
  }

  if (state.phase === 'packing')
    return <Button key="cancel" kind="outlined" label={t('common.cancel')} onPress={cancelExport} />;
  if (state.phase !== 'ready')
    return <Button icon="share-outline" label={t('archive.start')} onPress={start} />;

  const count = state.made.missingPhotos;
  return (
    <>
      <Button kind="plain" label={t('archive.again')} onPress={start} />
      <Button
        icon="share-outline"
        label={count > 0 ? t('archive.missing.share', { count }) : t('archive.share')}
        busy={sharing}
        onPress={() => share(state.made)}
      />
    </>
  );
}
