import { documentsApi, type VaultDocument } from '@mohar/domain/documents/contract';
import { serviceFor } from '@/lib/api/service';
import type { LinkedFile } from '@/lib/files/pickedFile';

export const documentsService = serviceFor(documentsApi);

export function linkedDocument({ id, name, mime }: VaultDocument): LinkedFile {
  return { name, mime, getLink: () => documentsService.link({ params: { documentId: id } }) };
}
