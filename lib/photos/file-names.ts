import type { PhotoSize } from '@/domain/photos';

export function fileNameOf(id: string, size: PhotoSize): string {
  return `${id}.${size}.jpg`;
}

export function idOfFile(key: string): string {
  return key.replace(/\..*/, '');
}
