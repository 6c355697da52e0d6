import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LedgerForm } from '@/components/ledger/LedgerForm';
import { blankLedger } from '@/domain/ledger/form';
import { linkedMonth } from '@/domain/ledger/month';
import { useToday } from '@/lib/kit/live/clock';

export default function NewLedgerEntry(): ReactElement {
  const today = useToday();
  return <LedgerForm initial={blankLedger(linkedMonth(useLocalSearchParams().month, today), today)} />;
}
