import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countWaitingByEntity } from '@/lib/core/db/outbox';
import { readProgress } from '@/lib/core/sync/progress';
import { useStored } from '@/lib/kit/live/queries';
import { useWaitingPhotoCount } from '@/lib/photos/stored';
import { formatInstant } from '@/lib/sync-status/describe';
import { SYNC_ICONS, useSyncState, useSyncTrouble } from '@/lib/sync-status/summary';
import { Emblem } from '../kit/Icon';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';

/** Whether the phone is in step with the family, since when, and what it has yet to send. */
export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const state = useSyncState();
  const trouble = useSyncTrouble();
  const syncedAt = useStored(['cursor'], ['progress'], readProgress)?.syncedAt;
  const queued = useStored(['outbox'], ['waiting'], countWaitingByEntity) ?? [];
  const photos = useWaitingPhotoCount();
  const waiting = [
    ...queued.map(({ entity, count }) => ({
      name: t([`sync.entity.${entity}`, 'sync.entity.later']),
      count,
    })),
    { name: t('sync.photoUploads'), count: photos },
  ].filter(({ count }) => count > 0);

  return (
    <>
      <Card>
        <Row gap="snug">
          <Emblem name={SYNC_ICONS[state]} tone={state === 'synced' ? 'accent' : 'warm'} />
          <Column flex={1}>
            <Text size="lead" bold>
              {t(`sync.heading.${state}`)}
            </Text>
            <Text size="small" color="quiet">
              {syncedAt ? t('sync.last', { when: formatInstant(syncedAt) }) : t('sync.never')}
            </Text>
          </Column>
        </Row>
        {trouble && <Text color="quiet">{t(`sync.trouble.${trouble}`)}</Text>}
      </Card>
      {waiting.length > 0 && (
        <>
          <Overline paddingTop="tight">{t('sync.waiting')}</Overline>
          <Card>
            {waiting.map(({ name, count }) => (
              <Row key={name} justifyContent="space-between" gap="snug">
                <Text>{name}</Text>
                <Text bold>{t('sync.count', { count })}</Text>
              </Row>
            ))}
          </Card>
        </>
      )}
    </>
  );
}
