export const KB = 1024;
export const MB = 1024 * KB;
export const GB = 1024 * MB;

export function formatSize(bytes: number): string {
  if (bytes >= 1000 * MB) return `${Number((bytes / GB).toFixed(2))} GB`;
  if (bytes >= 1000 * KB) return `${Number((bytes / MB).toFixed(1))} MB`;
  return `${Math.ceil(bytes / KB)} KB`;
}
