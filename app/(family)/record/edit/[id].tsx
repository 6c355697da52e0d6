import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditRecord } from '@/components/care/EditRecord';

export default function EditRecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRecord key={id} id={id} />;
}
