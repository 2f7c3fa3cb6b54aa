import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { readFile, stat, unlink } from 'react-native-fs';
import type { PickedFile } from '../types';

/** Android's providers label the same file in several ways, and disable any that is not listed. */
const ANDROID_MIME_TYPES = {
  csv: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
  backup: ['application/json', 'text/*', 'application/octet-stream'],
};

/** The CSV, tab-separated and JSON types all conform to this one. */
const IOS_TEXT_TYPE = 'public.text';

/** Fixed and ASCII, so that the provider's name for the file never becomes part of a path. */
const COPY_FILE_NAME = 'picked-file';

export async function pickFile(kind: 'csv' | 'backup', maxByteCount: number): Promise<PickedFile> {
  const document = await pickDocument(
    Platform.OS === 'android' ? ANDROID_MIME_TYPES[kind] : [IOS_TEXT_TYPE],
  );
  if (!document) {
    return { status: 'cancelled' };
  }
  if (document.size !== null && document.size > maxByteCount) {
    return { status: 'too-large' };
  }
  const copyPath = await copyToCache(document.uri);
  try {
    // A cloud provider may report no size until the file has been downloaded.
    if ((await stat(copyPath)).size > maxByteCount) {
      return { status: 'too-large' };
    }
    const base64 = await readFile(copyPath, 'base64');
    return { status: 'picked', name: document.name ?? '', base64 };
  } finally {
    await unlink(copyPath);
  }
}

/** Returns null if the user cancels. */
async function pickDocument(fileTypes: string[]): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: fileTypes });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // react-native-fs strips the file:// scheme but does not decode the rest.
  return decodeURIComponent(copy.localUri);
}
