import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/core/session/state';
import type { ChartedBaby } from '@/lib/growth/describe';
import { growthDocument } from '@/lib/growth/document';
import { useExport, shareDocument } from '@/lib/kit/documents/exporting';
import { today } from '@/lib/kit/live/clock';
import { useUnits } from '@/lib/kit/text/units';
import { passGate } from '@/lib/membership/gate';
import { IconButton } from '../kit/Button';

export function ExportButton({ baby }: { baby: ChartedBaby }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const units = useUnits();
  const [exportCurves, busy] = useExport(async () => {
    if (!passGate('growthExports')) return;
    await shareDocument(await store.read((db) => growthDocument(db, baby, units, today())));
  });
  return (
    <IconButton icon="share-outline" label={t('growth.export')} disabled={busy} onPress={exportCurves} />
  );
}
