import type { EntityName, Payload } from '../entities';
import type { Problem } from '../input/parsed';

/** An entry that an import would add. The same source gives the same id, and the payload keeps its entity's rules. */
export interface Incoming {
  entity: EntityName;
  id: string;
  payload: Payload;
  /** Of a row that is the whole family's: its ids under the other babies, one of whom may have it already. */
  otherIds?: string[];
}

/** A row that cannot be kept or, without a line, a whole file. */
export interface LeftOut {
  file: string;
  line?: number;
  /** What the row says, so that it can be typed in by hand. */
  text?: string;
  problem: Problem;
  /** The rest of the row is kept. */
  inPart?: boolean;
}

/** All that some files give, in the order of writing. */
export interface Contents {
  entries: Incoming[];
  leftOut: LeftOut[];
}

/** A child in the files. */
export interface Child {
  key: string;
  /** Empty where the files name none. */
  name: string;
  /** Tells a child without a name from the others. */
  file?: string;
  /** Of a child of an archive: the ids that it would have, were it in this family already. */
  ownIds?: string[];
}

/** Places a child of an archive as a baby that the import adds. */
export const NEW_BABY = 'new';

export interface Destination {
  familyId: string;
  /** By each child's key: a baby's id, `NEW_BABY`, or null to leave the child out. */
  babyIds: Record<string, string | null>;
}
