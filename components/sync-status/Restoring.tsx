import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readProgress } from '@/lib/core/sync/progress';
import { useStored } from '@/lib/kit/live/queries';
import { useSyncTrouble } from '@/lib/sync-status/summary';
import { SignOutButton } from '../family/SignOutButton';
import { Button } from '../kit/Button';
import { Page } from '../kit/Page';
import { ProgressBar } from '../kit/ProgressBar';
import { Card } from '../kit/Stacks';
import { Text } from '../kit/Text';

/** Stands in for the app while the family's history arrives. `onSkip` is offered if that stalls. */
export function Restoring({ onSkip }: { onSkip?(): void }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor((useStored(['cursor'], ['progress'], readProgress)?.fetched ?? 0) * 100);
  const trouble = useSyncTrouble();
  return (
    <Page
      title={t('common.appName')}
      footer={
        trouble && (
          <>
            {onSkip && <Button label={t('sync.restore.skip')} onPress={onSkip} />}
            <SignOutButton />
          </>
        )
      }
    >
      <Card>
        <Text size="lead" bold>
          {t('sync.restore.title')}
        </Text>
        <ProgressBar label={t('sync.restore.title')} percent={percent} />
        <Text color="quiet">{t('sync.restore.percent', { percent })}</Text>
        {trouble && <Text>{t(trouble === 'storage' ? 'sync.trouble.storage' : 'sync.restore.paused')}</Text>}
      </Card>
    </Page>
  );
}
