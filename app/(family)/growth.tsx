import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotBornYet } from '@/components/birth/WithBirth';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { CurveCard } from '@/components/growth/CurveCard';
import { ExportButton } from '@/components/growth/ExportButton';
import { MeasurementRow } from '@/components/growth/MeasurementRow';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { ListPage } from '@/components/kit/ListPage';
import { Page } from '@/components/kit/Page';
import { Segments } from '@/components/kit/Segments';
import { Column } from '@/components/kit/Stacks';
import { Overline } from '@/components/kit/Text';
import { GROWTH_MEASURES } from '@/domain/growth/measurements';
import { useBaby } from '@/lib/family/babies';
import { isCharted } from '@/lib/growth/describe';
import { useMeasurements } from '@/lib/growth/queries';
import { useUnits } from '@/lib/kit/text/units';

export default function Growth(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const measure = GROWTH_MEASURES.find((name) => name === params.measure) ?? 'weight';
  const baby = useBaby();
  const units = useUnits();
  const { items, loadMore } = useMeasurements(baby, measure);
  const latest = items?.[0];
  const add = {
    label: t(`growth.measure.${measure}.add`),
    onPress: () => router.push(`/record/new/${measure}`),
  };

  if (!isCharted(baby)) {
    return (
      <Page title={t('growth.title')} backTo="/more">
        <BabySwitcher />
        {baby.born ? (
          <EmptyState icon="help-outline" title={t('care.later.update')} />
        ) : (
          <NotBornYet baby={baby} body={t('growth.notBorn')} />
        )}
      </Page>
    );
  }

  const curve = { baby, measure, units };
  return (
    <ListPage
      title={t('growth.title')}
      backTo="/more"
      actions={latest && <ExportButton baby={baby} />}
      items={items}
      loadMore={loadMore}
      renderItem={(measurement) => <MeasurementRow curve={curve} measurement={measurement} />}
      top={
        <Column gap="snug">
          <BabySwitcher />
          <Segments
            options={GROWTH_MEASURES.map((value) => ({ value, label: t(`growth.measure.${value}.tab`) }))}
            value={measure}
            onChange={(chosen) => router.setParams({ measure: chosen })}
          />
          {latest && <CurveCard key={`${baby.id} ${measure}`} curve={curve} latest={latest} />}
          {latest && <Overline marginTop="tight">{t('growth.measurements')}</Overline>}
        </Column>
      }
      empty={<EmptyState icon="trending-up-outline" title={t('growth.empty')} action={add} />}
      footer={latest && <Button icon="add" {...add} />}
    />
  );
}
