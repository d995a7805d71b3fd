import { dayInIndia } from '@mohar/domain/india/dates';
import type { Coverage } from '@mohar/domain/register/contract';
import { describeCoverage } from '@mohar/domain/register/describe-coverage';
import type { ReactNode } from 'react';
import { Notice } from '@/components/common';
import { useNow } from '@/hooks/useNow';

export function CoverageNotice({ coverage }: { coverage: Coverage | undefined }): ReactNode {
  const today = dayInIndia(useNow());
  if (!coverage) return null;
  const { fallsShort, ...words } = describeCoverage(coverage, today);
  return <Notice tone={fallsShort ? 'amber' : 'blue'} icon="library-outline" {...words} />;
}
