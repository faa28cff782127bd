import type { Reply, Tone } from './reply';

interface MemoryNumbers {
  avgLengthChange: number;
  shorterRequestRate: number;
  formalityShift: number;
}

export interface Memory extends MemoryNumbers {
  sampleCount: number;
}

export const EMPTY_MEMORY: Memory = {
  avgLengthChange: 0,
  shorterRequestRate: 0,
  formalityShift: 0,
  sampleCount: 0,
};

const FORMALITY_BY_TONE: Record<Tone, number> = { casual: 0, friendly: 1, neutral: 2, formal: 3 };

export function createMemorySample(reply: Reply): MemoryNumbers {
  const firstLength = reply.firstReplyText.length;
  const formalityChange = FORMALITY_BY_TONE[reply.tone] - FORMALITY_BY_TONE[reply.firstTone];

  return {
    avgLengthChange: Math.min(1, (reply.replyText.length - firstLength) / firstLength),
    shorterRequestRate: reply.revisions.some(({ shorterRequested }) => shorterRequested) ? 1 : 0,
    formalityShift: formalityChange / FORMALITY_BY_TONE.formal,
  };
}

export function addMemorySample(memory: Memory, sample: MemoryNumbers): Memory {
  const sampleCount = memory.sampleCount + 1;
  const computeMean = (field: keyof MemoryNumbers): number =>
    memory[field] + (sample[field] - memory[field]) / sampleCount;

  return {
    avgLengthChange: computeMean('avgLengthChange'),
    shorterRequestRate: computeMean('shorterRequestRate'),
    formalityShift: computeMean('formalityShift'),
    sampleCount,
  };
}
