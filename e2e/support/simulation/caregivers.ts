import { randomUUID } from 'node:crypto';
import { editEntry } from '@/lib/core/db/edits';

/** Per entity: a new entry, and the text fields that caregivers edit. */
export const KINDS = {
  milestone: { blank: { title: 'New', date: '2024-03-06' }, texts: ['title', 'note'] },
  record: { blank: { type: 'formula', time: '2024-03-06T09:00:00.000Z', ml: 90 }, texts: ['note'] },
  diary: { blank: { date: '2024-03-06T09:00:00.000Z', mood: 'calm' }, texts: ['text', 'placeName'] },
};

/** What caregivers do, and the diary of it that the end state is checked against. No text is typed twice. */
export function caregivers(chance, familyId, babyIds) {
  const entries = [];
  /** Texts that somebody had before their eyes when they replaced or deleted them. */
  const knowinglyGone = new Set();
  let typed = 0;

  const rowOn = (phone, { id }) =>
    phone.connection.database.prepare('SELECT * FROM entries WHERE id = ?').get(id);
  const note = (phone, entry, act) => entry.acts.push({ ...act, phone, at: rowOn(phone, entry).updated_at });
  const someText = (entity) => ({ [chance.pick(KINDS[entity].texts)]: `text ${++typed}` });

  // The newest few entries get most of the edits, so that they collide.
  const onShown = (work) => async (phone) => {
    const entry = chance.pick(entries.filter((one) => rowOn(phone, one)?.deleted === 0).slice(-4));
    if (entry) await work(phone, entry, await phone.find(entry.entity, entry.id));
  };

  return {
    entries,
    knowinglyGone,
    async create(phone) {
      const entity = chance.pick(Object.keys(KINDS));
      const babyId = chance.pick(babyIds.filter((id) => rowOn(phone, { id })));
      if (!babyId) return;
      const changes = someText(entity);
      const refused = entity === 'milestone' && chance.odds(0.1);
      const fields = {
        ...KINDS[entity].blank,
        ...changes,
        familyId,
        babyId,
        ...(refused && { date: '2999-01-01' }),
      };
      const entry = { entity, id: await phone.create(entity, fields), refused, creator: phone, acts: [] };
      entries.push(entry);
      note(phone, entry, { changes });
    },
    async addBaby(phone) {
      babyIds.push(
        await phone.create('baby', { familyId, name: 'Twin', sex: 'boy', birthDate: '2024-01-01' }),
      );
    },
    edit: onShown(async (phone, entry, shown) => {
      const photo = entry.entity === 'diary' && chance.odds(0.5) ? randomUUID() : undefined;
      const changes = photo ? { photoIds: [...shown.photoIds, photo] } : someText(entry.entity);
      await phone.edit(entry.entity, entry.id, changes);
      for (const field of Object.keys(changes)) knowinglyGone.add(shown[field]);
      note(phone, entry, { changes, photo });
    }),
    /** Opens a form, which is saved some time later. */
    open: onShown(async (phone, entry, shown) => {
      phone.saveForm = async () => {
        phone.saveForm = undefined;
        const changes = someText(entry.entity);
        await phone.store.write((tx) => editEntry(tx, entry.entity, shown, changes));
        for (const field of Object.keys(changes)) knowinglyGone.add(shown[field]);
        note(phone, entry, { changes });
      };
    }),
    saveForm: async (phone) => phone.saveForm?.(),
    remove: onShown(async (phone, entry, shown) => {
      await phone.remove(entry.entity, entry.id);
      for (const field of KINDS[entry.entity].texts) knowinglyGone.add(shown[field]);
      note(phone, entry, { deletes: true, changes: {} });
      phone.undo = async () => {
        const before = rowOn(phone, entry);
        if (!before?.deleted) return;
        await phone.store.write((tx) => editEntry(tx, entry.entity, shown));
        note(phone, entry, { undoes: true, changes: {} });
      };
    }),
    undo: async (phone) => phone.undo?.(),
  };
}
