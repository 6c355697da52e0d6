import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '@/lib/questions';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A question does not outlive the screen that asked it, as it could with a browser's Back. */
function CancelOnLeaving({ cancel }: { cancel(): void }): null {
  const path = usePathname();
  const [askedAt] = useState(path);
  useEffect(() => {
    if (path !== askedAt) cancel();
  });
  return null;
}

/** Shows the question that `ask` is waiting on. */
export function Dialog(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;
  const cancel = (): void => question.settle(undefined);
  return (
    <Sheet title={question.title} onClose={cancel}>
      <CancelOnLeaving cancel={cancel} />
      {question.message && <Text color="quiet">{question.message}</Text>}
      {question.choices.map(({ label, answer, destructive }, index) => (
        <Button
          key={index}
          kind={destructive ? 'destructive' : 'soft'}
          label={label}
          onPress={() => question.settle(answer)}
        />
      ))}
      <Button kind="outlined" label={t('common.cancel')} onPress={cancel} />
    </Sheet>
  );
}
