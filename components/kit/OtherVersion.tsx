import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldOf } from '@/domain/drafts';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { SIZE } from '@/lib/kit/theme/tokens';
import { Button } from './Button';
import { RevealContext } from './FieldFrame';
import { Column, Row } from './Stacks';
import { Text } from './Text';

/** Room for the user's own version, in the tallest field. */
const OWN_FIELD = 4.5 * SIZE.target;

interface OtherVersionProps<Values> {
  draft: FormDraft<Values>;
  /** A field, and those that go with it. */
  fields: [FieldOf<Values>, ...FieldOf<Values>[]];
  /** Left out for a text, which shows as it is. */
  show?(theirs: Values): ReactNode;
  /** The text is long enough to take both versions. */
  joins?: boolean;
}

function Choice<Values>({ draft, fields, show, joins }: OtherVersionProps<Values>): ReactElement {
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const revealed = useRef(false);
  const reveal = useContext(RevealContext);
  const [field] = fields;
  const { untouched: theirs, values: mine } = draft;
  const shown = show ? show(theirs) : String(theirs[field]);

  function revealOnce(): void {
    if (!revealed.current && frame.current) reveal(frame.current, OWN_FIELD);
    revealed.current = true;
  }

  function takeTheirs(): void {
    draft.update(Object.fromEntries(fields.map((name) => [name, theirs[name]])) as Partial<Values>);
  }

  function keepBoth(): void {
    draft.acknowledge(fields);
    draft.update({ [field]: `${theirs[field]}\n\n${mine[field]}`.trim() } as Partial<Values>);
  }

  return (
    <View ref={frame} collapsable={false} onLayout={revealOnce}>
      <Column role="alert" backgroundColor="warmWash" borderRadius="field" padding="snug" gap="tight">
        <Text size="small" bold color="warm">
          {t('common.otherVersion.title')}
        </Text>
        {shown && typeof shown !== 'string' ? (
          shown
        ) : (
          <Text userSelect="text">{shown || t('common.otherVersion.empty')}</Text>
        )}
        <Row flexWrap="wrap" gap="tight">
          <Answer label={t('common.otherVersion.keepMine')} onPress={() => draft.acknowledge(fields)} />
          <Answer label={t('common.otherVersion.useTheirs')} onPress={takeTheirs} />
          {joins && <Answer label={t('common.otherVersion.keepBoth')} onPress={keepBoth} />}
        </Row>
      </Column>
    </View>
  );
}

function Answer(props: { label: string; onPress(): void }): ReactElement {
  return <Button kind="outlined" flexGrow={1} minHeight="compact" paddingHorizontal="snug" {...props} />;
}

/** Stands under a field, and shows what someone else has saved there since the user began to change it. */
export function OtherVersion<Values>(props: OtherVersionProps<Values>): ReactElement | null {
  return props.fields.some((field) => props.draft.contested.includes(field)) ? <Choice {...props} /> : null;
}
