import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/core/session/state';
import { dismissNotice, type Notice } from '@/lib/core/sync/notices';
import { attempt } from '@/lib/kit/feedback/actions';
import { useUnits } from '@/lib/kit/text/units';
import { describeEntry } from '@/lib/sync-status/describe';
import { Button } from '../kit/Button';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';

/** A change that was not kept: why, and what the user had typed, ready to copy. */
export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { id, reason, message, change } = notice;
  const typed = describeEntry(change, useUnits());
  const why = reason === 'lost' && change.deleted ? 'lostDeletion' : reason;
  return (
    <Card paddingBottom="tight">
      <Column>
        <Text bold>{t(`sync.entity.${change.entity}`)}</Text>
        <Text size="small" color="quiet">
          {t(`sync.notices.${why}`, { message: message ?? '' })}
        </Text>
      </Column>
      {typed ? (
        <Column backgroundColor="ground" borderRadius="small" padding="snug">
          <Text userSelect="text">{typed}</Text>
        </Column>
      ) : null}
      <Button
        kind="plain"
        label={t('sync.notices.dismiss')}
        onPress={() => attempt(() => store.write((tx) => dismissNotice(tx, id)))}
      />
    </Card>
  );
}
