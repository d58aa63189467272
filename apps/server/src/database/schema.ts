import { UserEntity } from '../accounts/user.entity';
import { SessionEntity } from '../auth/session.entity';
import { SignInCodeEntity } from '../auth/signInCode.entity';
import { ContentEntity } from '../content/content.entity';
import { ContentMigration } from '../content/content.migration';
import { FileEntity } from '../files/file.entity';
import { LabPictureEntity, LabResultEntity } from '../labs/labResult.entity';
import { Labs1799300000000 } from '../labs/labs.migration';
import { ReviewLogEntity } from '../labs/reviewLog';
import { InstallationEntity } from './installation.entity';
import { CoreMigration } from './core.migration';

export const entities = [
  InstallationEntity,
  UserEntity,
  SessionEntity,
  SignInCodeEntity,
  FileEntity,
  ContentEntity,
  LabResultEntity,
  LabPictureEntity,
  ReviewLogEntity,
];

/** A released migration never changes: backups name the ones that they were made under. */
export const migrations = [CoreMigration, Labs1799300000000, ContentMigration];
