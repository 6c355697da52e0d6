import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BabyForm } from '@/components/family/BabyForm';
import { DeleteButton } from '@/components/family/DeleteButton';
import { Missing } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { REMOVAL_FORMAT, REMOVED_BABY_DAYS } from '@/domain/entities/baby';
import { useAccount, useSession } from '@/lib/core/session/state';
import { useBabies } from '@/lib/family/babies';
import { bringBackBaby, removeBaby } from '@/lib/family/removal';
import { attempt } from '@/lib/kit/feedback/actions';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { goBack } from '@/lib/kit/forms/navigation';

export default function EditBaby(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  // An earlier server would drop the removal, and the baby would be hidden on this phone alone.
  const canRemove = (useAccount().format ?? 1) >= REMOVAL_FORMAT;
  const { id } = useLocalSearchParams<{ id: string }>();
  const baby = useBabies().find((candidate) => candidate.id === id);

  async function remove(name: string): Promise<void> {
    // Leaving comes first: without a baby there are no screens to go back through.
    goBack('/settings');
    await store.write((tx) => removeBaby(tx, id));
    offerUndo(t('family.baby.deleted', { name }), (tx) => bringBackBaby(tx, id));
  }

  if (!baby) {
    return (
      <Page title={t('family.baby.edit')} backTo="/settings">
        <Missing />
      </Page>
    );
  }
  return (
    <BabyForm baby={baby} backTo="/settings">
      {canRemove ? (
        <DeleteButton
          label={t('family.baby.delete', { name: baby.name })}
          consequence={t('family.baby.deleteBody', { name: baby.name, days: REMOVED_BABY_DAYS })}
          name={baby.name}
          onDelete={() => attempt(() => remove(baby.name))}
        />
      ) : (
        <Text size="small" color="quiet">
          {t('family.baby.serverTooOld')}
        </Text>
      )}
    </BabyForm>
  );
}
