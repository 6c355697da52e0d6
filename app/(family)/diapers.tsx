import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BabySwitcher } from '@/components/BabySwitcher';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { DiaperTable } from '@/components/records/DiaperTable';
import { Text } from '@/components/Text';
import { DIAPER_PERIODS } from '@/domain/records/diaper-use';
import { useBaby } from '@/lib/babies';
import { useToday } from '@/lib/clock';
import { useStored } from '@/lib/queries';
import { openRecordForm } from '@/lib/records/actions';
import { recentDiapers } from '@/lib/records/queries';

export default function Diapers(): ReactElement {
  const { t } = useTranslation();
  const { id } = useBaby();
  const today = useToday();
  const recent = useStored(['record'], ['diapers', id, today], (db) => recentDiapers(db, id, today));
  return (
    <Page title={t('more.diapers.title')} backTo="/more">
      <BabySwitcher />
      {recent && (
        <>
          {DIAPER_PERIODS.map((days) => (
            <DiaperTable key={days} {...recent} days={days} today={today} />
          ))}
          <Text size="small" color="quiet">
            {t('care.diapers.hint')}
          </Text>
        </>
      )}
      {recent === null && (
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
