import type { Sex } from '@/domain/entities/baby';
import type { GrowthTable } from '@/domain/growth/lms';
import type { GrowthMeasure } from '@/domain/growth/measurements';

export function growthTable(measure: GrowthMeasure, sex: Sex): GrowthTable {
  // Required here rather than imported, so that starting the app does not evaluate 11,000 rows.
  const tables: Record<
    GrowthMeasure,
    Record<Sex, GrowthTable>
  > = require('../../assets/growth-tables.generated.json');
  return tables[measure][sex];
}
