import { readFileSync } from 'node:fs';
import type { z } from 'zod';

export function readJsonLines<Row>(path: string | URL, rowSchema: z.ZodType<Row>): Row[] {
  const lines = readFileSync(path, 'utf8').trim().split('\n');
  return lines.map((line) => rowSchema.parse(JSON.parse(line)));
}
