const SEPARATOR = /([;\n])/;

function isWording(part: string, wording: string): boolean {
  return part.trim().replace(/\.$/, '').toLowerCase() === wording.toLowerCase();
}

export function hasWording(description: string, wording: string): boolean {
  return description.split(SEPARATOR).some((part) => isWording(part, wording));
}

/** Adds the wording as an item of its own, or takes it out again. The rest stays as typed. */
export function toggleWording(description: string, wording: string): string {
  const parts = description.split(SEPARATOR);
  const at = parts.findIndex((part) => isWording(part, wording));
  if (at < 0) return [description.trim().replace(/[;,]$/, ''), wording].filter(Boolean).join('; ');
  parts.splice(Math.max(0, at - 1), 2);
  return parts.join('').trim();
}
