import type { ReactElement } from 'react';
import type { Baby } from '@/lib/family/babies';
import { usePortrait } from '@/lib/milestones/birth';
import { Logo } from '../kit/Logo';
import { Column } from '../kit/Stacks';
import { StoredPhoto } from '../photos/StoredPhoto';

/** The baby's portrait, or the logo. Decoration only: the name stands beside it. */
export function Portrait({
  baby,
  size = 'compact',
}: {
  baby: Baby;
  size?: 'compact' | 'emblem';
}): ReactElement {
  const photoId = usePortrait(baby);
  // The logo would otherwise flash up before each portrait.
  if (photoId === undefined) return <Column width={size} height={size} />;
  if (photoId === null) return <Logo size={size} />;
  return <StoredPhoto aria-hidden id={photoId} badge="none" width={size} height={size} borderRadius="pill" />;
}
