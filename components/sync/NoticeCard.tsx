import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '@/lib/actions';
import { useSession } from '@/lib/session/state';
import { describeChange } from '@/lib/sync/describe';
import { dismissNotice, type Notice } from '@/lib/sync/notices';
import { useUnits } from '@/lib/units';
import { Button } from '../Button';
import { Card, Column } from '../Stacks';
import { Text } from '../Text';

/** A change that was not kept: why, and what the user had typed, ready to copy. */
export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { id, reason, message, change } = notice;
  const typed = describeChange(change, useUnits());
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
