import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDialog } from '@/lib/kit/feedback/dialog';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A dialog does not outlive the screen that asked it, as it could with a browser's Back. */
function CancelOnLeaving({ cancel }: { cancel(): void }): null {
  const path = usePathname();
  const [askedAt] = useState(path);
  useEffect(() => {
    if (path !== askedAt) cancel();
  });
  return null;
}

/** Shows the dialog that `ask` is waiting on. */
export function Dialog(): ReactElement | null {
  const { t } = useTranslation();
  const { dialog } = useOpenDialog();
  if (!dialog) return null;
  const cancel = (): void => dialog.settle(undefined);
  return (
    <Sheet title={dialog.title} onClose={cancel}>
      <CancelOnLeaving cancel={cancel} />
      {dialog.message && <Text color="quiet">{dialog.message}</Text>}
      {dialog.choices.map(({ label, answer, destructive }, index) => (
        <Button
          key={index}
          kind={destructive ? 'destructive' : 'soft'}
          label={label}
          onPress={() => dialog.settle(answer)}
        />
      ))}
      <Button kind="outlined" label={t('common.cancel')} onPress={cancel} />
    </Sheet>
  );
}
