import { Fragment, type ReactNode } from 'react';
import {
  AppText,
  Button,
  Divider,
  Notice,
  QueryState,
  Row,
  Screen,
  SectionCard,
  Stack,
} from '@/components/common';
import { CopyRow } from '@/components/paperwork/CopyRow';
import { useMatter } from '@/hooks/useMatters';
import { useFilingSheet } from '@/hooks/usePaperwork';
import { SHARE_ICON, shareFile, shareLabel } from '@/lib/files/linkedFiles';
import type { ScreenProps } from '@/lib/navigation/screens';
import { printoutFile } from '@/lib/paperwork/printouts';

function SheetSummary({ matterId, form }: { matterId: string; form: string }): ReactNode {
  return (
    <Row>
      <Stack gap="xxs" grow>
        <AppText variant="subheading">{form}</AppText>
        <AppText variant="caption">Each value in the order of the form</AppText>
      </Stack>
      <Button
        label="PDF"
        aria-label={`${shareLabel()} as PDF`}
        icon={SHARE_ICON}
        variant="outlined"
        compact
        onPress={() => shareFile(printoutFile(matterId, 'filing_sheet'))}
      />
    </Row>
  );
}

export default function FilingSheetScreen({ route }: ScreenProps<'FilingSheet'>): ReactNode {
  const { matterId } = route.params;
  const sheet = useFilingSheet(matterId);
  const matter = useMatter(matterId).data;
  const amendment = matter?.paperwork.amendment;
  return (
    <Screen
      narrow
      title="Filing sheet"
      subtitle={matter?.title}
      overlap={sheet.data && <SheetSummary matterId={matterId} form={sheet.data.form} />}
      onRefresh={sheet.refetch}
    >
      {amendment && amendment.status !== 'approved' && (
        <Notice
          tone="amber"
          title={
            amendment.askedChange
              ? 'Your client asked for a change'
              : 'Your client has not approved your amendment'
          }
          message={amendment.askedChange ?? 'This sheet includes it. You can file without waiting.'}
        />
      )}
      <QueryState query={sheet}>
        {({ sections }) =>
          sections.map(({ title, entries }, index) => (
            <SectionCard key={title} title={`${index + 1}. ${title}`}>
              {entries.map((entry) => (
                <Fragment key={entry.label}>
                  <Divider />
                  <CopyRow {...entry} />
                </Fragment>
              ))}
            </SectionCard>
          ))
        }
      </QueryState>
    </Screen>
  );
}
