import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '@/components/account/AccountActions';
import { MembershipRow } from '@/components/membership/MembershipRow';
import { Page } from '@/components/Page';
import { UnitChoices } from '@/components/records/UnitChoices';
import { BabyList } from '@/components/settings/BabyList';
import { InviteCard } from '@/components/settings/InviteCard';
import { MemberList } from '@/components/settings/MemberList';
import { Section } from '@/components/settings/Section';
import { Card } from '@/components/Stacks';
import { SyncBadge } from '@/components/SyncBadge';
import { Toggle } from '@/components/Toggle';
import { attempt } from '@/lib/actions';
import { usePreference } from '@/lib/preferences';
import { largeTextChoice } from '@/lib/theme/look';

export default function Settings(): ReactElement {
  const { t } = useTranslation();
  const largeText = usePreference(largeTextChoice);
  return (
    <Page title={t('more.settings.title')} backTo="/more" actions={<SyncBadge />}>
      <Section title={t('settings.babies')}>
        <BabyList />
      </Section>
      <Section title={t('settings.family')}>
        <MemberList />
        <InviteCard />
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
