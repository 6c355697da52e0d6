import { getCalendars, getLocales } from 'expo-localization';
import type { Units } from '@/domain/units';
import type { Store } from '@/lib/core/db/store';
import { shareCsv } from '@/lib/core/device/share';
import type { Baby } from '@/lib/family/babies';
import { shareDocument } from '@/lib/kit/documents/exporting';
import { today } from '@/lib/kit/live/clock';
import { t } from '@/lib/kit/text/i18n';
import type { Days } from './period';
import { spreadsheetOf } from './spreadsheet';
import { exportTitle, summaryOf } from './summary';

export async function shareSummary(store: Store, baby: Baby, days: Days, units: Units): Promise<void> {
  const zone = getCalendars()[0].timeZone?.replaceAll('_', ' ') ?? t('doctor.summary.localZone');
  await shareDocument(await summaryOf(store, baby, days, units, { today: today(), zone }));
}

export async function shareSpreadsheet(store: Store, baby: Baby, days: Days, units: Units): Promise<void> {
  const decimalComma = getLocales()[0].decimalSeparator === ',';
  await shareCsv(exportTitle(baby, days), await spreadsheetOf(store, baby.id, days, units, decimalComma));
}
