import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '@/domain/entities/record';
import { openRecordForm } from '@/lib/care/actions';
import { BabySwitcher } from '../family/BabySwitcher';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import type { IconName } from '../kit/Icon';
import { ListPage } from '../kit/ListPage';

interface RecordListPageProps<Item> {
  list: 'foods' | 'vaccines';
  /** What its button adds. */
  type: RecordType;
  icon: IconName;
  items: Item[] | undefined;
  renderItem(item: Item): ReactElement;
}

/** A list under More that is made of one type's records. */
export function RecordListPage<Item extends { id: string }>({
  list,
  type,
  icon,
  ...rows
}: RecordListPageProps<Item>): ReactElement {
  const { t } = useTranslation();
  const add = { label: t(`care.${list}.add`), onPress: () => openRecordForm(type) };
  return (
    <ListPage
      {...rows}
      title={t(`more.${list}.title`)}
      backTo="/more"
      top={<BabySwitcher />}
      empty={
        <EmptyState
          icon={icon}
          title={t(`care.${list}.empty`)}
          body={t(`care.${list}.emptyBody`)}
          action={add}
        />
      }
      footer={rows.items?.length ? <Button icon="add" {...add} /> : undefined}
    />
  );
}
