import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBornOrDue } from '@/lib/family/ages';
import { useBabies } from '@/lib/family/babies';
import { passGate } from '@/lib/membership/gate';
import { Button } from '../kit/Button';
import { LinkRow } from '../kit/LinkRow';
import { RemovedBabies } from './RemovedBabies';

export function BabyList(): ReactElement {
  const { t } = useTranslation();
  const babies = useBabies();
  return (
    <>
      {babies.map((baby) => (
        <LinkRow
          key={baby.id}
          icon="happy-outline"
          title={baby.name}
          detail={formatBornOrDue(baby)}
          onPress={() => router.push(`/settings/babies/edit/${baby.id}`)}
        />
      ))}
      <RemovedBabies />
      <Button
        kind="soft"
        icon="add"
        label={t('family.baby.add')}
        onPress={() => {
          if (passGate('babies', babies.length)) router.push('/settings/babies/new');
        }}
      />
    </>
  );
}
