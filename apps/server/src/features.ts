import { AccountsModule } from './accounts/accounts.module';
import { AuthModule } from './auth/auth.module';
import { ContentModule } from './content/content.module';
import { DrugsModule } from './drugs/drugs.module';
import { FilesModule } from './files/files.module';
import { SyncModule } from './sync/sync.module';

export const features = [AuthModule, AccountsModule, SyncModule, FilesModule, ContentModule, DrugsModule];
