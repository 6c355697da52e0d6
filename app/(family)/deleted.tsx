import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedCard } from '@/components/deleted/DeletedCard';
import { EmptyState } from '@/components/kit/EmptyState';
import { ListPage } from '@/components/kit/ListPage';
import { Text } from '@/components/kit/Text';
import { ENTITY_NAMES } from '@/domain/entities';
import { useBabies } from '@/lib/family/babies';
import { KEPT_DAYS, listDeleted } from '@/lib/kit/forms/recently-deleted';
import { useStored } from '@/lib/kit/live/queries';

export default function RecentlyDeleted(): ReactElement {
  const { t } = useTranslation();
  const babyIds = useBabies().map(({ id }) => id);
  const items = useStored(ENTITY_NAMES, ['deleted', babyIds], (db) => listDeleted(db, babyIds, Date.now()));
  const about = t('deleted.about', { days: KEPT_DAYS });
  return (
    <ListPage
      title={t('deleted.title')}
      backTo="/more"
      items={items}
      top={items?.length ? <Text color="quiet">{about}</Text> : undefined}
      renderItem={(item) => <DeletedCard item={item} />}
      empty={<EmptyState icon="trash-outline" title={t('deleted.empty')} body={about} />}
    />
  );
}
