import type { Mood } from '@/domain/entities/diary';
import type { IconName } from '../kit/Icon';

export const MOOD_ICONS: Record<Mood, IconName> = {
  happy: 'happy-outline',
  calm: 'leaf-outline',
  tired: 'moon-outline',
  sad: 'sad-outline',
  angry: 'thunderstorm-outline',
  excited: 'sparkles-outline',
};
