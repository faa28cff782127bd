import { describe, expect, it } from 'vitest';
import { hashRecoveryCode } from './recovery-code.js';

describe('hashRecoveryCode', () => {
  it.each(['ab01-cd11', ' AB01 CD11\r\n', 'AB01–CD11', 'ABO1-CDIl', 'ＡＢ０１ＣＤ１１'])(
    'reads %j as AB01-CD11',
    (typedCode) => {
      expect(hashRecoveryCode(typedCode)).toBe(hashRecoveryCode('AB01-CD11'));
    },
  );

  it('distinguishes codes that differ in one character', () => {
    expect(hashRecoveryCode('AB01-CD12')).not.toBe(hashRecoveryCode('AB01-CD11'));
  });
});
