import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStanding } from '@/lib/membership/status';
import { LinkRow } from '../LinkRow';

export function MembershipRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="ribbon-outline"
      title={t('membership.title')}
      detail={t(`membership.standing.${useStanding()}`)}
      onPress={() => router.push('/membership')}
    />
  );
}
