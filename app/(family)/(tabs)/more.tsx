import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/kit/LinkRow';
import { Page } from '@/components/kit/Page';
import { Column } from '@/components/kit/Stacks';
import { SyncBadge } from '@/components/sync-status/SyncBadge';

const DESTINATIONS = [
  ['growth', 'trending-up-outline'],
  ['diary', 'book-outline'],
  ['memos', 'checkbox-outline'],
  ['ledger', 'wallet-outline'],
  ['foods', 'nutrition-outline'],
  ['vaccines', 'shield-checkmark-outline'],
  ['diapers', 'layers-outline'],
  ['reminders', 'notifications-outline'],
  ['doctor', 'document-text-outline'],
  ['import', 'download-outline'],
  ['export', 'archive-outline'],
  ['deleted', 'trash-outline'],
  ['settings', 'settings-outline'],
] as const;

export default function More(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page inTabs title={t('common.tabs.more')} actions={<SyncBadge />}>
      <Column gap="snug">
        {DESTINATIONS.map(([name, icon]) => (
          <LinkRow
            key={name}
            icon={icon}
            title={t(`more.${name}.title`)}
            detail={t(`more.${name}.detail`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </Column>
    </Page>
  );
}
