/** A closed page runs nothing. */
export function runPeriodically(_work: () => Promise<void>): void {}
