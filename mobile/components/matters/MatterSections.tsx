import type { MatterDetail } from '@mohar/domain/overview/contract';
import { storyOf } from '@mohar/domain/overview/story';
import { type ReactNode, useState } from 'react';
import type { DocketTask } from '@/components/docket/tasks';
import { useIsStaff } from '@/hooks/useAccess';
import { useDocketDay } from '@/hooks/useDocketDay';
import { OwnerSections } from './OwnerSections';
import { StaffSections } from './StaffSections';
import { TaskSheet } from './TaskSheet';

export function MatterSections({ matter: loaded }: { matter: MatterDetail }): ReactNode {
  const isStaff = useIsStaff();
  // Kept here because turning a tablet moves the controls to the other column, which would close their form.
  const [task, setTask] = useState<DocketTask | null>(null);
  const matter = { ...loaded, today: useDocketDay(loaded.today) };
  const Sections = isStaff ? StaffSections : OwnerSections;
  return (
    <>
      <Sections matter={matter} story={storyOf(matter, isStaff ? 'expert' : 'owner')} onStart={setTask} />
      {task && <TaskSheet matter={matter} task={task} onClose={() => setTask(null)} />}
    </>
  );
}
