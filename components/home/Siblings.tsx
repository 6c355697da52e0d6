import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimerType } from '@/domain/care/timers';
import { useOpenTimer } from '@/lib/care/hooks';
import { chosenBaby, useBabies, useBaby, type Baby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { useLook } from '@/lib/kit/theme/look';
import { BabySwitcher } from '../family/BabySwitcher';
import { CARD_SURFACE, Row } from '../kit/Stacks';
import { TimerFact } from './Fact';

const TIMER_TYPES: TimerType[] = ['breast', 'sleep'];

function SiblingTimer({ baby: { id, name }, type }: { baby: Baby; type: TimerType }): ReactElement | null {
  const { t } = useTranslation();
  const timer = useOpenTimer(id, type);
  const { largeText } = useLook();
  if (!timer) return null;
  const words = {
    running: t(`home.sibling.${type}.running`, { name }),
    paused: t(`home.sibling.${type}.paused`, { name }),
    stop: t(`home.sibling.${type}.stop`, { name }),
  };
  return (
    <Row
      {...CARD_SURFACE}
      flexGrow={1}
      flexBasis={largeText ? '100%' : '48%'}
      padding="hair"
      paddingLeft="cozy"
      paddingRight="tight"
    >
      <TimerFact shape="half" timer={timer} words={words} onPress={() => attempt(() => chosenBaby.set(id))} />
    </Row>
  );
}

/** The switcher, and beside it the timers of the babies that it leads to. */
export function Siblings(): ReactElement | null {
  const { id } = useBaby();
  const others = useBabies().filter((baby) => baby.id !== id);
  if (others.length === 0) return null;
  return (
    <Row flexWrap="wrap" alignItems="stretch" gap="tight">
      <BabySwitcher />
      {others.flatMap((baby) =>
        TIMER_TYPES.map((type) => <SiblingTimer key={`${baby.id}.${type}`} baby={baby} type={type} />),
      )}
    </Row>
  );
}
