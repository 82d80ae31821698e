import {cleanCode, readMobile} from '@pumpsetu/domain';
import {eq, type Column, type SQL} from 'drizzle-orm';
import {matchesWords} from '../../db/queries';
import {matchText} from '../../db/textSearch';

/** Matches `search`, normalised as a serial, against any substring of `serial`. */
export function matchSerial(search: string, serial: Column): SQL {
  return matchText(serial, cleanCode(search));
}

/** Matches `mobile` if `search` is a complete number, and otherwise the words of `name`. */
export function matchPerson(
  search: string,
  name: Column,
  mobile: Column,
): SQL | undefined {
  const searchedMobile = readMobile(search);
  return searchedMobile
    ? eq(mobile, searchedMobile)
    : matchesWords(search, [name]);
}
