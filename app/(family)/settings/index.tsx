import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnitChoices } from '@/components/care/UnitChoices';
import { AccountActions } from '@/components/family/AccountActions';
import { BabyList } from '@/components/family/BabyList';
import { DetachedCard } from '@/components/family/DetachedCard';
import { InviteCard } from '@/components/family/InviteCard';
import { MemberList } from '@/components/family/MemberList';
import { Page } from '@/components/kit/Page';
import { Section } from '@/components/kit/Section';
import { Card } from '@/components/kit/Stacks';
import { Toggle } from '@/components/kit/Toggle';
import { MembershipRow } from '@/components/membership/MembershipRow';
import { SyncBadge } from '@/components/sync-status/SyncBadge';
import { useAccount } from '@/lib/core/session/state';
import { attempt } from '@/lib/kit/feedback/actions';
import { usePreference } from '@/lib/kit/live/preferences';
import { largeTextChoice } from '@/lib/kit/theme/look';

export default function Settings(): ReactElement {
  const { t } = useTranslation();
  const { detached } = useAccount();
  const largeText = usePreference(largeTextChoice);
  return (
    <Page title={t('more.settings.title')} backTo="/more" actions={<SyncBadge />}>
      <Section title={t('settings.babies')}>
        <BabyList />
      </Section>
      <Section title={t('settings.family')}>
        <DetachedCard />
        {!detached && <MemberList />}
        {!detached && <InviteCard />}
        <MembershipRow />
      </Section>
      <Section title={t('settings.display')}>
        <Card paddingVertical="snug">
          <Toggle
            label={t('settings.largeText')}
            hint={t('settings.largeTextHint')}
            value={largeText}
            onChange={(value) => attempt(() => largeTextChoice.set(value))}
          />
        </Card>
      </Section>
      <Section title={t('settings.units')}>
        <Card>
          <UnitChoices />
        </Card>
      </Section>
      <AccountActions />
    </Page>
  );
}
