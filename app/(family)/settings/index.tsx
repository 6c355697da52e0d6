import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/LinkRow';
import { Page } from '@/components/Page';
import { UnitChoices } from '@/components/records/UnitChoices';
import { Card } from '@/components/Stacks';
import { Toggle } from '@/components/Toggle';
import { attempt } from '@/lib/actions';
import { usePreference } from '@/lib/preferences';
import { largeTextChoice } from '@/lib/theme/look';

export default function Settings(): ReactElement {
  const { t } = useTranslation();
  const largeText = usePreference(largeTextChoice);
  return (
    <Page title={t('more.settings.title')} backTo="/more">
      <Card>
        <Toggle
          label={t('settings.largeText')}
          hint={t('settings.largeTextHint')}
          value={largeText}
          onChange={(value) => attempt(() => largeTextChoice.set(value))}
        />
      </Card>
      <UnitChoices />
      <LinkRow
        icon="star-outline"
        title={t('settings.membership')}
        onPress={() => router.push('/membership')}
      />
    </Page>
  );
}
