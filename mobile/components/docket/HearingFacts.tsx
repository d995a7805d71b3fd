import type { StepDetails } from '@mohar/domain/docket/step-details';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, Facts } from '@/components/common';

export function HearingFacts({
  details: { hearingTime, hearingPlace, hearingLink },
}: {
  details: StepDetails;
}): ReactNode {
  return (
    <>
      {(hearingTime ?? hearingPlace) ? (
        <Facts
          facts={[
            { label: say('story.field.hearingTime'), value: hearingTime },
            { label: say('story.field.hearingPlace'), value: hearingPlace },
          ]}
        />
      ) : null}
      {hearingLink ? (
        <Button
          label={say('story.hearing.join')}
          icon="videocam-outline"
          variant="outlined"
          compact
          onPress={() => Linking.openURL(hearingLink)}
        />
      ) : null}
    </>
  );
}
