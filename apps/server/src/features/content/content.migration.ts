import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ContentMigration implements MigrationInterface {
  readonly name = 'Content1799400000000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      'CREATE TABLE content (kind text, id uuid, body json NOT NULL, PRIMARY KEY (kind, id))',
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE content');
  }
}
