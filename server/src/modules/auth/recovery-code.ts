import { randomInt } from 'node:crypto';
import { hashSecret } from '../../utils/secrets.js';

// Crockford's base 32, which omits I, L, O and U. Five groups of four characters hold 100 bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 5;
const GROUP_LENGTH = 4;
const SEPARATOR_PATTERN = /[^0-9A-Z]/g;

export function generateRecoveryCode(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores case and separators, and reads O as 0 and I or L as 1, because people retype the code from paper. */
export function hashRecoveryCode(recoveryCode: string): string {
  const canonicalCode = recoveryCode
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replaceAll('O', '0')
    .replaceAll('I', '1')
    .replaceAll('L', '1');
  return hashSecret(canonicalCode);
}

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}
