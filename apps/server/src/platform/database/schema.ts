import { UserEntity } from '../../features/accounts/user.entity';
import { SessionEntity } from '../../features/auth/session.entity';
import { SignInCodeEntity } from '../../features/auth/signInCode.entity';
import { ContentEntity } from '../../features/content/content.entity';
import { ContentMigration } from '../../features/content/content.migration';
import { FileEntity } from '../../features/files/file.entity';
import { LabPictureEntity, LabResultEntity } from '../../features/labs/labResult.entity';
import { Labs1799300000000 } from '../../features/labs/labs.migration';
import { ReviewLogEntity } from '../../features/labs/reviewLog';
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
