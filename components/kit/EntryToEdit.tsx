import { useLocalSearchParams, type Href } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import type { EntityName, Entry } from '@/domain/entities';
import { useEntry } from '@/lib/kit/live/queries';
import { Missing } from './EmptyState';
import { Page } from './Page';

interface EntryToEditProps<Name extends EntityName> {
  entity: Name;
  /** These two are for the page that shows when there is no such entry. */
  title: string;
  backTo: Href;
  children(entry: Entry<Name>): ReactElement;
}

/** Finds the entry that the route's `id` names. Its form stays if another phone deletes it; saving brings it back. */
export function EntryToEdit<Name extends EntityName>({
  entity,
  children,
  ...page
}: EntryToEditProps<Name>): ReactElement {
  const stored = useEntry(entity, useLocalSearchParams<{ id: string }>().id);
  const [entry, setEntry] = useState(stored);
  if (stored && stored !== entry) setEntry(stored);

  if (entry) return <Fragment key={entry.id}>{children(entry)}</Fragment>;
  return <Page {...page}>{stored === null && <Missing />}</Page>;
}
