import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBornOrDue } from '@/lib/family/ages';
import { useBaby, type Baby } from '@/lib/family/babies';
import { birthHref, useBirth, type StoredBirth } from '@/lib/milestones/birth';
import { EmptyState, Missing } from '../kit/EmptyState';
import { Page } from '../kit/Page';

/** Takes the place of whatever begins at birth. */
export function NotBornYet({ baby, body }: { baby: Baby; body?: string }): ReactElement {
  const { t } = useTranslation();
  const announce = (): void => router.push(birthHref(baby.id, 'new'));
  return (
    <EmptyState
      icon="hourglass-outline"
      title={t('birth.notYet', { name: baby.name })}
      body={body ?? formatBornOrDue(baby)}
      action={{ label: t('birth.expecting.arrived'), icon: 'heart', onPress: announce }}
    />
  );
}

interface WithBirthProps {
  /** Also for a baby who is not born yet. */
  expected?: boolean;
  children(stored: StoredBirth, baby: Baby): ReactElement;
}

/** Finds the birth of the baby that the route names, or else of the one that the phone shows. */
export function WithBirth({ expected, children }: WithBirthProps): ReactElement {
  const { t } = useTranslation();
  const { baby: id } = useLocalSearchParams<{ baby?: string }>();
  const baby = useBaby(id);
  const stored = useBirth(baby);
  const isMissing = id !== undefined && baby.id !== id;
  const isEarly = !baby.born && !expected;
  if (stored && !isMissing && !isEarly) return children(stored, baby);
  return (
    <Page title={t('birth.title')} backTo="/milestones">
      {isMissing ? <Missing /> : isEarly && <NotBornYet baby={baby} />}
    </Page>
  );
}
