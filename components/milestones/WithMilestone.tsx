import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBabies, type Baby } from '@/lib/family/babies';
import { useEntry } from '@/lib/kit/live/queries';
import type { Milestone } from '@/lib/milestones/coming-days';
import { Missing } from '../kit/EmptyState';
import { Page } from '../kit/Page';

interface WithMilestoneProps {
  children(milestone: Milestone, baby: Baby): ReactElement;
}

/** Finds the milestone that the route's `id` names, and its baby. */
export function WithMilestone({ children }: WithMilestoneProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const milestone = useEntry('milestone', id);
  const baby = useBabies().find((candidate) => candidate.id === milestone?.babyId);
  if (milestone && baby) return children(milestone, baby);
  return (
    <Page title={t('milestones.one.title')} backTo="/milestones">
      {milestone !== undefined && <Missing />}
    </Page>
  );
}
