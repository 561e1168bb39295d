/** The parts of an operation in which a kill counts, in order. */
export const KILL_PHASES = ['in transaction', 'in commit', 'after commit'] as const;
export type KillPhase = (typeof KILL_PHASES)[number];

/** A line of JSON that the child process prints when it enters a phase. */
export interface PhaseEvent {
  phase: KillPhase | 'finished';
  timeMs: number;
}
