import argon2 from 'argon2';
import {randomUUID} from 'node:crypto';

// OWASP's smallest recommended Argon2id cost.
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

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
