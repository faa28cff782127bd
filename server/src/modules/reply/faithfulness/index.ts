export { generateFaithfulOutput, type FaithfulOutput, type PipelineResult } from './pipeline.js';
