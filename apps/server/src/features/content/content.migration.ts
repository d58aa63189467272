import type { QueryRunner } from 'typeorm';

import { ForwardMigration } from '../../platform/database/forwardMigration';

export class ContentMigration extends ForwardMigration {
  readonly name = 'Content1799400000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      'CREATE TABLE content (kind text, id uuid, body json NOT NULL, PRIMARY KEY (kind, id))',
    );
  }
}
