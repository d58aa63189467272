import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { PickedFile } from '@/services/files/pickFiles';
import { useIncomingFiles } from '@/state/incomingFiles';

/** The shared or recovered files that this editor was opened with, if any. They never change. */
export function useHandedFiles(): PickedFile[] {
  const { handed } = useLocalSearchParams<{ handed?: string }>();
  const [files] = useState(() => (handed ? [...useIncomingFiles.getState().handed] : []));
  return files;
}
