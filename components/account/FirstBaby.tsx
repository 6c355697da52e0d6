import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_BABY, parseBaby, type TypedBaby } from '@/domain/baby-form';
import { useAction } from '@/lib/actions';
import { today } from '@/lib/clock';
import { createEntry } from '@/lib/db/edits';
import { newId } from '@/lib/device/ids';
import { useProblems } from '@/lib/problems';
import { useStored } from '@/lib/queries';
import { signOut } from '@/lib/session/lifecycle';
import { useFamily, useSession } from '@/lib/session/state';
import { readProgress } from '@/lib/sync/exchange';
import { Button } from '../Button';
import { Page } from '../Page';
import { Text } from '../Text';
import { BabyFields } from './BabyFields';

/** Stands in for the family's screens while it has no baby on this phone. */
export function FirstBaby(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const family = useFamily();
  const restored = useStored(['cursor'], ['progress'], readProgress)?.restored;
  const [id] = useState(newId);
  const [baby, setBaby] = useState(BLANK_BABY);
  const { problems, show, clear } = useProblems<keyof TypedBaby>();

  const [save] = useAction(async () => {
    const parsed = parseBaby(baby, today());
    if (parsed.problems) return show(parsed.problems);
    await store.write((tx) => createEntry(tx, 'baby', id, { ...parsed.values, familyId: family.id }));
  });

  return (
    <Page
      title={restored ? t('account.baby.add') : t('common.appName')}
      footer={restored && <Button label={t('common.save')} onPress={save} />}
    >
      {restored ? (
        <BabyFields
          baby={baby}
          problems={problems}
          onChange={(changes) => {
            setBaby({ ...baby, ...changes });
            clear(changes);
          }}
        />
      ) : (
        <Text color="quiet">{t('account.restoring')}</Text>
      )}
      <Button kind="plain" label={t('account.signOut')} onPress={signOut} />
    </Page>
  );
}
