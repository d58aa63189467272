import type { IconName, Tone } from '@/components';
import type { Upload } from '@/state/uploads';

interface UploadLook {
  readonly label: string;
  readonly detail: string;
  readonly icon: IconName;
  readonly tone: Tone;
}

const UPLOAD_LOOKS: Readonly<Record<Upload['status'], UploadLook>> = {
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

export function uploadLook({ status, error }: Upload): UploadLook {
  const look = UPLOAD_LOOKS[status];
  if (error === null) return look;
  if (status === 'failed') return { ...look, detail: error };
  return { ...look, label: error, detail: 'Your report is saved on this device, and the app keeps trying.' };
}
