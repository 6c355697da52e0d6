import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/kit/LinkRow';
import { Page } from '@/components/kit/Page';
import { Section } from '@/components/kit/Section';
import { Column } from '@/components/kit/Stacks';
import { SyncBadge } from '@/components/sync-status/SyncBadge';

const GROUPS = [
  [
    'keep',
    [
      ['growth', 'trending-up-outline'],
      ['diary', 'book-outline'],
      ['memos', 'checkbox-outline'],
      ['ledger', 'wallet-outline'],
    ],
  ],
  [
    'care',
    [
      ['reminders', 'notifications-outline'],
      ['doctor', 'document-text-outline'],
      ['foods', 'nutrition-outline'],
      ['vaccines', 'shield-checkmark-outline'],
      ['diapers', 'layers-outline'],
    ],
  ],
  [
    'data',
    [
      ['settings', 'settings-outline'],
      ['import', 'download-outline'],
      ['export', 'archive-outline'],
      ['deleted', 'trash-outline'],
    ],
  ],
] as const;

export default function More(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page inTabs title={t('common.tabs.more')} actions={<SyncBadge />}>
      {GROUPS.map(([group, destinations]) => (
        <Section key={group} title={t(`more.groups.${group}`)}>
          <Column gap="snug">
            {destinations.map(([name, icon]) => (
              <LinkRow
                key={name}
                icon={icon}
                title={t(`more.${name}.title`)}
                detail={t(`more.${name}.detail`)}
                onPress={() => router.push(`/${name}`)}
              />
            ))}
          </Column>
        </Section>
      ))}
    </Page>
  );
}
