import type { ClassAdvice } from '@mohar/domain/classes/contract';
import type { NameToCheck } from '@mohar/domain/name-check/contract';
import type { ReactNode } from 'react';
import { BrandOffer } from '@/components/brands/BrandOffer';
import { useMayShop } from '@/hooks/useAccess';
import { useFileName } from '@/hooks/useFileName';
import { type FileChoice, isKept } from '@/lib/files/pickedFile';

interface Props {
  name: NameToCheck;
  advice?: ClassAdvice;
  logo: FileChoice | null;
}

/** Carries a checked name and logo into the form for a whole brand. */
export function WholeBrand({ name, advice, logo }: Props): ReactNode {
  const fileName = useFileName();
  if (!useMayShop()) return null;
  const { markText, niceClass } = name;
  const business = name.description ?? '';
  // The form finds the suggested classes again, but not one that was chosen by hand.
  const isSuggested = advice?.split.some((each) => each.niceClass === niceClass);
  const classes = isSuggested ? [] : [{ niceClass, name: true, description: business }];
  const intake = { markText, business, classes, ...(logo && !isKept(logo) && { logoDocumentId: logo.id }) };
  return <BrandOffer onStart={() => fileName({ intake, title: markText, isBrand: true })} />;
}
