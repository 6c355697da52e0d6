import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRACKERS } from '@/domain/imports/tables';
import { useFamily, useSession } from '@/lib/core/session/state';
import {
  closeImport,
  openFiles,
  stopImport,
  useImportProgress,
  useImportState,
} from '@/lib/imports/importing';
import { openTimelineOf } from '@/lib/imports/navigation';
import { useAction } from '@/lib/kit/feedback/actions';
import { formatProblem } from '@/lib/kit/text/format';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { ProgressBar } from '../kit/ProgressBar';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { LeftOutList } from './LeftOutList';

const APPS = TRACKERS.map(({ name }) => name).join(', ');

function UnderWay(): ReactElement {
  const { t } = useTranslation();
  const share = useImportProgress();
  return (
    <Card aria-live="off">
      <Text size="lead" bold>
        {t('imports.writing')}
      </Text>
      <ProgressBar label={t('imports.writing')} percent={Math.floor(share * 100)} />
      <Text size="small" color="quiet">
        {t('imports.keepOpen')}
      </Text>
    </Card>
  );
}

/** How things stand, before and after the preview. */
export function ImportStatus(): ReactElement {
  const { t } = useTranslation();
  const state = useImportState();
  return (
    <>
      <Column aria-live="polite">
        {state.phase === 'idle' && (
          <Banner icon="download-outline" title={t('imports.intro.title')}>
            <Text>{t('imports.intro.body', { apps: APPS })}</Text>
            <Text size="small">{t('imports.intro.how')}</Text>
          </Banner>
        )}
        {state.phase === 'reading' && <Banner icon="hourglass-outline" title={t('imports.reading')} />}
        {state.phase === 'refused' && (
          <Banner icon="alert-circle-outline" title={t('imports.refused')} tone="warm">
            <Text>{formatProblem(state.problem)}</Text>
          </Banner>
        )}
        {state.phase === 'writing' && <UnderWay />}
        {state.phase === 'done' && (
          <Banner icon="checkmark-circle-outline" title={t('imports.done', { count: state.added })}>
            {state.added > 0 && <Text>{t('imports.doneBody')}</Text>}
          </Banner>
        )}
      </Column>
      {'leftOut' in state && <LeftOutList leftOut={state.leftOut} />}
    </>
  );
}

export function ImportActions(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const family = useFamily();
  const state = useImportState();
  const [open] = useAction(() => openFiles(session, family.id));

  if (state.phase === 'reading' || state.phase === 'writing') {
    const cancel = state.phase === 'reading' ? closeImport : stopImport;
    return <Button key="cancel" kind="outlined" label={t('common.cancel')} onPress={cancel} />;
  }
  if (state.phase !== 'done')
    return <Button icon="folder-open-outline" label={t('imports.choose')} onPress={open} />;
  return (
    <>
      <Button kind="plain" label={t('imports.chooseMore')} onPress={open} />
      <Button label={t('imports.seeTimeline')} onPress={() => openTimelineOf(state.babyId)} />
    </>
  );
}
