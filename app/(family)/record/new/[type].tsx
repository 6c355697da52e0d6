import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/care/MissingRecord';
import { NewRecord } from '@/components/care/NewRecord';
import { NewTimedRecord } from '@/components/care/NewTimedRecord';
import { isTimed } from '@/domain/care/timers';
import { RECORD_TYPES } from '@/domain/entities/record';
import { useBaby } from '@/lib/family/babies';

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
