import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/entities';
import { MOST_MILESTONE_PHOTOS } from '@/domain/entities/milestone';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import { useBaby } from '@/lib/family/babies';
import { cardWords } from '@/lib/keepsakes/card';
import { useStored } from '@/lib/kit/live/queries';
import { useUnits } from '@/lib/kit/text/units';
import { readBirthFacts } from '@/lib/milestones/birth';
import { Button } from '../kit/Button';
import { Segments } from '../kit/Segments';
import { CardSheet, useCardPictures } from './CardSheet';
import { ShareCard } from './ShareCard';

export function ShareCardButton({ milestone }: { milestone: Entry<'milestone'> }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [coverOnly, setCoverOnly] = useState(false);
  const baby = useBaby(milestone.babyId);
  const all = useCardPictures(milestone.photoIds.slice(0, MOST_MILESTONE_PHOTOS), 1);
  const pictures = coverOnly ? all.slice(0, 1) : all;
  const units = useUnits();
  const isBirth = milestone.sourceKey === BIRTH_KEY;
  const birthFacts = useStored(['record'], ['birthFacts', isBirth, baby, units], async (db) =>
    isBirth ? readBirthFacts(db, baby, units) : '',
  );
  const words = cardWords(baby, milestone, birthFacts);
  const choices = [
    { value: false, label: t('photos.count', { count: all.length }) },
    { value: true, label: t('keepsakes.card.coverOnly') },
  ];
  return (
    <>
      <Button icon="share-outline" label={t('keepsakes.card.open')} onPress={() => setOpen(true)} />
      {open && (
        <CardSheet
          description={[words.title, words.who, words.date].filter(Boolean).join(', ')}
          fileTitle={t('keepsakes.card.file', { name: baby.name, title: words.title })}
          pictures={pictures}
          choice={all.length > 1 && <Segments options={choices} value={coverOnly} onChange={setCoverOnly} />}
          onClose={() => setOpen(false)}
        >
          <ShareCard words={words} pictures={pictures.flatMap((picture) => picture ?? [])} />
        </CardSheet>
      )}
    </>
  );
}
