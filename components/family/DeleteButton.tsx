import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameName } from '@/domain/family/baby-form';
import { plainText, type Problem } from '@/domain/input/parsed';
import { callProblem } from '@/lib/core/api/trouble';
import { useSessionState } from '@/lib/core/session/state';
import { useAction } from '@/lib/kit/feedback/actions';
import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { TextField } from '../kit/TextField';

const WORD = 'DELETE';

interface DeleteButtonProps {
  label: string;
  /** What goes, and for whom. */
  consequence: string;
  /** The user types this name in place of the word. What it names can be brought back for a time. */
  name?: string;
  onDelete(): Promise<void>;
}

function Confirmation({
  label,
  consequence,
  name,
  onDelete,
  onClose,
}: DeleteButtonProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<Problem>();
  const [submit, busy] = useAction(() => onDelete().catch((error) => setProblem(callProblem(error))));
  const offersExport = useSessionState((state) => Boolean(state.account?.family)) && !name;

  function exportFirst(): void {
    onClose();
    router.push('/export');
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Text color="quiet">{consequence}</Text>
      {offersExport && (
        <Button kind="soft" icon="archive-outline" label={t('archive.exportFirst')} onPress={exportFirst} />
      )}
      <TextField
        label={t('family.deleting.type', { word: name ?? WORD })}
        value={typed}
        problem={problem}
        hint={name ? undefined : t('family.deleting.hint')}
        autoCapitalize={name ? 'words' : 'characters'}
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <Button
        kind="destructive"
        label={t(name ? 'common.delete' : 'family.deleting.action')}
        disabled={name ? !isSameName(typed, name) : plainText(typed) !== WORD}
        busy={busy}
        onPress={submit}
      />
      <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

/** For what takes the most away: it goes ahead only once the user has typed the word. */
export function DeleteButton(props: DeleteButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="plainDestructive" label={props.label} onPress={() => setOpen(true)} />
      {open && <Confirmation {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
