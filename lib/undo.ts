import type { EntityName, Entry } from '@/domain/entities';
import { editEntry } from './db/edits';
import { currentSession } from './session/state';
import { t } from './text/i18n';
import { showToast } from './toasts';

/** Says that an entry was deleted, with a button that brings it back. */
export function offerUndo<Name extends EntityName>(
  message: string,
  entity: Name,
  deleted: Entry<Name>,
): void {
  const { store } = currentSession();
  const run = (): Promise<void> => store.write((tx) => editEntry(tx, entity, deleted));
  showToast({ message, action: { label: t('common.undo'), run } });
}
