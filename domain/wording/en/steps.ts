export const steps = {
  'steps.priority_claimed': 'Priority claimed',
  'steps.priority_claimed.meaning':
    'The application takes its priority from an earlier one, so examination must be requested sooner.',
  'steps.rival_advertised': 'Other mark advertised',
  'steps.rival_advertised.meaning':
    'The mark that you oppose is in the Journal, and can be opposed for four months.',
  'steps.formalities_notice': 'Formal defect notified',
  'steps.formalities_notice.meaning':
    'The Registry wants something in the paperwork put right before it examines the mark.',
  'steps.formalities_cured': 'Formal defect put right',
  'steps.formalities_cured.meaning': 'The paperwork is put right. The Registry examines the mark next.',
  'steps.examination_requested': 'Examination requested',
  'steps.examination_requested.meaning':
    'The application is in the queue for an examiner. A first report can take a year or more.',
  'steps.examination_report': 'Examination report issued',
  'steps.examination_report.meaning':
    'The examiner has raised an objection, which is common. It is answered in writing.',
  'steps.first_examination_report': 'First examination report issued',
  'steps.first_examination_report.meaning':
    'The examiner has sent objections, as for most applications. They are answered in writing.',
  'steps.office_query': 'Query from the office',
  'steps.office_query.meaning': 'The office has asked a question and set a day for the answer.',
  'steps.reply_filed': 'Reply filed',
  'steps.reply_filed.meaning': 'The office reads the reply next. It can accept it or call a hearing.',
  'steps.accepted': 'Accepted',
  'steps.accepted.meaning':
    'The Registry has accepted the mark, and will advertise it in the Trade Marks Journal.',
  'steps.advertised': 'Advertised in the Journal',
  'steps.advertised.meaning':
    'Anyone may oppose the mark for four months. If nobody does, it can be registered.',
  'steps.opposed': 'Opposed',
  'steps.opposed.meaning':
    'Someone has opposed the mark. The application goes on only if you answer with a counter-statement.',
  'steps.opposition_served': 'Opposition served on the applicant',
  'steps.opposition_served.meaning':
    'The other side has two months to answer your opposition or lose its application.',
  'steps.counter_statement_filed': 'Counter-statement filed',
  'steps.counter_statement_filed.meaning':
    'The Registry sends your answer to the opponent, whose evidence comes next.',
  'steps.counter_statement_served': 'Counter-statement served on the opponent',
  'steps.counter_statement_served.meaning':
    'Each side now files evidence, starting with the side that opposes.',
  'steps.opponent_evidence': 'Opponent’s evidence served',
  'steps.opponent_evidence.meaning': 'The evidence against the mark is in. The evidence for it comes next.',
  'steps.applicant_evidence': 'Applicant’s evidence served',
  'steps.applicant_evidence.meaning':
    'The evidence for the mark is in. The side that opposes may reply to it.',
  'steps.reply_evidence': 'Evidence in reply served',
  'steps.reply_evidence.meaning': 'The evidence is complete. The Registry fixes a hearing next.',
  'steps.hearing_fixed': 'Hearing fixed',
  'steps.hearing_fixed.meaning':
    'The office will hear the case and then decide. Your expert can appear for you.',
  'steps.hearing_adjourned': 'Hearing adjourned',
  'steps.hearing_adjourned.meaning': 'The hearing has moved to another day.',
  'steps.hearing_held': 'Hearing held',
  'steps.hearing_held.meaning': 'The case has been heard. The decision follows in writing.',
  'steps.opposition_ended': 'Opposition dismissed or withdrawn',
  'steps.opposition_ended.meaning': 'This opposition no longer stands in your way.',
  'steps.adverse_order': 'Adverse order issued',
  'steps.adverse_order.meaning':
    'The office has decided against you. The time to appeal is short, so ask your expert soon.',
  'steps.abandonment_order': 'Treated as abandoned by the office',
  'steps.abandonment_order.meaning':
    'The office has treated this as abandoned, but that can still be contested. The time is short, so ask your expert soon.',
  'steps.grounds_requested': 'Written grounds requested',
  'steps.grounds_requested.meaning':
    'The Registrar has been asked for the reasons. The time to appeal restarts when they arrive.',
  'steps.grounds_received': 'Written grounds received',
  'steps.grounds_received.meaning':
    'The Registrar has given the reasons. The time to appeal counts from this day.',
  'steps.review_filed': 'Review requested',
  'steps.review_filed.meaning': 'The office has been asked to look at its decision again.',
  'steps.review_allowed': 'Review allowed',
  'steps.review_allowed.meaning': 'The office has set its decision aside, and takes the case up again.',
  'steps.review_dismissed': 'Review dismissed',
  'steps.review_dismissed.meaning':
    'The office has kept to its decision. Ask your expert soon whether you can still appeal.',
  'steps.appeal_filed': 'Appeal filed',
  'steps.appeal_filed.meaning': 'The decision is now before the High Court.',
  'steps.appeal_allowed': 'Appeal allowed',
  'steps.appeal_allowed.meaning':
    'The court has set the decision aside, and the office takes the case up again.',
  'steps.appeal_dismissed': 'Appeal dismissed',
  'steps.appeal_dismissed.meaning':
    'The court has upheld the decision. Your expert can tell you what is still open to you.',
  'steps.pct_claimed': 'International (PCT) application noted',
  'steps.pct_claimed.meaning':
    'This application comes from an international one, and must enter India within 31 months of its priority date.',
  'steps.discrepancy_letter': 'Discrepancy letter issued',
  'steps.discrepancy_letter.meaning':
    'The Copyright Office wants something explained or put right. It is answered in writing.',
  'steps.submissions_filed': 'Written submissions filed',
  'steps.submissions_filed.meaning':
    'The arguments from the hearing are on record. The decision follows in writing.',
  'steps.filed_abroad': 'Also filed abroad',
  'steps.filed_abroad.meaning':
    'The Patent Office must be kept informed of applications abroad for the same invention.',
  'steps.foreign_details_demanded': 'Details of foreign filings demanded',
  'steps.foreign_details_demanded.meaning': 'The Controller has asked how your applications abroad stand.',
  'steps.foreign_details_filed': 'Form 3 filed',
  'steps.foreign_details_filed.meaning':
    'The Patent Office has been told how your applications abroad stand.',
  'steps.published': 'Application published',
  'steps.published.meaning': 'Anyone can now read the application, and may oppose it until it is granted.',
  'steps.pre_grant_opposed': 'Opposed before grant',
  'steps.pre_grant_opposed.meaning':
    'Someone has asked the Controller not to grant the patent. You can answer with a statement and evidence.',
  'steps.pre_grant_reply_filed': 'Reply to the opposition filed',
  'steps.pre_grant_reply_filed.meaning':
    'The Controller considers both sides, and may hear them before deciding.',
  'steps.grant_published': 'Grant published',
  'steps.grant_published.meaning':
    'Anyone with an interest may oppose the patent for one year. Its yearly fees keep it in force.',
  'steps.post_grant_opposed': 'Opposed after grant',
  'steps.post_grant_opposed.meaning':
    'Someone has asked for the patent to be revoked. It survives only if you reply in time.',
  'steps.post_grant_reply_filed': 'Reply statement filed',
  'steps.post_grant_reply_filed.meaning':
    'The opponent may file evidence in reply. A board then looks at the case.',
  'steps.working_statement_filed': 'Form 27 filed',
  'steps.working_statement_filed.meaning':
    'The Patent Office has been told how the patent is used in India. The next statement is due in three years.',
  'steps.fixes.answer': 'Last day to answer',
  'steps.fixes.hearing': 'Hearing date',
  'steps.fixes.newHearing': 'New hearing date',
  'steps.dated.sent': 'Date it was sent',
  'steps.dated.filed': 'Date it was filed',
  'steps.dated.priority': 'Earliest priority date',
  'steps.dated.journal': 'Date of the Journal',
  'steps.dated.order': 'Date of the order',
  'steps.dated.held': 'Date it was held',
} as const;
