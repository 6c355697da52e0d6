import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit/Button';
import { Logo } from '@/components/kit/Logo';
import { Page } from '@/components/kit/Page';
import { Card, Column, Row } from '@/components/kit/Stacks';
import { Text } from '@/components/kit/Text';
import { TextField } from '@/components/kit/TextField';
import { parseCode, parseEmail } from '@/domain/input/text';
import { callProblem } from '@/lib/core/api/trouble';
import { useAction } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { sendCode, signIn } from '@/lib/startup/lifecycle';

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { problems, show, clear } = useProblems<'email' | 'code'>();

  const [send, sending] = useAction(async () => {
    const { value: address, problem } = parseEmail(email);
    if (problem) return show({ email: problem });
    try {
      await sendCode(address);
    } catch (error) {
      return show({ email: callProblem(error) });
    }
    if (sentTo) showSnackbar({ message: t('family.signIn.sentAgain') });
    clear({ email, code });
    setSentTo(address);
  });

  const [submit, submitting] = useAction(async () => {
    const { value, problem } = parseCode(code);
    if (problem) return show({ code: problem });
    if (sentTo) await signIn(sentTo, value).catch((error) => show({ code: callProblem(error) }));
  });

  return (
    <Page
      title={
        <Row gap="snug" paddingTop="wide">
          <Logo size="target" />
          <Column flex={1}>
            <Text role="heading" aria-level={1} size="title" bold>
              {t('common.appName')}
            </Text>
            <Text size="small" color="quiet">
              {t('family.signIn.tagline')}
            </Text>
          </Column>
        </Row>
      }
      footer={
        sentTo ? (
          <Button label={t('family.signIn.submit')} busy={submitting} onPress={submit} />
        ) : (
          <Button label={t('family.signIn.send')} busy={sending} onPress={send} />
        )
      }
    >
      <Text color="quiet" paddingTop="snug">
        {t('family.signIn.intro')}
      </Text>
      <Card gap="cozy">
        <TextField
          label={t('family.signIn.email')}
          value={email}
          problem={problems.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => send()}
          onChangeText={(typed) => {
            setEmail(typed);
            setSentTo(null);
            clear({ email, code });
          }}
        />
        {sentTo && (
          <TextField
            label={t('family.signIn.code')}
            value={code}
            problem={problems.code}
            hint={t('family.signIn.codeHint', { email: sentTo })}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={() => submit()}
            onChangeText={(typed) => {
              setCode(typed);
              clear({ code });
            }}
          />
        )}
      </Card>
      {sentTo && <Button kind="plain" label={t('family.signIn.sendAgain')} busy={sending} onPress={send} />}
    </Page>
  );
}
