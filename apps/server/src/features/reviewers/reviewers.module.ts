import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { ReviewerEntity } from './reviewer.entity';
import { ReviewersService } from './reviewers.service';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([ReviewerEntity])],
  providers: [ReviewersService],
  exports: [ReviewersService],
})
export class ReviewersModule {}
