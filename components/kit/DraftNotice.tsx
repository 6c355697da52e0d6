import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './Stacks';
import { Text } from './Text';

/** Tells why a form opened already filled in. */
export function DraftNotice({ onDiscard }: { onDiscard(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row backgroundColor="accentWash" borderRadius="field" paddingLeft="cozy">
      <Text size="small" flex={1} paddingVertical="tight">
        {t('common.draftRestored')}
      </Text>
      <Button kind="plain" label={t('common.discardDraft')} onPress={onDiscard} />
    </Row>
  );
}
