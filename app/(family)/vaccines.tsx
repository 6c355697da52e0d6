import type { ReactElement } from 'react';
import { RecordListPage } from '@/components/care/RecordListPage';
import { LinkRow } from '@/components/kit/LinkRow';
import { localDateOf } from '@/domain/calendar';
import { openRecord } from '@/lib/care/actions';
import { joined } from '@/lib/care/describe';
import type { CareRecord } from '@/lib/care/queries';
import { formatBabyAge } from '@/lib/family/ages';
import { useBaby } from '@/lib/family/babies';
import { useEntries } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';

function VaccineRow({ id, babyId, name, time, note }: CareRecord<'vaccine'>): ReactElement {
  const date = localDateOf(time);
  const detail = joined([formatDate(date), formatBabyAge(useBaby(babyId), date), note]);
  return <LinkRow title={name} detail={detail} onPress={() => openRecord(id)} />;
}

export default function Vaccines(): ReactElement {
  const vaccines = useEntries('record', { babyId: useBaby().id, kind: 'vaccine' });
  return (
    <RecordListPage
      list="vaccines"
      type="vaccine"
      icon="shield-checkmark-outline"
      items={vaccines as CareRecord<'vaccine'>[] | undefined}
      renderItem={(vaccine) => <VaccineRow {...vaccine} />}
    />
  );
}
