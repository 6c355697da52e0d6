import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mood } from '@/domain/entities/diary';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { MOOD_ICONS } from './moods';

export function MoodLine({ mood }: { mood: Mood }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="tight" paddingTop="tight">
      <Icon name={MOOD_ICONS[mood] ?? 'ellipse-outline'} />
      <Text bold color="accent">
        {t(`diary.moods.${mood}`)}
      </Text>
    </Row>
  );
}
