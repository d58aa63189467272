import { EntityManager } from 'typeorm';

/** For callers that still pass their transaction's manager first. */
export type Managed<Args extends unknown[]> = Args | [EntityManager, ...Args];

export function unmanaged<Args extends unknown[]>(args: Managed<Args>): Args {
  return (args[0] instanceof EntityManager ? args.slice(1) : args) as Args;
}
