import { getDocumentAsync } from 'expo-document-picker';
import type { ReadableFile } from '@/domain/archive/zip-reader';

export async function chooseFiles(): Promise<ReadableFile[]> {
  const { assets, output } = await getDocumentAsync({ multiple: true, base64: false });
  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  }));
}

// A browser reads the chosen file where it lies, and keeps no copy.
export async function eraseChosenFiles(): Promise<void> {}
