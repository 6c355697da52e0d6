import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotBornYet } from '@/components/birth/WithBirth';
import { ExportButtons } from '@/components/doctor/ExportButtons';
import { PeriodContents } from '@/components/doctor/PeriodContents';
import { PeriodFields } from '@/components/doctor/PeriodFields';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { useChosenPeriod } from '@/lib/doctor/choosing';
import { countByType } from '@/lib/doctor/queries';
import { useBaby } from '@/lib/family/babies';
import { useStored } from '@/lib/kit/live/queries';

export default function Doctor(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const period = useChosenPeriod(baby);
  const { days } = period;
  const contents = useStored(['record'], ['doctor', baby.id, days], async (db) =>
    days ? { days, counts: await countByType(db, baby.id, days) } : null,
  );
  const hasNothing = contents === undefined || contents?.counts.length === 0;

  return (
    <Page
      title={t('doctor.title')}
      backTo="/more"
      footer={!hasNothing && <ExportButtons baby={baby} confirmDays={period.confirm} />}
    >
      <BabySwitcher />
      <Text color="quiet">{t('doctor.intro', { name: baby.name })}</Text>
      <PeriodFields period={period} />
      {contents && (hasNothing && !baby.born ? <NotBornYet baby={baby} /> : <PeriodContents {...contents} />)}
    </Page>
  );
}
