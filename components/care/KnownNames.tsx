import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameName, lastTyped, namesIn, suggestedNames, toggledIn } from '@/domain/care/names';
import type { RecordType } from '@/domain/entities/record';
import { useKnownNames } from '@/lib/care/hooks';
import { Chip } from '../kit/Chips';
import { Row } from '../kit/Stacks';

const MOST_NAMES = 5;
const MOST_FOR_A_LIST = 10;

interface KnownNamesProps {
  babyId: string;
  type: RecordType;
  /** The text of the field above. */
  typed: string;
  /** That field holds several names. */
  isList?: boolean;
  onChange(typed: string): void;
}

/** The names that the family has used, each a tap away. Typing finds the older ones. */
export function KnownNames({ babyId, type, typed, isList, onChange }: KnownNamesProps): ReactElement | null {
  const { t } = useTranslation();
  const known = useKnownNames(babyId, type);
  if (known.length === 0) return null;
  const chosen = isList ? namesIn(typed) : [typed];
  const offered = isList
    ? suggestedNames(known, lastTyped(typed), MOST_FOR_A_LIST)
    : suggestedNames(known, typed, MOST_NAMES);
  return (
    <Row
      role={isList ? 'group' : 'radiogroup'}
      aria-label={t('care.form.recent')}
      flexWrap="wrap"
      gap="tight"
    >
      {offered.map((name) => (
        <Chip
          key={name}
          role={isList ? 'checkbox' : 'radio'}
          label={name}
          checked={chosen.some((one) => isSameName(one, name))}
          onPress={() => onChange(isList ? toggledIn(typed, name, known) : name)}
        />
      ))}
    </Row>
  );
}
