import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit/Button';
import { Page } from '@/components/kit/Page';
import { Column } from '@/components/kit/Stacks';
import { Text } from '@/components/kit/Text';
import { BillingPanel } from '@/components/membership/BillingPanel';
import { StatusCard } from '@/components/membership/StatusCard';
import { FREE_LIMITS, LIMITS } from '@/domain/membership/limits';
import { isPremium } from '@/domain/membership/status';
import { useFamily, useSession } from '@/lib/core/session/state';
import { goBack } from '@/lib/kit/forms/navigation';
import { serverBilling } from '@/lib/membership/billing';
import { useMembershipState } from '@/lib/membership/status';

export default function Membership(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const session = useSession();
  const owner = useFamily().members.find(({ role }) => role === 'owner');
  const state = useMembershipState();
  const premium = isPremium(state);
  const limit = LIMITS.find((name) => name === params.limit);
  useEffect(() => void serverBilling(session).getStatus(), [session]);

  return (
    <Page
      title={t('membership.title')}
      backTo="/settings"
      footer={limit && premium && <Button label={t('membership.carryOn')} onPress={() => goBack()} />}
    >
      {limit && !premium && (
        <Column backgroundColor="warmWash" borderRadius="field" padding="cozy" gap="hair">
          <Text bold>{t(`membership.reached.${limit}`, { free: FREE_LIMITS[limit] })}</Text>
          {limit !== 'growthExports' && <Text size="small">{t('membership.draftKept')}</Text>}
        </Column>
      )}
      <StatusCard state={state} />
      {owner?.userId === session.store.userId ? (
        <BillingPanel key={state} isMember={premium} />
      ) : (
        !premium &&
        state !== 'unconfirmed' && <Text>{t('membership.askOwner', { email: owner?.email ?? '' })}</Text>
      )}
    </Page>
  );
}
