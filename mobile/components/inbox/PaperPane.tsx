import type { Proposal } from '@mohar/domain/inbox/contract';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, IconButton, Row, Sheet } from '@/components/common';
import { space } from '@/constants/layout';
import { useResponsive } from '@/hooks/useResponsive';
import { makeStyles } from '@/hooks/useTheme';
import { PaperPages } from './PaperPages';
import { ProposalReview } from './ProposalReview';
import { headingOf } from './ProposalTable';

interface Props {
  proposal: Proposal;
  isWaiting: boolean;
  onClose: () => void;
}

/** The paper and what was read from it: beside the table where there is room, and otherwise over it. */
export function PaperPane({ proposal, isWaiting, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { isDesktop } = useResponsive();
  const review = <ProposalReview proposal={proposal} isWaiting={isWaiting} onDone={onClose} />;
  const paper = <PaperPages proposalId={proposal.id} />;
  if (!isDesktop) {
    return (
      <Sheet title={headingOf(proposal)} onClose={onClose}>
        {review}
        {paper}
      </Sheet>
    );
  }
  return (
    <View role="region" aria-label={headingOf(proposal)} style={styles.pane}>
      <Row style={styles.heading}>
        <AppText variant="heading" heading grow>
          {headingOf(proposal)}
        </AppText>
        <IconButton icon="close" label={say('inbox.close')} onPress={onClose} />
      </Row>
      <View style={styles.halves}>
        <ScrollView
          style={styles.review}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {review}
        </ScrollView>
        <ScrollView style={styles.paper} contentContainerStyle={styles.content} tabIndex={0}>
          {paper}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: { flex: 2.3, borderLeftWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm },
  halves: { flex: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  review: { flexGrow: 0, flexShrink: 0, width: 270 },
  paper: { flex: 1 },
  content: { padding: space.sm },
}));
