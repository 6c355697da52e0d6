import { router } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { attempt } from '@/lib/actions';
import { deleteAfterAsking } from '@/lib/records/actions';
import { describeAuthor, describeRecord, recordName } from '@/lib/records/describe';
import type { CareRecord } from '@/lib/records/queries';
import { useAccount } from '@/lib/session/state';
import { formatTime } from '@/lib/text/format';
import { useUnits } from '@/lib/units';
import { Icon } from '../Icon';
import { CARD_SURFACE, Column, Row } from '../Stacks';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { RecordEmblem } from './Pictogram';

function DeleteHint(): ReactElement {
  return (
    <Column
      aria-hidden
      width="thumbnail"
      marginLeft="tight"
      borderRadius="field"
      backgroundColor="alert"
      alignItems="center"
      justifyContent="center"
    >
      <Icon name="trash-outline" color="onAlert" />
    </Column>
  );
}

/** A tap opens the record, where Delete is too. A swipe to the left asks to delete it. */
export const RecordRow = memo(function RecordRow({ record }: { record: CareRecord }): ReactElement {
  const units = useUnits();
  const author = describeAuthor(record, useAccount());
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, letting go of a swipe also counts as a tap.
  const swiping = useRef(false);
  const [name, time, values] = [
    recordName(record.type),
    formatTime(record.time),
    describeRecord(record, units),
  ];

  async function askToDelete(): Promise<void> {
    await attempt(() => deleteAfterAsking(record));
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      renderRightActions={DeleteHint}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={askToDelete}
    >
      <Tappable
        {...CARD_SURFACE}
        label={[name, time, values, record.note, author].filter(Boolean).join(', ')}
        onPress={() => swiping.current || router.navigate(`/record/edit/${record.id}`)}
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
        </Column>
      </Tappable>
    </Swipeable>
  );
});
