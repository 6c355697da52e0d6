import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import type { DiaryEntry } from '@/domain/diary/form';
import { formatDate } from '@/lib/kit/text/format';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { StoredPhoto } from '../photos/StoredPhoto';
import { UploadBadge } from '../photos/UploadBadge';

export function AlbumTile({ id, entry }: { id: string; entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const label = t('diary.openPhoto', {
    number: entry.photoIds.indexOf(id) + 1,
    date: formatDate(localDateOf(entry.date)),
  });
  return (
    <Column>
      <Tappable label={label} onPress={() => router.push(`/diary/photo/${id}?entry=${entry.id}`)}>
        <StoredPhoto id={id} aspectRatio={1} borderRadius="field" badge="none" />
      </Tappable>
      <UploadBadge id={id} retry />
    </Column>
  );
}
