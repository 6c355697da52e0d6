import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { lastExportAt, useExportState, type Made } from '@/lib/archive/exporting';
import type { Progress } from '@/lib/archive/packing';
import { usePreference } from '@/lib/kit/live/preferences';
import { formatDate, formatTime } from '@/lib/kit/text/format';
import { Banner } from '../kit/Banner';
import { ProgressBar } from '../kit/ProgressBar';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';

const MEGABYTE = 1_000_000;

function Invitation(): ReactElement {
  const { t } = useTranslation();
  const lastAt = usePreference(lastExportAt);
  return (
    <Banner icon="shield-checkmark-outline" title={t('archive.intro.title')}>
      <Text>{t('archive.intro.body')}</Text>
      {lastAt !== null && (
        <Text size="small">{t('archive.lastMade', { date: formatDate(localDateOf(lastAt)) })}</Text>
      )}
    </Banner>
  );
}

function UnderWay({ share, photos }: Progress): ReactElement {
  const { t } = useTranslation();
  return (
    <Card aria-live="off">
      <Text size="lead" bold>
        {t('archive.packing')}
      </Text>
      <ProgressBar label={t('archive.packing')} percent={Math.floor(share * 100)} />
      <Text>{photos ? t('archive.packingPhotos', photos) : t('archive.packingEntries')}</Text>
      <Text size="small" color="quiet">
        {t('archive.keepOpen')}
      </Text>
    </Card>
  );
}

function Result({ entries, photos, missingPhotos, bytes, startedAt, isBehind }: Made): ReactElement {
  const { t } = useTranslation();
  const isWhole = missingPhotos === 0;
  const figures = [
    t('archive.entries', { count: entries }),
    t('archive.photos', { count: photos }),
    t('archive.megabytes', { size: Math.max(0.1, bytes / MEGABYTE) }),
  ];
  return (
    <Banner
      icon={isWhole ? 'checkmark-circle-outline' : 'cloud-offline-outline'}
      title={isWhole ? t('archive.ready') : t('archive.missing.title', { count: missingPhotos })}
      tone={isWhole ? 'accent' : 'warm'}
    >
      <Text>{t(isWhole ? 'archive.keepSafe' : 'archive.missing.body')}</Text>
      <Text bold>{figures.join(' · ')}</Text>
      <Text size="small">
        {isBehind
          ? t('archive.behind')
          : t('archive.madeAt', { date: formatDate(localDateOf(startedAt)), time: formatTime(startedAt) })}
      </Text>
    </Banner>
  );
}

export function ExportStatus(): ReactElement {
  const { t } = useTranslation();
  const state = useExportState();
  return (
    <Column aria-live="polite">
      {state.phase === 'idle' && <Invitation />}
      {state.phase === 'packing' && <UnderWay {...state.progress} />}
      {state.phase === 'ready' && <Result {...state.made} />}
      {state.phase === 'failed' && (
        <Banner icon="alert-circle-outline" title={t('archive.failed.title')} tone="warm">
          <Text>{t(`archive.failed.${state.cause}`)}</Text>
        </Banner>
      )}
    </Column>
  );
}
