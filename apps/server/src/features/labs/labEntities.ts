import { DailyMailEntity } from './queue/dailyMail.entity';
import { LabPictureEntity } from './store/labPicture.entity';
import { LabResultEntity } from './store/labResult.entity';
import { NameMatchEntity } from './store/nameMatch.entity';
import { ReviewLogEntity } from './store/reviewLog.entity';

export const LAB_ENTITIES = [
  LabResultEntity,
  LabPictureEntity,
  ReviewLogEntity,
  NameMatchEntity,
  DailyMailEntity,
];
