import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembershipState } from '@/lib/membership/status';
import { LinkRow } from '../kit/LinkRow';

export function MembershipRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="ribbon-outline"
      title={t('membership.title')}
      detail={t(`membership.state.${useMembershipState()}`)}
      onPress={() => router.push('/membership')}
    />
  );
}
