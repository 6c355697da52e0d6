import type { RecordOf } from '../entities/record';
import { isSameName } from './names';

export type Dose = Pick<RecordOf<'medicine'>, 'name' | 'dose' | 'remind'>;

/** `latest` is one baby's last dose of each medicine, here and below. */
export function lastDoseOf<Given extends Dose>(latest: Given[], name: string): Given | undefined {
  return latest.find((given) => isSameName(given.name, name));
}

/** The same again. A baby who has not had it gets no dose filled in, whatever a sibling had. */
export function doseAgain(latest: Dose[], name: string): Dose {
  const { dose = '', remind = null } = lastDoseOf(latest, name) ?? {};
  return { name, dose, remind };
}

/**
 * A new dose whose name is being typed. One medicine's dose and reminder never stay on under another's name,
 * and a medicine's reminder goes on even if its name is typed by hand.
 */
export function renamedDose(latest: Dose[], typed: Dose, name: string): Dose {
  const [was, is] = [lastDoseOf(latest, typed.name), lastDoseOf(latest, name)];
  if (was === is) return { name, dose: typed.dose, remind: typed.remind };
  const remind = typed.remind === was?.remind ? null : typed.remind;
  return { name, dose: typed.dose === was?.dose ? '' : typed.dose, remind: remind ?? is?.remind ?? null };
}

/** A recent medicine is tapped. It brings its last dose, unless the user has typed one. */
export function chosenDose(latest: Dose[], typed: Dose, name: string): Dose {
  const renamed = renamedDose(latest, typed, name);
  return { ...renamed, dose: renamed.dose || doseAgain(latest, name).dose };
}
