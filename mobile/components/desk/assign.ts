import { type Action, consultationsApi, mattersApi, watchesApi } from './kit';
import { pickExpert } from './Picker';
import { askFor } from './RecordForm';

interface Work {
  id: string;
  title: string;
  threadId: string;
  expertId?: string | null;
  status?: string;
}

/** `kind` is the first part of the work's link. */
export function assignAction(kind: string, { id, title, threadId, expertId, status }: Work): Action {
  const label = expertId ? 'Reassign' : 'Assign';
  const form = {
    title: `${label} ${title}`,
    message: expertId
      ? 'The present expert is told, and loses this work and its chat.'
      : 'Experts with a conflict, or without the credential for it, are left out.',
    submitLabel: label,
    fields: { expertId: pickExpert('Expert', { except: expertId, threadId }) },
    values: { expertId: null, ifUnassigned: !expertId && status !== 'abandoned' },
    done: `${title} is assigned`,
  };
  function onPress(): void {
    if (kind === 'matters') askFor(mattersApi.assign, { ...form, params: { matterId: id } });
    else if (kind === 'watches') askFor(watchesApi.assign, { ...form, params: { watchId: id } });
    else askFor(consultationsApi.assign, { ...form, params: { consultationId: id } });
  }
  return { label, onPress };
}
