import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BabyForm } from '@/components/family/BabyForm';
import { Button } from '@/components/kit/Button';
import { Missing } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { useSession } from '@/lib/core/session/state';
import { deleteBaby } from '@/lib/core/sync/orphans';
import { useBabies } from '@/lib/family/babies';
import { useAction } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { goBack } from '@/lib/kit/forms/navigation';

export default function EditBaby(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const baby = useBabies().find((candidate) => candidate.id === id);

  const [remove] = useAction(async (name: string) => {
    const title = t('family.baby.deleteTitle', { name });
    if (!(await confirmDestroying(title, t('family.baby.deleteBody', { name })))) return;
    // Leaving comes first: without a baby there are no screens to go back through.
    goBack('/settings');
    await store.write((tx) => deleteBaby(tx, id));
    showSnackbar({ message: t('family.baby.deleted', { name }) });
  });

  if (!baby) {
    return (
      <Page title={t('family.baby.edit')} backTo="/settings">
        <Missing />
      </Page>
    );
  }
  return (
    <BabyForm baby={baby} backTo="/settings">
      <Button
        kind="plainDestructive"
        label={t('family.baby.delete', { name: baby.name })}
        onPress={() => remove(baby.name)}
      />
    </BabyForm>
  );
}
