import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Called with each part that the app adds to a form. Importing this file lets the test phone upload photos. */
export const formParts = jest.fn();

// React Native's networking reads a `{uri, name, type}` part from disk; here Node's form carries the same bytes.
const { append } = FormData.prototype;
FormData.prototype.append = function (field, part) {
  formParts(field, part);
  if (!part.uri) return append.call(this, field, part);
  const file = new Blob([readFileSync(fileURLToPath(part.uri))], { type: part.type });
  return append.call(this, field, file, part.name);
};
