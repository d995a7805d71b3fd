import type { LegalSection } from '@mohar/domain/privacy/legal-document';
import type { ReactNode } from 'react';
import { AppText, Card } from '@/components/common';
import { Bullets } from './Bullets';
import { word } from '@mohar/domain/wording/phrase';

export function LegalCard({ heading, text, points }: LegalSection): ReactNode {
  return (
    <Card>
      <AppText variant="subheading" heading>
        {word(heading)}
      </AppText>
      {text ? (
        <AppText color="body" selectable>
          {word(text)}
        </AppText>
      ) : null}
      {points && <Bullets points={points.map(word)} />}
    </Card>
  );
}
