import { stepsOpenTo } from '@mohar/domain/docket/steps';
import { isActive } from '@mohar/domain/matters/status';
import type { MatterDetail } from '@mohar/domain/overview/contract';
import { Fragment, type ReactNode, useState } from 'react';
import { AppText, Button, Divider, Row, SectionCard } from '@/components/common';
import { useUser } from '@/hooks/useSession';
import { AddOnOffers } from './AddOnOffers';
import { DeadlineDetail } from './DeadlineDetail';
import { DocketHistory } from './DocketHistory';
import { DocketTaskSheet } from './DocketTaskSheet';
import { OfferButton } from './OfferSheet';
import type { DocketTask } from './tasks';

export function MatterDeadlines({ matter }: { matter: MatterDetail }): ReactNode {
  const isExpert = useUser().role === 'expert';
  const [task, setTask] = useState<DocketTask | null>(null);
  const { running, past, steps } = matter.docket;
  const canAdd = isExpert && matter.status !== 'abandoned';
  return (
    <>
      <AddOnOffers matter={matter} />
      {(canAdd || running.length > 0 || (past.length > 0 && isActive(matter.status))) && (
        <SectionCard title="Deadlines" icon="calendar-outline" tone="red">
          {running.length === 0 && (
            <AppText variant="small" color="body">
              {matter.status === 'registered'
                ? 'No deadline is running, apart from any renewal.'
                : 'No deadline is running just now.'}
            </AppText>
          )}
          {running.map((deadline, index) => (
            <Fragment key={deadline.id}>
              {index > 0 && <Divider />}
              <DeadlineDetail matter={matter} deadline={deadline} onStart={setTask} />
            </Fragment>
          ))}
          {canAdd && running.length > 0 && <Divider />}
          {canAdd && (
            <Row gap="sm" wrap>
              {stepsOpenTo(matter, steps).length > 0 && (
                <Button label="Record a step" icon="add" compact onPress={() => setTask({ to: 'record' })} />
              )}
              <Button
                label="Add a deadline"
                variant="outlined"
                compact
                onPress={() => setTask({ to: 'add' })}
              />
              {isActive(matter.status) && <OfferButton matter={matter} onStart={setTask} />}
            </Row>
          )}
          <DocketHistory matter={matter} onStart={setTask} />
        </SectionCard>
      )}
      {task && <DocketTaskSheet matter={matter} task={task} onClose={() => setTask(null)} />}
    </>
  );
}
