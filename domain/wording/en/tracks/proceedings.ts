export const proceedings = {
  'opposition.name': 'Opposition',
  'opposition.step.review': 'Drafting',
  'opposition.step.filing': 'Notice',
  'opposition.step.office': 'Evidence',
  'opposition.status.objected': 'Contested',
  'opposition.status.registered': 'Upheld',
  'opposition.status.refused': 'Dismissed',
  'opposition.applicationNo': 'Opposition number',
  'opposition.next.in_review': 'Your expert is drafting the notice of opposition.',
  'opposition.next.filed':
    'Once the Registry serves your notice, the other side has two months to answer or lose its application.',
  'opposition.next.objected':
    'The other side has answered. Each side now files evidence, starting with yours.',
  'opposition.next.hearing': 'The Registrar will hear both sides and then decide.',
  'opposition.next.registered': 'Your opposition succeeded. The other side may still appeal.',
  'opposition.next.refused':
    'Your opposition was dismissed. An appeal is due within three months, so ask your expert soon.',
  'renewal.name': 'Renewal',
  'renewal.step.review': 'Review',
  'renewal.step.filing': 'Fee',
  'renewal.step.office': 'Processing',
  'renewal.status.objected': 'Queried',
  'renewal.status.registered': 'Renewed',
  'renewal.status.refused': 'Refused',
  'renewal.applicationNo': 'Receipt number',
  'renewal.next.in_review': 'Your expert is checking the register, and will then pay the renewal fee.',
  'renewal.next.filed': 'The fee is paid. The office enters the renewal on the register next.',
  'renewal.next.objected': 'The office has raised a query. Your expert will answer it.',
  'renewal.next.hearing':
    'The office will hear the case and then decide. Your expert will tell you the date.',
  'renewal.next.registered': 'The renewal is on the register. We will remind you before the next one.',
  'renewal.next.refused':
    'The office has refused this. The time to appeal is short, so ask your expert soon.',
  'maintenance.name': 'Change of record',
  'maintenance.step.review': 'Review',
  'maintenance.step.filing': 'Request',
  'maintenance.step.office': 'Processing',
  'maintenance.status.objected': 'Queried',
  'maintenance.status.registered': 'Recorded',
  'maintenance.status.refused': 'Refused',
  'maintenance.applicationNo': 'Receipt number',
  'maintenance.next.in_review':
    'Your expert is checking the proof of the change, and will then file the request.',
  'maintenance.next.filed': 'The office checks the proof next, then updates the register.',
  'maintenance.next.objected': 'The office has raised a query. Your expert will answer it.',
  'maintenance.next.hearing':
    'The office will hear the case and then decide. Your expert will tell you the date.',
  'maintenance.next.registered': 'The change is on the register, and your registration shows it.',
  'maintenance.next.refused':
    'The office has refused this. The time to appeal is short, so ask your expert soon.',
} as const;
