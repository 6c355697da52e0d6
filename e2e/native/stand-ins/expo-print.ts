import { randomUUID } from 'node:crypto';
import { File, Paths } from './expo-file-system';

/** The "PDF" holds the HTML that it was made from. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
});
