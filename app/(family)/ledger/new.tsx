import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LedgerForm } from '@/components/ledger/LedgerForm';
import { linkedMonth } from '@/domain/ledger/month';
import { useToday } from '@/lib/kit/live/clock';

export default function NewLedgerEntry(): ReactElement {
  const today = useToday();
  return <LedgerForm from={linkedMonth(useLocalSearchParams().month, today)} />;
}
