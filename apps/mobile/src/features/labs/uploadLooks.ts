import type { IconName, Tone } from '@/components';
import type { Upload } from '@/state/uploads';

interface UploadLook {
  readonly label: string;
  readonly detail: string;
  readonly icon: IconName;
  readonly tone: Tone;
}

export const UPLOAD_LOOKS: Readonly<Record<Upload['status'], UploadLook>> = {
  waiting: {
    label: 'Waiting for connection',
    detail: 'Your report is saved on this device, and is sent as soon as the app is back online.',
    icon: 'cloud-offline-outline',
    tone: 'neutral',
  },
  uploading: {
    label: 'Uploading',
    detail: 'Keep the app open until this is done.',
    icon: 'cloud-upload-outline',
    tone: 'info',
  },
  failed: {
    label: 'Upload failed',
    detail: 'Your report is still saved on this device.',
    icon: 'alert-circle-outline',
    tone: 'error',
  },
};
