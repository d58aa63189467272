import { InvitationEntity } from './features/accounts/invitation.entity';
import { UserEntity } from './features/accounts/user.entity';
import { AuthenticatorEntity } from './features/auth/authenticator.entity';
import { RevokedTokenEntity } from './features/auth/revokedToken.entity';
import { SessionEntity } from './features/auth/session.entity';
import { SignInCodeEntity } from './features/auth/signInCode.entity';
import { ContentEntity } from './features/content/content.entity';
import { ContentMigration } from './features/content/content.migration';
import { FileEntity } from './features/files/file.entity';
import { StrayBlobEntity } from './features/files/strayBlob.entity';
import { LAB_ENTITIES } from './features/labs/labEntities';
import { LabsMigration } from './features/labs/labs.migration';
import { ReviewDeskMigration } from './features/labs/reviewDesk.migration';
import { ReviewerEntity } from './features/reviewers/reviewer.entity';
import { DeletedAccountEntity } from './features/rights/deletedAccount.entity';
import { RecordEntity } from './features/sync/record.entity';
import { AccessMigration } from './migrations/access.migration';
import { CoreMigration } from './migrations/core.migration';
import { EncryptionMigration } from './migrations/encryption.migration';
import type { Schema } from './platform/database/openDatabase';
import { PLATFORM_ENTITIES } from './platform/platform.module';

const entities = [
  ...PLATFORM_ENTITIES,
  UserEntity,
  InvitationEntity,
  DeletedAccountEntity,
  ReviewerEntity,
  AuthenticatorEntity,
  RevokedTokenEntity,
  SessionEntity,
  SignInCodeEntity,
  RecordEntity,
  FileEntity,
  StrayBlobEntity,
  ContentEntity,
  ...LAB_ENTITIES,
];

/** A released migration never changes: backups name the ones that they were made under. */
const migrations = [
  CoreMigration,
  LabsMigration,
  ContentMigration,
  AccessMigration,
  EncryptionMigration,
  ReviewDeskMigration,
];

export const SCHEMA: Schema = { entities, migrations };
