import {
  FILE_TOO_LARGE,
  MAX_FILE_BYTES,
  mimeOfContent,
  UNSUPPORTED_FILE,
  fileNameFor,
} from '@steadwell/domain/api';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { AppError, describeError } from '@/core/errors';

import type { LocalFile } from './fileStorage';
import { noteEarlierPages, takeEarlierPages, takeSharedFiles } from './incoming';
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
export async function chooseFiles(multiple: boolean): Promise<Choice[]> {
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

interface PickOptions {
  readonly multiple?: boolean;
  /** What the form already holds. It comes back with the photo, should the system end the app meanwhile. */
  readonly earlierPages?: readonly PickedFile[];
  /** With this, a file that can't be used is left out alone, and this is told why. */
  readonly onRefusal?: (problem: string) => void;
}

/** Empty if the user cancels. Rejects, in words for the user, if a file is too large or of another type. */
export async function pickFiles(
  source: FileSource,
  { multiple = false, earlierPages = [], onRefusal }: PickOptions = {},
): Promise<PickedFile[]> {
  noteEarlierPages(earlierPages);
  const choices = await { files: chooseFiles, camera: takePhoto, photos: choosePhotos }[source](multiple);
  if (!onRefusal) return Promise.all(choices.map((choice) => check(choice, choices.length > 1)));
  const { files, problems } = await checkEach(choices);
  for (const problem of problems) onRefusal(problem);
  return [...files];
}

/** Files that reached the app with no form waiting for them. */
export interface Arrival {
  readonly origin: 'shared' | 'recovered';
  readonly files: readonly PickedFile[];
  /** Why each of the others was left out. */
  readonly problems: readonly string[];
}

async function checkEach(choices: readonly Choice[]): Promise<Omit<Arrival, 'origin'>> {
  const checks = await Promise.allSettled(choices.map((choice) => check(choice, choices.length > 1)));
  return {
    files: checks.flatMap((checked) => (checked.status === 'fulfilled' ? checked.value : [])),
    problems: checks.flatMap((checked) =>
      checked.status === 'rejected' ? describeError(checked.reason) : [],
    ),
  };
}

async function arrivalOf(origin: Arrival['origin'], choices: readonly Choice[]): Promise<Arrival | null> {
  return choices.length === 0 ? null : { origin, ...(await checkEach(choices)) };
}

/** What another app has shared with this one, once. */
export async function receiveShare(): Promise<Arrival | null> {
  return arrivalOf('shared', await takeSharedFiles());
}

/** Android may end the app while the camera or the photo picker is in front, and then keeps their result. */
export async function recoverPhotos(): Promise<Arrival | null> {
  const result = await ImagePicker.getPendingResultAsync();
  const photos = result && 'assets' in result ? photosOf(result) : [];
  return photos.length > 0 ? arrivalOf('recovered', [...(await takeEarlierPages()), ...photos]) : null;
}
