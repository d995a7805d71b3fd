import { IMAGE_KINDS } from '@mohar/domain/files/file-kinds';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { SectionCard } from '@/components/common';
import { UploadCard } from '@/components/files';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';
import { LogoCheck } from './LogoCheck';

interface Props {
  niceClass: number | null;
  logo: FileChoice | null;
  onChange: (logo: FileChoice | null) => void;
}

export function LogoCheckCard({ niceClass, logo, onChange }: Props): ReactNode {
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
        onChange={onChange}
      />
      {logo && !isKept(logo) && <LogoCheck documentId={logo.id} classes={niceClass ? [niceClass] : []} />}
    </SectionCard>
  );
}
