import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBabies, type Baby } from '@/lib/family/babies';
import { useEntry } from '@/lib/kit/live/queries';
import type { Milestone } from '@/lib/milestones/coming-days';
import { Missing } from '../kit/EmptyState';
import { Page } from '../kit/Page';

interface WithMilestoneProps {
  /** Keeps the screen when a relative deletes the milestone, so that an edit under way can still be saved. */
  outlastsDeletion?: boolean;
  children(milestone: Milestone, baby: Baby): ReactElement;
}

/** Finds the milestone that the route's `id` names, and its baby. */
export function WithMilestone({ outlastsDeletion, children }: WithMilestoneProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useEntry('milestone', id);
  const [kept, setKept] = useState<Milestone>();
  if (outlastsDeletion && stored && stored !== kept) setKept(stored);
  const milestone = stored ?? kept;
  const baby = useBabies().find((candidate) => candidate.id === milestone?.babyId);
  if (milestone && baby) return children(milestone, baby);
  return (
    <Page title={t('milestones.one.title')} backTo="/milestones">
      {stored !== undefined && <Missing />}
    </Page>
  );
}
