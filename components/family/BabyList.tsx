import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBabies } from '@/lib/family/babies';
import { formatDate } from '@/lib/kit/text/format';
import { passGate } from '@/lib/membership/gate';
import { Button } from '../kit/Button';
import { LinkRow } from '../kit/LinkRow';
import { RemovedBabies } from './RemovedBabies';

export function BabyList(): ReactElement {
  const { t } = useTranslation();
  const babies = useBabies();
  return (
    <>
      {babies.map(({ id, name, birthDate }) => (
        <LinkRow
          key={id}
          icon="happy-outline"
          title={name}
          detail={t('settings.born', { date: formatDate(birthDate) })}
          onPress={() => router.push(`/settings/babies/edit/${id}`)}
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
