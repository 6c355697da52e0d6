import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBaby } from '@/lib/babies';
import { today } from '@/lib/clock';
import { sharePdf } from '@/lib/device/share';
import { useExport } from '@/lib/documents/exporting';
import { growthDocument } from '@/lib/growth/document';
import { passGate } from '@/lib/membership/gate';
import { useSession } from '@/lib/session/state';
import { useUnits } from '@/lib/units';
import { IconButton } from '../Button';

export function ExportButton(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const baby = useBaby();
  const units = useUnits();
  const [exportCurves, busy] = useExport(async () => {
    if (!passGate('growthExports')) return;
    await sharePdf(await store.read((db) => growthDocument(db, baby, units, today())));
  });
  return (
    <IconButton icon="share-outline" label={t('growth.export')} disabled={busy} onPress={exportCurves} />
  );
}
