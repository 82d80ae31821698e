import argon2 from 'argon2';
import {randomInt, randomUUID} from 'node:crypto';

// OWASP's smallest recommended Argon2id cost.
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// No i, l, o, 0 or 1, which are mistaken for each other on paper.
const CLEAR_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

let decoyHash: Promise<string> | undefined;

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFC'), COST);
}

/** Takes as long without a stored hash, so that timing reveals no login. */
export async function passwordMatches(
  password: string,
  hash: string | null | undefined,
): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID());
  return argon2.verify(hash ?? (await decoyHash), password.normalize('NFC'));
}

/** Like `k7mp-x3ra-9wdt`: 59 random bits that can be read out over the phone. */
export function generatePassword(): string {
  const group = (): string =>
    Array.from({length: 4}, () =>
      CLEAR_CHARACTERS.charAt(randomInt(CLEAR_CHARACTERS.length)),
    ).join('');
  return Array.from({length: 3}, group).join('-');
}
