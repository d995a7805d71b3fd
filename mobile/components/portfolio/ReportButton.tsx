import { say } from '@mohar/domain/wording/phrase';
import { type ReactNode, useState } from 'react';
import { Button, Sheet } from '@/components/common';
import { portfolioReport } from '@/hooks/usePortfolio';
import { SHARE_ICON, shareFile } from '@/lib/files/linkedFiles';

export function ReportButton({
  clientId,
  variant = 'outlined',
}: {
  clientId: string;
  variant?: 'outlined' | 'text';
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={say('portfolio.report')} variant={variant} compact onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={say('portfolio.report')} onClose={() => setIsOpen(false)}>
          {(['pdf', 'xlsx'] as const).map((format) => (
            <Button
              key={format}
              label={say(`portfolio.report.${format}`)}
              icon={SHARE_ICON}
              variant="outlined"
              onPress={() => shareFile(portfolioReport(clientId, format))}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
