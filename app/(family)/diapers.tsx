import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotBornYet } from '@/components/birth/WithBirth';
import { DiaperTable } from '@/components/care/DiaperTable';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { EmptyState } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { DIAPER_PERIODS } from '@/domain/care/diaper-use';
import { openRecordForm } from '@/lib/care/actions';
import { recentDiapers } from '@/lib/care/queries';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';

export default function Diapers(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const { id, born } = baby;
  const today = useToday();
  const recent = useStored(['record'], ['diapers', id, today], (db) => recentDiapers(db, id, today));
  return (
    <Page title={t('more.diapers.title')} backTo="/more">
      <BabySwitcher />
      {recent && (
        <>
          {DIAPER_PERIODS.map((days) => (
            <DiaperTable key={days} diapers={recent} days={days} today={today} />
          ))}
          <Text size="small" color="quiet">
            {t('care.diapers.hint')}
          </Text>
        </>
      )}
      {recent === null && !born && <NotBornYet baby={baby} />}
      {recent === null && born && (
        <EmptyState
          icon="layers-outline"
          title={t('care.diapers.empty')}
          body={t('care.diapers.emptyBody')}
          action={{ label: t('care.diapers.add'), onPress: () => openRecordForm('diaper') }}
        />
      )}
    </Page>
  );
}
