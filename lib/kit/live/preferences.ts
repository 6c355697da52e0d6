import { create } from 'zustand';
import { readValues, writeValue } from '@/lib/core/db/key-values';
import { currentSession, type Session } from '@/lib/core/session/state';

const PREFIX = 'preference.';

const useChosen = create<Record<string, unknown>>(() => ({}));

/** A choice that belongs to this account on this phone, and does not sync. Its value is plain JSON. */
export interface Preference<Value> {
  get(): Value;
  set(value: Value): Promise<void>;
}

export function definePreference<Value>(name: string, fallback: Value): Preference<Value> {
  return {
    get: () => (useChosen.getState()[name] as Value | undefined) ?? fallback,
    set(value) {
      useChosen.setState({ [name]: value });
      return currentSession().store.write((tx) => writeValue(tx, PREFIX + name, value));
    },
  };
}

export function usePreference<Value>(preference: Preference<Value>): Value {
  return useChosen(preference.get);
}

export function onPreferenceChange(listener: () => void): () => void {
  return useChosen.subscribe(listener);
}

export async function loadPreferences({ store }: Session): Promise<void> {
  useChosen.setState(await store.read((db) => readValues(db, PREFIX)), true);
}
