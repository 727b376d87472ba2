import type { SharedFile, Sharing } from '@/services/services';

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** A download stands in for the share sheet. */
export const browserSharing: Sharing = {
  shareText: (text) => downloadFile({ name: 'shared.txt', mimeType: 'text/plain', content: text }),
  shareFile: downloadFile,
};
