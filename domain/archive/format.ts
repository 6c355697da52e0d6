import { z } from 'zod';
import type { Payload } from '../entities';
import { idField } from '../entities/fields';

// docs/export.md describes the format.

export const ARCHIVE_APP = 'baby-growth-log';
/** Raised only when an earlier release would misread the archive. New fields, types and entities need no new version. */
export const ARCHIVE_VERSION = 1;

export const MANIFEST_FILE = 'baby-growth-log.json';
export const PAGE_FILE = 'index.html';

export const manifestSchema = z.object({
  app: z.literal(ARCHIVE_APP),
  version: z.int().min(1),
  dataFormat: z.int().min(1),
  exportedAt: z.string(),
  familyId: idField,
  /** The file of each entity that has entries. */
  entries: z.record(z.string(), z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type ArchivedEntry = Payload & { id: string };

export const archivedPhotoSchema = z.looseObject({
  id: idField,
  file: z.string(),
  /** These two find the file even under another name. They are null for a photo that could not be fetched. */
  bytes: z.int().nullish(),
  crc32: z.int().nullish(),
  width: z.int().min(1).max(100_000).catch(1),
  height: z.int().min(1).max(100_000).catch(1),
});
