// The entry point of the worker threads: each export is a task of the pool.
export { alignWords } from './alignWords';
export { measureFrames } from './frames';
