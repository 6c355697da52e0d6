import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../kit/TextField';

interface InviteCodeFieldProps extends Pick<TextFieldProps, 'value' | 'problem' | 'onChangeText'> {
  onSubmit(): void;
}

export function InviteCodeField({ onSubmit, ...field }: InviteCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('family.setup.inviteCode')}
      hint={t('family.setup.inviteHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
