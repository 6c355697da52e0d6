import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '@/domain/calendar';
import { FEVER_CELSIUS, isYoungFever, YOUNG_MONTHS } from '@/domain/care/fever';
import { useBaby } from '@/lib/family/babies';
import { useNow } from '@/lib/kit/live/clock';
import { formatMeasure, useUnits } from '@/lib/kit/text/units';
import { Text } from '../kit/Text';

interface FeverLineProps {
  reading: { babyId: string; celsius: number; time: string };
}

/** The app's one piece of advice. It shows only for a young baby's fever of the last 24 hours. */
export function FeverLine({ reading }: FeverLineProps): ReactElement | null {
  const { t } = useTranslation();
  const baby = useBaby(reading.babyId);
  const fever = formatMeasure('temperature', FEVER_CELSIUS, useUnits());
  const isRecent = useNow() - Date.parse(reading.time) < DAY_MS;
  if (!isRecent || !isYoungFever(reading, baby)) return null;
  return (
    <Text size="small" bold aria-live="polite">
      {t('care.youngFever', { fever, months: YOUNG_MONTHS })}
    </Text>
  );
}
