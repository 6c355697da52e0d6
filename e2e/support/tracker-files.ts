import { fileOfBytes } from '@/domain/archive/zip-reader';
import { contentsOf, type Answers } from '@/domain/imports/contents';
import { readTables, unpack } from '@/domain/imports/files';
import { surveyOf, type Steps } from '@/domain/imports/survey';
import { ZONE } from './imports';

export const [FAMILY, MIA, LEO] = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);

const TODAY = '2026-06-01';

function finished<Result>(steps: Steps<Result>) {
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}

/** Reads files, given by name, as the preview does when its suggestions are taken. Every child but Leo is `babyId`. */
export async function readExports(
  files: Record<string, string | Uint8Array>,
  { babyId = MIA, ...given }: Partial<Answers> & { babyId?: string } = {},
) {
  const opened = await unpack(
    Object.entries(files).map(([name, content]) => fileOfBytes(name, Buffer.from(content))),
  );
  const { value, problem } = await readTables(opened.unpacked);
  const tables = value?.tables ?? [];
  const survey = finished(surveyOf(tables, TODAY));
  const answers = {
    familyId: FAMILY,
    allBabyIds: [MIA, LEO],
    babyIds: Object.fromEntries(
      survey.children.map(({ key, name }) => [key, /^leo$/i.test(name) ? LEO : babyId]),
    ),
    units: survey.units,
    order: survey.order,
    zone: ZONE,
    ...given,
  };
  const { entries, leftOut, rows } = finished(contentsOf(tables, survey, answers, Date.parse(TODAY)));
  return {
    problem,
    tables,
    survey,
    entries,
    rows,
    leftOut: [...opened.leftOut, ...(value?.leftOut ?? []), ...leftOut],
  };
}
