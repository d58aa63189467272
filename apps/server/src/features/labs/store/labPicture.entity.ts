import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A page as OCR straightened it, which is the frame of its rows' boxes. */
@Entity('lab_pictures')
export class LabPictureEntity {
  @PrimaryColumn('uuid') resultId!: string;
  @PrimaryColumn('text') fileKey!: string;
  @PrimaryColumn('integer') number!: number;
  @Column('integer') width!: number;
  @Column('integer') height!: number;
  @Column('bytea') sealedJpeg!: Buffer;
}

export function pictureLabel({ fileKey, number }: Pick<LabPictureEntity, 'fileKey' | 'number'>): string {
  return `lab-pictures/${fileKey}/${number}`;
}
