import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connect } from '../../support/sqlite';

export const folder = mkdtempSync(path.join(tmpdir(), 'phone-'));

export const openDatabaseAsync = async (name) => connect(path.join(folder, name));
export const deleteDatabaseAsync = async (name) => rmSync(path.join(folder, name));
