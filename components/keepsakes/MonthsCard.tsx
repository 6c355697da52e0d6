import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inGroupsOf } from '@/domain/photos';
import { CARD_TEXT_WIDTH } from '@/lib/keepsakes/card';
import { typeSizeFor } from '@/lib/keepsakes/fit';
import { gridLayout, type MonthGrid } from '@/lib/keepsakes/months';
import { monthName } from '@/lib/keepsakes/words';
import { INKS } from '@/lib/kit/documents/page';
import { Button } from '../kit/Button';
import { CardLine, CardPhoto, useCardScale } from './CardPaper';
import { CardSheet, useCardPictures } from './CardSheet';

// All in the card's own pixels.
const GAP = 12;
const MOUNT = 8;
const CAPTION = 24;
const TITLE_ROOM = { width: CARD_TEXT_WIDTH, height: 64 };
const GRID_ROOM = { width: CARD_TEXT_WIDTH + GAP, height: 1100 };
const SPACING = { width: GAP + 2 * MOUNT, height: GAP + 3 * MOUNT + 1.25 * CAPTION };

interface MonthsCardProps {
  title: string;
  shape: number;
  photos: { month: number; uri: string }[];
}

function MonthsCard({ title, shape, photos }: MonthsCardProps): ReactElement {
  const scale = useCardScale();
  const { columns, width, height } = gridLayout(photos.length, shape, GRID_ROOM, SPACING);
  const mount = { padding: MOUNT * scale, gap: MOUNT * scale, borderRadius: 20 * scale };
  return (
    <>
      <CardLine text={title} size={typeSizeFor(title, TITLE_ROOM, TITLE_ROOM.height)} />
      <View style={{ marginTop: 20 * scale, gap: GAP * scale, alignItems: 'center' }}>
        {inGroupsOf(columns, photos).map((row, index) => (
          <View key={index} style={{ flexDirection: 'row', gap: GAP * scale }}>
            {row.map(({ month, uri }) => (
              <View key={month} style={[mount, { backgroundColor: INKS.card }]}>
                <CardPhoto
                  uri={uri}
                  style={{ width: width * scale, height: height * scale, borderRadius: 12 * scale }}
                />
                <CardLine text={monthName(month)} size={CAPTION} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

/** Shares the months that have a photo as one picture. */
export function ShareMonthsButton({ name, grid }: { name: string; grid: MonthGrid }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const filled = grid.squares.flatMap(({ month, milestone }) =>
    milestone ? { month, id: milestone.photoId } : [],
  );
  const pictures = useCardPictures(
    filled.map(({ id }) => id),
    filled.length === 1 ? 1 : 0,
  );
  const photos = pictures.flatMap((picture, index) =>
    picture ? { ...filled[index]!, uri: picture.uri } : [],
  );
  const title = t('keepsakes.months.card', { name });
  return (
    <>
      <Button icon="share-outline" label={t('keepsakes.months.share')} onPress={() => setOpen(true)} />
      {open && (
        <CardSheet
          description={[title, t('photos.count', { count: photos.length })].join(', ')}
          fileTitle={title}
          pictures={pictures}
          onClose={() => setOpen(false)}
        >
          <MonthsCard title={title} shape={grid.shape} photos={photos} />
        </CardSheet>
      )}
    </>
  );
}
