import type { Entry } from '@/domain/entities';

export function ShareCardButton(_: { milestone: Entry<'milestone'> }): null {
  return null;
}
