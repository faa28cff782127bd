import type { ReplyRequest } from '../reply.schemas.js';
import type { ModelOutput } from './output.schemas.js';
import type { Sources } from './sources.js';

/** An unchecked output, with everything that it is checked against. */
export interface Candidate {
  output: ModelOutput;
  request: ReplyRequest;
  sources: Sources;
}
