import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { BillingPanel } from '@/components/membership/BillingPanel';
import { StatusCard } from '@/components/membership/StatusCard';
import { Page } from '@/components/Page';
import { Column } from '@/components/Stacks';
import { Text } from '@/components/Text';
import { FREE_LIMITS, LIMITS } from '@/domain/membership/limits';
import { isPremium } from '@/domain/membership/status';
import { serverBilling } from '@/lib/membership/billing';
import { useStanding } from '@/lib/membership/status';
import { goBack } from '@/lib/navigation';
import { useFamily, useSession } from '@/lib/session/state';

export default function Membership(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const session = useSession();
  const owner = useFamily().members.find(({ role }) => role === 'owner');
  const standing = useStanding();
  const premium = isPremium(standing);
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
      <StatusCard standing={standing} />
      {owner?.userId === session.store.userId ? (
        <BillingPanel key={standing} isMember={premium} />
      ) : (
        !premium &&
        standing !== 'unconfirmed' && <Text>{t('membership.askOwner', { email: owner?.email ?? '' })}</Text>
      )}
    </Page>
  );
}
