import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { retryUploads, useUnsentState } from '@/lib/photos/stored';
import { Icon } from '../kit/Icon';
import { Column } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';

const CORNER = { position: 'absolute', right: 0, bottom: 0, padding: 'tight' } as const;

interface UploadBadgeProps {
  id: string;
  /** Makes the retry icon a button. Not for a photo inside another control. */
  retry?: boolean;
}

/** Sits in the corner of a photo that this phone has yet to upload. */
export function UploadBadge({ id, retry }: UploadBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const state = useUnsentState(id);
  if (!state) return null;

  const mark = (
    <Column padding="tight" borderRadius="pill" backgroundColor="warmWash">
      <Icon name={state === 'failed' ? 'refresh' : 'cloud-upload-outline'} color="warm" />
    </Column>
  );
  if (state === 'failed' && retry) {
    return (
      <Tappable
        {...CORNER}
        minHeight="compact"
        label={t('photos.retry')}
        onPress={() => {
          retryUploads();
          showSnackbar({ message: t('photos.retrying') });
        }}
      >
        {mark}
      </Tappable>
    );
  }
  return (
    <Column {...CORNER} accessible role="img" aria-label={t(`photos.${state}`)} pointerEvents="none">
      {mark}
    </Column>
  );
}
