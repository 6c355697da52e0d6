import { memo, type ReactElement } from 'react';
import { isSameValue } from '@/domain/entities';
import { deleteAfterAsking, openRecord } from '@/lib/care/actions';
import { describeAuthor, describeRecord, recordName } from '@/lib/care/describe';
import type { CareRecord } from '@/lib/care/queries';
import { useAccount } from '@/lib/core/session/state';
import { attempt } from '@/lib/kit/feedback/actions';
import { formatTime } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { useNotSent } from '@/lib/sync-status/summary';
import { CARD_SURFACE, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { NotSentMark } from '../sync-status/NotSent';
import { RecordEmblem } from './Pictogram';
import { SwipeToDelete } from './SwipeToDelete';

function SwipeableRow({ record }: { record: CareRecord }): ReactElement {
  const units = useUnits();
  const author = describeAuthor(record, useAccount());
  const notSent = useNotSent(record.id);
  const [name, time, values] = [
    recordName(record.type),
    formatTime(record.time),
    describeRecord(record, units),
  ];

  return (
    <SwipeToDelete onSwipe={() => attempt(() => deleteAfterAsking(record))}>
      {(swiping) => (
        <Tappable
          {...CARD_SURFACE}
          label={[name, time, values, record.note, author, notSent].filter(Boolean).join(', ')}
          onPress={() => swiping || openRecord(record.id)}
          flexDirection="row"
          alignItems="center"
          gap="snug"
          padding="snug"
          borderRadius="field"
        >
          <RecordEmblem type={record.type} />
          <Column flex={1}>
            <Row justifyContent="space-between" alignItems="flex-start" gap="tight">
              <Text size="small" color="quiet">
                {author ? `${name} · ${author}` : name}
              </Text>
              <Text size="small" color="quiet" flexShrink={0}>
                {time}
              </Text>
            </Row>
            <Text bold>{values}</Text>
            {record.note !== '' && (
              <Text size="small" numberOfLines={2}>
                {record.note}
              </Text>
            )}
            <NotSentMark text={notSent} />
          </Column>
        </Tappable>
      )}
    </SwipeToDelete>
  );
}

/**
 * A tap opens the record, where Delete is too. A swipe to the left asks to delete it.
 * Each write reads the list afresh, so rows are compared by value to draw only those that changed.
 */
export const RecordRow = memo(SwipeableRow, isSameValue);
