import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/records/MissingRecord';
import { NewRecord } from '@/components/records/NewRecord';
import { NewTimedRecord } from '@/components/records/NewTimedRecord';
import { RECORD_TYPES } from '@/domain/entities/record';
import { isTimed } from '@/domain/records/timers';
import { useBaby } from '@/lib/babies';

export default function NewRecordScreen(): ReactElement {
  const params = useLocalSearchParams<{ type: string }>();
  const baby = useBaby();
  const type = RECORD_TYPES.find((known) => known === params.type);
  if (!type) return <MissingRecord />;
  const key = `${baby.id}.${type}`;
  return isTimed(type) ? (
    <NewTimedRecord key={key} type={type} baby={baby} />
  ) : (
    <NewRecord key={key} type={type} baby={baby} />
  );
}
