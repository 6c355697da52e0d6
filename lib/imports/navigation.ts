import { router } from 'expo-router';
import { useEffect } from 'react';
import { viewTimeline } from '@/lib/care/timeline';
import { chosenBaby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { t } from '@/lib/kit/text/i18n';
import { useImportState } from './importing';

let importsNext = false;

/** Family setup is gone by the time that the family's screens can show, so it leaves word. */
export function importAfterSetup(wanted: boolean): void {
  importsNext = wanted;
}

export function useImportAfterSetup(screensReady: boolean): void {
  useEffect(() => {
    if (!screensReady || !importsNext) return;
    importAfterSetup(false);
    router.push('/import');
  }, [screensReady]);
}

let stopWaiting: (() => void) | undefined;

/** A focus effect: whoever leaves the screen during an import hears how it ended. */
export function tellOnceAway(): () => void {
  stopWaiting?.();
  return () => {
    if (useImportState.getState().phase !== 'writing') return;
    stopWaiting = useImportState.subscribe((state) => {
      stopWaiting?.();
      const action = { label: t('imports.open'), run: () => router.navigate('/import') };
      if (state.phase === 'done')
        showSnackbar({ message: t('imports.done', { count: state.added }), action });
      if (state.phase === 'preview' && state.stopped === 'failed')
        showSnackbar({ message: t('imports.stopped.failed'), failed: true, action });
    });
  };
}

export function openTimelineOf(babyId: string | null | undefined): void {
  if (babyId && babyId !== chosenBaby.get()) void attempt(() => chosenBaby.set(babyId));
  viewTimeline({});
  router.dismissTo('/timeline');
}
