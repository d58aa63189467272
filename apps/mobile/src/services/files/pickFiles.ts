import { FILE_TOO_LARGE, MAX_FILE_BYTES, mimeOfContent, UNSUPPORTED_FILE } from '@steadwell/domain/api';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from '@/core/errors';

import type { LocalFile } from './fileStorage';
import { fileNameFor } from './fileName';
import { inspectFile } from './localFile';

type FileSource = 'files' | 'camera' | 'photos';

export interface PickedFile extends LocalFile {
  readonly sizeBytes: number;
}

interface Choice {
  readonly uri: string;
  readonly name?: string | null;
}

function photosOf({ assets }: ImagePicker.ImagePickerResult): Choice[] {
  return assets?.map(({ uri, fileName }) => ({ uri, name: fileName })) ?? [];
}

/** Offers every file, since providers label many a PDF or HEIC as something else. */
async function chooseFiles(multiple: boolean): Promise<Choice[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true, base64: false });
  return assets ?? [];
}

async function choosePhotos(multiple: boolean): Promise<Choice[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: multiple,
    orderedSelection: true,
    // Converting a HEIC photo can take it past the size limit.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return photosOf(result);
}

async function takePhoto(multiple: boolean): Promise<Choice[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return chooseFiles(multiple);
  return photosOf(await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 0.9 }));
}

/** Measures the bytes that would be sent, whatever the picker says of them. */
async function check({ uri, name }: Choice, isOneOfSeveral: boolean): Promise<PickedFile> {
  const { sizeBytes, head } = await inspectFile(uri);
  const mime = mimeOfContent(head);
  if (mime && sizeBytes <= MAX_FILE_BYTES)
    return { uri, name: name ?? fileNameFor('Photo', mime), mime, sizeBytes };
  const problem = sizeBytes > MAX_FILE_BYTES ? FILE_TOO_LARGE : UNSUPPORTED_FILE;
  throw new AppError(isOneOfSeveral && name ? `${name}: ${problem}` : problem);
}

/** Empty if the user cancels. Rejects, in words for the user, if a file is too large or of another type. */
export async function pickFiles(
  source: FileSource,
  { multiple = false }: { multiple?: boolean } = {},
): Promise<PickedFile[]> {
  const choices = await { files: chooseFiles, camera: takePhoto, photos: choosePhotos }[source](multiple);
  return Promise.all(choices.map((choice) => check(choice, choices.length > 1)));
}
