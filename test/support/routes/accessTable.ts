import type {Role} from '@pumpsetu/domain';
import {readFileSync} from 'node:fs';

export interface AccessRow {
  /** The method, the path and any variant in parentheses. */
  name: string;
  method: string;
  path: string;
  /** In the order of `CALLER_COLUMNS`. */
  statuses: number[];
  /** The first role whose owner gets 200. */
  allowedRole: Role;
}

const COLUMN_ROLES: Role[] = ['customer', 'dealer', 'mechanic', 'ss', 'ho'];

export const CALLER_COLUMNS = [
  ...COLUMN_ROLES.flatMap(role => [
    {group: 'owners', role} as const,
    {group: 'strangers', role} as const,
  ]),
  {group: 'signedOut', role: null} as const,
];

function parseRow(line: string): AccessRow {
  const [name, ...cells] = line.split('|').map(cell => cell.trim());
  const [method, path] = name.split(' ');
  const statuses = cells.flatMap(cell => cell.split(' ')).map(Number);
  const allowedRole =
    COLUMN_ROLES[cells.findIndex(cell => cell.startsWith('200'))];
  return {name, method, path, statuses, allowedRole};
}

export const ACCESS_TABLE = readFileSync(
  new URL('accessTable.txt', import.meta.url),
  'utf8',
)
  .split('\n')
  .filter(line => line.trim() !== '' && !line.startsWith('#'))
  .map(parseRow);
