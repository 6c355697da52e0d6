import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DATA_FORMAT } from '@/domain/entities/formats';
import { readWaiting } from '@/lib/core/db/outbox';
import { useAccount } from '@/lib/core/session/state';
import { useStored } from '@/lib/kit/live/queries';
import { useUnits } from '@/lib/kit/text/units';
import { describeEntry } from '@/lib/sync-status/describe';
import { useRefusal, useRefusedCount } from '@/lib/sync-status/summary';
import { Icon } from '../kit/Icon';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';
import { Quote } from './Quote';

const MOST_LISTED = 10;

/** Marks, in its row, an entry that the server has refused for now. `text` is what `useNotSent` gives. */
export function NotSentMark({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Row gap="tight">
      <Icon name="cloud-offline-outline" color="warm" />
      <Text size="small" bold color="warm">
        {text}
      </Text>
    </Row>
  );
}

function Reason({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text size="small" color="quiet">
      {t('sync.notSent.reason', { message: useRefusal(id) ?? '' })}
    </Text>
  );
}

/** The first entries that the server has refused for now, each with its reason. */
export function NotSentList(): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const count = useRefusedCount();
  const { format = 1 } = useAccount();
  const listed =
    useStored(['outbox'], ['refused'], (db) => readWaiting(db, MOST_LISTED, { refused: true })) ?? [];
  if (listed.length === 0) return null;
  return (
    <>
      <Overline paddingTop="tight">{t('sync.notSent.badge', { count })}</Overline>
      <Card>
        <Text>{t('sync.notSent.body')}</Text>
        {format < DATA_FORMAT && <Text>{t('sync.notSent.olderServer')}</Text>}
        {listed.map(({ version }) => (
          <Column key={version.id} gap="tight">
            <Quote
              text={
                describeEntry(version, units) || t([`sync.entity.${version.entity}`, 'sync.entity.later'])
              }
            />
            <Reason id={version.id} />
          </Column>
        ))}
      </Card>
    </>
  );
}
