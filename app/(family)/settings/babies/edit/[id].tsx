import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BabyForm } from '@/components/account/BabyForm';
import { Button } from '@/components/Button';
import { Missing } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { useAction } from '@/lib/actions';
import { useBabies } from '@/lib/babies';
import { goBack } from '@/lib/navigation';
import { confirmDestroying } from '@/lib/questions';
import { useSession } from '@/lib/session/state';
import { deleteBaby } from '@/lib/sync/orphans';
import { showToast } from '@/lib/toasts';

export default function EditBaby(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const baby = useBabies().find((candidate) => candidate.id === id);

  const [remove] = useAction(async (name: string) => {
    const title = t('account.baby.deleteTitle', { name });
    if (!(await confirmDestroying(title, t('account.baby.deleteBody', { name })))) return;
    // Leaving comes first: without a baby there are no screens to go back through.
    goBack('/settings');
    await store.write((tx) => deleteBaby(tx, id));
    showToast({ message: t('account.baby.deleted', { name }) });
  });

  if (!baby) {
    return (
      <Page title={t('account.baby.edit')} backTo="/settings">
        <Missing />
      </Page>
    );
  }
  return (
    <BabyForm baby={baby} backTo="/settings">
      <Button
        kind="plainDestructive"
        label={t('account.baby.delete', { name: baby.name })}
        onPress={() => remove(baby.name)}
      />
    </BabyForm>
  );
}
