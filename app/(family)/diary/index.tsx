import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Album, EntryList } from '@/components/diary/DiaryLists';
import { QuickMood } from '@/components/diary/QuickMood';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { Button } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chips';
import { EmptyState } from '@/components/kit/EmptyState';
import { Column, Row } from '@/components/kit/Stacks';
import { useBaby } from '@/lib/family/babies';

const VIEWS = ['entries', 'album'] as const;

export default function Diary(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const [view, setView] = useState<(typeof VIEWS)[number]>('entries');
  const List = view === 'album' ? Album : EntryList;
  return (
    <List
      baby={baby}
      title={t('diary.title')}
      backTo="/more"
      top={
        <Column gap="snug">
          <BabySwitcher />
          <Row role="radiogroup" aria-label={t('diary.views.label')} gap="tight">
            {VIEWS.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={t(`diary.views.${name}`)}
                checked={name === view}
                onPress={() => setView(name)}
              />
            ))}
          </Row>
        </Column>
      }
      empty={
        <EmptyState
          icon={view === 'album' ? 'images-outline' : 'book-outline'}
          title={t(`diary.empty.${view}.title`)}
          body={t(`diary.empty.${view}.body`)}
        />
      }
      footer={
        <Row gap="tight" flexWrap="wrap">
          <QuickMood />
          <Button
            flexGrow={1}
            icon="add"
            text={t('diary.write')}
            label={t('diary.writeEntry')}
            onPress={() => router.push('/diary/new')}
          />
        </Row>
      }
    />
  );
}
