import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { plainText, type Problem } from '@/domain/input/parsed';
import { callProblem } from '@/lib/core/api/trouble';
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
  onDelete(): Promise<void>;
}

function Confirmation({
  label,
  consequence,
  onDelete,
  onClose,
}: DeleteButtonProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<Problem>();
  const [submit, busy] = useAction(() => onDelete().catch((error) => setProblem(callProblem(error))));
  return (
    <Sheet title={label} onClose={onClose}>
      <Text color="quiet">{consequence}</Text>
      <TextField
        label={t('family.deleting.type', { word: WORD })}
        value={typed}
        problem={problem}
        hint={t('family.deleting.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <Button
        kind="destructive"
        label={t('family.deleting.action')}
        disabled={plainText(typed) !== WORD}
        busy={busy}
        onPress={submit}
      />
      <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

/** For what cannot be undone: it goes ahead only once the user has typed the word. */
export function DeleteButton(props: DeleteButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="plainDestructive" label={props.label} onPress={() => setOpen(true)} />
      {open && <Confirmation {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
