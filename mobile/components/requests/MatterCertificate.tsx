import type { MatterDetail } from '@mohar/domain/overview/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/common';
import { navigate } from '@/lib/navigation/navigate';

export function MatterCertificate({ matter }: { matter: MatterDetail }): ReactNode {
  const documentId = matter.requests.certificateId;
  if (!documentId) return null;
  return (
    <Button
      label="Open the certificate"
      icon="ribbon-outline"
      onPress={() => navigate('Document', { documentId })}
    />
  );
}
