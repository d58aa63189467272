import { AsyncLocalStorage } from 'node:async_hooks';

import {
  DataSource,
  type EntityManager,
  type EntityTarget,
  type ObjectLiteral,
  type Repository,
} from 'typeorm';
import type { IsolationLevel } from 'typeorm/driver/types/IsolationLevel.js';

type Work<Result> = (manager: EntityManager) => Promise<Result>;

/**
 * Its repositories join the transaction that is under way, and so does a nested `transaction`. The embedded
 * database has one connection, so a query that stayed outside would wait for ever.
 */
export class AmbientDataSource extends DataSource {
  private readonly underWay = new AsyncLocalStorage<EntityManager>();

  override transaction<Result>(...args: [Work<Result>] | [IsolationLevel, Work<Result>]): Promise<Result> {
    const work = args.length === 1 ? args[0] : args[1];
    const outer = this.underWay.getStore();
    if (outer) return work(outer);
    const enter: Work<Result> = (manager) => this.underWay.run(manager, work, manager);
    return args.length === 1 ? super.transaction(enter) : super.transaction(args[0], enter);
  }

  override getRepository<Entity extends ObjectLiteral>(target: EntityTarget<Entity>): Repository<Entity> {
    const manager = { get: (): EntityManager => this.underWay.getStore() ?? this.manager };
    return Object.create(super.getRepository(target), { manager }) as Repository<Entity>;
  }
}
