import { AccountsModule } from './accounts/accounts.module';
import { AuthModule } from './auth/auth.module';
import { ContentModule } from './content/content.module';
import { DrugsModule } from './drugs/drugs.module';
import { FilesModule } from './files/files.module';
import { LabsModule } from './labs/labs.module';
import { SyncModule } from './sync/sync.module';

export const features = [
  AuthModule,
  AccountsModule,
  SyncModule,
  FilesModule,
  LabsModule,
  ContentModule,
  DrugsModule,
];
