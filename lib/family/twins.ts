import { daysBetween } from '@/domain/calendar';
import { shareDueDate } from '@/domain/family/baby-form';
import { useBabies, type Baby } from './babies';

/** The others of the same birth, which may have run past midnight. */
export function useTwins(baby: Baby): Baby[] {
  return useBabies().filter(
    (other) =>
      other.id !== baby.id &&
      (Math.abs(daysBetween(other.birthDate, baby.birthDate)) <= 1 || shareDueDate(other, baby)),
  );
}
