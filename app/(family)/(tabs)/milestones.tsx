import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { BookButton } from '@/components/keepsakes/BookSheet';
import { Button, IconButton } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { ListPage } from '@/components/kit/ListPage';
import { Column } from '@/components/kit/Stacks';
import { TextField } from '@/components/kit/TextField';
import { ComingDaysLink } from '@/components/milestones/ComingDaysLink';
import { StoryItem } from '@/components/milestones/StoryItem';
import { EmptyStory, PhotoShortcuts } from '@/components/milestones/WaysIn';
import { excerptOf } from '@/domain/milestones/search';
import type { StoryRow } from '@/domain/milestones/story';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import type { Milestone } from '@/lib/milestones/coming-days';
import { useStory } from '@/lib/milestones/story';

export default function Story(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const today = useToday();
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const { rows, loadMore } = useStory(baby, query);
  const searching = query !== null;

  const list = useRef<FlatList<StoryRow<Milestone>>>(null);
  // The search field is at the top, and so is a milestone that has just happened.
  const toTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  function add(): void {
    router.push('/milestones/new');
    toTop();
  }

  function search(): void {
    setQuery('');
    toTop();
  }

  const actions = searching ? (
    <IconButton icon="close" label={t('milestones.story.closeSearch')} onPress={() => setQuery(null)} />
  ) : (
    rows?.length !== 0 && (
      <>
        <IconButton icon="search" label={t('milestones.story.search')} onPress={search} />
        <BookButton />
      </>
    )
  );
  const empty = query?.trim() ? (
    <EmptyState
      icon="search"
      title={t('milestones.story.noMatchTitle')}
      body={t('milestones.story.noMatchBody')}
    />
  ) : (
    <EmptyStory key={baby.id} baby={baby} today={today} />
  );

  return (
    <ListPage
      inTabs
      title={t('milestones.story.title')}
      actions={actions}
      footer={!searching && <Button icon="add" label={t('milestones.add')} onPress={add} />}
      top={
        <Column gap="snug">
          <BabySwitcher />
          {searching ? (
            <TextField
              autoFocus
              autoCorrect={false}
              returnKeyType="search"
              label={t('milestones.story.searchField')}
              value={query}
              onChangeText={setQuery}
            />
          ) : (
            <ComingDaysLink baby={baby} today={today} />
          )}
          {!searching && baby.born && Boolean(rows?.length) && <PhotoShortcuts />}
        </Column>
      }
      listRef={list}
      items={rows}
      renderItem={(row) => (
        <StoryItem
          row={row}
          baby={baby}
          today={today}
          excerpt={query && row.kind === 'milestone' ? excerptOf(row.milestone, query) : undefined}
        />
      )}
      loadMore={loadMore}
      empty={empty}
    />
  );
}
