import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { definitionOf, type Payload } from '@/domain/entities';
import type { Notice } from '@/lib/core/db/notices';
import { textIn } from '@/lib/core/db/words';
import { useSession } from '@/lib/core/session/state';
import { attempt } from '@/lib/kit/feedback/actions';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { useEntry } from '@/lib/kit/live/queries';
import { useUnits } from '@/lib/kit/text/units';
import { describeEntry } from '@/lib/sync-status/describe';
import { dismissNotice, putBack } from '@/lib/sync-status/notices';
import { Button } from '../kit/Button';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { Quote } from './Quote';

/** A version that does not stand: why, what it read, and what the entry reads now. */
export function NoticeCard({ notice }: { notice: Notice }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useSession();
  const units = useUnits();
  const { reason, message, change, fields } = notice;
  const { entity } = change;
  const current = useEntry(entity, change.id);
  if (current === undefined) return null;

  const [field] = fields.filter((name) => definitionOf(entity).typedFields?.includes(name));
  const isWords = field !== undefined && fields.length === 1 && current !== null;
  const why = reason === 'lost' && change.deleted ? 'lostDeletion' : reason;
  const mayPutBack = why !== 'refused' && why !== 'lostDeletion' && (fields.length > 0 || !current);

  async function bringBack(): Promise<void> {
    const undo = await store.write((tx) => putBack(tx, notice, current ?? null));
    offerUndo(t('sync.notices.putBackDone'), undo);
  }

  return (
    <Card paddingBottom="tight">
      <Column>
        <Text bold>{t(`sync.entity.${entity}`)}</Text>
        <Text size="small" color="quiet">
          {t(`sync.notices.${why}`, { message: message ?? '' })}
        </Text>
      </Column>
      <Quote text={isWords ? textIn(change, field) : describeEntry(change, units)} />
      {mayPutBack && (
        <Text size="small" color="quiet">
          {t(current ? 'sync.notices.now' : 'sync.notices.nowDeleted')}
        </Text>
      )}
      {mayPutBack && current && (
        <Quote text={describeEntry({ ...change, payload: current as Payload }, units)} />
      )}
      <Row flexWrap="wrap" justifyContent="flex-end" gap="tight">
        <Button
          kind="plain"
          label={t('sync.notices.dismiss')}
          onPress={() => attempt(() => store.write((tx) => dismissNotice(tx, notice)))}
        />
        {mayPutBack && (
          <Button kind="soft" label={t('sync.notices.putBack')} onPress={() => attempt(bringBack)} />
        )}
      </Row>
    </Card>
  );
}
