import type { Memory } from '@/domain/memory';

import { getSingleRow, type SqlConnection } from './database';

export function getMemory(connection: SqlConnection): Promise<Memory> {
  return getSingleRow<Memory>(
    connection,
    'SELECT avgLengthChange, shorterRequestRate, formalityShift, sampleCount FROM memory',
  );
}

export async function saveMemory(connection: SqlConnection, memory: Memory): Promise<void> {
  await connection.runAsync(
    'UPDATE memory SET avgLengthChange = ?, shorterRequestRate = ?, formalityShift = ?, sampleCount = ?',
    [memory.avgLengthChange, memory.shorterRequestRate, memory.formalityShift, memory.sampleCount],
  );
}
