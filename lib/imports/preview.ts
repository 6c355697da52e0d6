import { useEffect, useState } from 'react';
import type { Answers } from '@/domain/imports/contents';
import { NEW_BABY, type Contents, type Incoming } from '@/domain/imports/incoming';
import { likelyBabies } from '@/domain/imports/placing';
import type { Store } from '@/lib/core/db/store';
import { pauseUnless } from '@/lib/core/device/yield-to-screen';
import { useFamily, useSession } from '@/lib/core/session/state';
import { useBabies, useBaby } from '@/lib/family/babies';
import { failReading, type Opened } from './importing';
import type { Source } from './sources';
import { findNew } from './writer';

export interface Preview extends Contents {
  answers: Answers;
  /** The entries that the phone lacks. */
  fresh: Incoming[];
  repeated: number;
}

export function useAnswers({ source, choices }: Opened): Answers {
  const babies = useBabies();
  const allBabyIds = babies.map(({ id }) => id);
  // Another caregiver may delete a baby while it is chosen here.
  const standing = Object.entries(choices.babyIds).filter(
    ([, id]) => id === null || id === NEW_BABY || allBabyIds.includes(id),
  );
  const likely = likelyBabies(source.survey.children, babies, useBaby().id);
  return {
    ...choices,
    familyId: useFamily().id,
    allBabyIds,
    babyIds: { ...likely, ...Object.fromEntries(standing) },
  };
}

export function isAnswered({ survey }: Source, { babyIds, order }: Answers): boolean {
  return (
    survey.children.every(({ key }) => Object.hasOwn(babyIds, key)) && !(survey.orders.question && !order)
  );
}

async function previewOf(
  store: Store,
  source: Source,
  answers: Answers,
  signal: AbortSignal,
): Promise<Preview> {
  const contents = await source.contents(answers, pauseUnless(signal));
  return { ...contents, answers, fresh: await findNew(store, contents.entries) };
}

/** What importing would do. After another answer the last preview stays, as not current, until the next is there. */
export function usePreview(source: Source, answers: Answers): { preview?: Preview; isCurrent: boolean } {
  const { store } = useSession();
  const key = JSON.stringify(answers);
  const [made, setMade] = useState<{ key: string; preview: Preview }>();

  useEffect(() => {
    const asked: Answers = JSON.parse(key);
    if (!isAnswered(source, asked)) return;
    const wanted = new AbortController();
    previewOf(store, source, asked, wanted.signal).then(
      (preview) => wanted.signal.aborted || setMade({ key, preview }),
      (error) => wanted.signal.aborted || failReading(error),
    );
    return () => wanted.abort();
  }, [store, source, key]);

  return { preview: made?.preview, isCurrent: made?.key === key };
}
