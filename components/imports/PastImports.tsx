import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/core/session/state';
import { closeImport } from '@/lib/imports/importing';
import { listImports, undoImport, type PastImport } from '@/lib/imports/writer';
import { useAction } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useStored } from '@/lib/kit/live/queries';
import { formatInstant } from '@/lib/sync-status/describe';
import { Button } from '../kit/Button';
import { Section } from '../kit/Section';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';

function PastImportCard({ id, source, at, added, finished }: PastImport): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const detail = t('imports.past.entries', { count: added, when: formatInstant(at) });

  const [undo, busy] = useAction(async () => {
    if (
      !(await confirmDestroying(
        t('imports.past.confirm'),
        t('imports.past.confirmBody'),
        t('imports.past.remove'),
      ))
    )
      return;
    closeImport();
    const { removed, spared } = await undoImport(store, id);
    const kept = spared > 0 ? [t('imports.past.spared', { count: spared })] : [];
    showSnackbar({ message: [t('imports.past.removed', { count: removed }), ...kept].join(' ') });
  });

  return (
    <Card>
      <Column accessible>
        <Text bold>{source}</Text>
        <Text size="small" color="quiet">
          {detail}
        </Text>
        {!finished && (
          <Text size="small" color="warm">
            {t('imports.past.unfinished')}
          </Text>
        )}
      </Column>
      <Button
        kind="outlined"
        text={t('imports.past.undo')}
        label={t('imports.past.undoNamed', { source, detail })}
        busy={busy}
        onPress={undo}
      />
    </Card>
  );
}

export function PastImports(): ReactElement | null {
  const { t } = useTranslation();
  const imports = useStored(['imports'], ['imports'], listImports);
  if (!imports?.length) return null;
  return (
    <Section title={t('imports.past.label')}>
      {imports.map((made) => (
        <PastImportCard key={made.id} {...made} />
      ))}
    </Section>
  );
}
