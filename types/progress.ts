/** Receives the completed share of a task, from 0 to 1. Throwing from it cancels the task. */
export type ProgressListener = (fraction: number) => void;
