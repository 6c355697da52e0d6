import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRecord } from '@/components/care/MissingRecord';
import { NewRecord } from '@/components/care/NewRecord';
import { NewTimedRecord } from '@/components/care/NewTimedRecord';
import { WithFormBaby } from '@/components/family/FormBaby';
import { isTimed } from '@/domain/care/timers';
import { RECORD_TYPES } from '@/domain/entities/record';

export default function NewRecordScreen(): ReactElement {
  const params = useLocalSearchParams<{ type: string; again?: string }>();
  const type = RECORD_TYPES.find((known) => known === params.type);
  if (!type) return <MissingRecord />;
  return (
    <WithFormBaby key={[type, params.again].join()}>
      {(baby) =>
        isTimed(type) ? (
          <NewTimedRecord type={type} baby={baby} />
        ) : (
          <NewRecord type={type} baby={baby} again={params.again} />
        )
      }
    </WithFormBaby>
  );
}
