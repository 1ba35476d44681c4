import type { SharedFile } from '@/device/adapters';

export function downloadFile(file: SharedFile): void {
  const link = document.createElement('a');

  link.href = URL.createObjectURL(new Blob([file.content.slice()], { type: file.mimeType }));
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
