import { useEffect, useState } from 'react';
import { placeSchema, type Place, type Position } from '@/domain/diary/places';
import { useSession } from '@/lib/core/session/state';

const TYPING_PAUSE_MS = 200;

export interface PlaceQuery {
  q: string;
  near?: Position;
}

/** What the server finds once typing pauses. The last answer stays until the next; with no query there is none. */
export function usePlaceSearch(query: PlaceQuery | null): Place[] | 'failed' | undefined {
  const { api } = useSession();
  const [found, setFound] = useState<Place[] | 'failed'>();

  useEffect(() => {
    if (!query) return undefined;
    const outdated = new AbortController();
    async function search({ q, near }: PlaceQuery): Promise<void> {
      const answer = await api({ url: '/places', params: { q, ...near }, signal: outdated.signal }).catch(
        () => null,
      );
      if (!outdated.signal.aborted) setFound(placeSchema.array().safeParse(answer).data ?? 'failed');
    }
    const pause = setTimeout(() => search(query), TYPING_PAUSE_MS);
    return () => {
      clearTimeout(pause);
      outdated.abort();
    };
  }, [api, query]);

  if (!query && found) setFound(undefined);
  return found;
}
