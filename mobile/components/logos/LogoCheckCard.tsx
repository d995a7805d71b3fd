import { IMAGE_KINDS } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { SectionCard } from '@/components/common';
import { UploadCard } from '@/components/files';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';
import { LogoCheck } from './LogoCheck';

export function LogoCheckCard({ niceClass }: { niceClass: number | null }): ReactNode {
  const [logo, setLogo] = useState<FileChoice | null>(null);
  return (
    <SectionCard
      icon="image-outline"
      tone="orange"
      title={say('logos.check.title')}
      hint={say('logos.check.hint')}
    >
      <UploadCard
        compact
        label={say('logos.field.label')}
        hint={say('logos.field.prompt')}
        kinds={IMAGE_KINDS}
        folder="applications"
        value={logo}
        onChange={setLogo}
      />
      {logo && !isKept(logo) && <LogoCheck documentId={logo.id} classes={niceClass ? [niceClass] : []} />}
    </SectionCard>
  );
}
