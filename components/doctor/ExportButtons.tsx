import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/core/session/state';
import type { Days } from '@/lib/doctor/period';
import { shareSpreadsheet, shareSummary } from '@/lib/doctor/sharing';
import type { Baby } from '@/lib/family/babies';
import { useExport } from '@/lib/kit/documents/exporting';
import { useUnits } from '@/lib/kit/text/units';
import { Button } from '../kit/Button';

const SHARERS = { pdf: shareSummary, csv: shareSpreadsheet };

interface ExportButtonsProps {
  baby: Baby;
  /** Null, after showing what is wrong with the typed dates. */
  confirmDays(): Days | null;
}

export function ExportButtons({ baby, confirmDays }: ExportButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const units = useUnits();
  const [format, setFormat] = useState<keyof typeof SHARERS>();
  // One at a time, since Android refuses a second share sheet.
  const [share, busy] = useExport(async (chosen: keyof typeof SHARERS) => {
    const days = confirmDays();
    setFormat(chosen);
    if (days) await SHARERS[chosen](store, baby, days, units);
  });
  return (
    <>
      <Button
        kind="plain"
        icon="grid-outline"
        label={t('doctor.shareCsv')}
        busy={busy && format === 'csv'}
        onPress={() => share('csv')}
      />
      <Button
        icon="share-outline"
        label={t('doctor.sharePdf')}
        busy={busy && format === 'pdf'}
        onPress={() => share('pdf')}
      />
    </>
  );
}
