import type { RecordOf } from '../entities/record';
import { isSameName } from './names';

export type Dose = Pick<RecordOf<'medicine'>, 'name' | 'dose' | 'remind'>;

export type TypedDose = Dose & {
  /** What the app filled in. It belongs to one baby and one medicine, unlike what the user typed. */
  filled?: Omit<Dose, 'name'>;
};

/** `latest` is one baby's last dose of each medicine, here and below. */
export function lastDoseOf<Given extends Dose>(latest: Given[], name: string): Given | undefined {
  return latest.find((given) => isSameName(given.name, name));
}

/** The same again. A baby who has not had it gets no dose filled in, whatever a sibling had. */
export function doseAgain(latest: Dose[], name: string): Dose {
  const { dose = '', remind = null } = lastDoseOf(latest, name) ?? {};
  return { name, dose, remind };
}

/** Keeps what the user typed or chose, and takes the rest from `filled`. */
function filledWith(typed: TypedDose, { name, ...filled }: Dose): TypedDose {
  const before = typed.filled ?? { dose: '', remind: null };
  const hasOwnDose = typed.dose !== '' && typed.dose !== before.dose;
  // A "No" to one medicine's reminder must not end another's.
  const hasOwnReminder =
    typed.remind !== before.remind && (typed.remind !== null || isSameName(typed.name, name));
  return {
    name,
    dose: hasOwnDose ? typed.dose : filled.dose,
    remind: hasOwnReminder ? typed.remind : filled.remind,
    filled: hasOwnDose ? { ...filled, dose: '' } : filled,
  };
}

/** A recent medicine is tapped. It brings its last dose, unless the user has typed one. */
export function chosenDose(latest: Dose[], typed: TypedDose, name: string): TypedDose {
  return filledWith(typed, doseAgain(latest, name));
}

/** A typed name brings its reminder, but no dose. Under the same name, a filled-in dose is brought up to date. */
export function namedDose(latest: Dose[], typed: TypedDose, name: string): TypedDose {
  const isFilled = isSameName(typed.name, name) && typed.dose !== '';
  return filledWith(typed, { ...doseAgain(latest, name), ...(!isFilled && { dose: '' }) });
}

/** A dose for both ends a sibling's reminder only if the user changed the form's to "No". */
export function siblingsReminder(latest: Dose[], theirs: Dose[], { name, remind }: Dose): Dose['remind'] {
  return remind ?? (doseAgain(latest, name).remind ? null : doseAgain(theirs, name).remind);
}
