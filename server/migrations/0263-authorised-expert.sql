-- The matter's expert when the answer came, whom a signed authorisation names. Null for an unknown former one.
alter table document_requests add answered_for uuid references experts;

update document_requests as request set answered_for = matters.expert_id from matters
where matters.id = request.matter_id and request.status = 'fulfilled' and not exists (
  select from timeline_events as event
  where event.matter_id = matters.id and event.at > request.answered_at and event.title::text like '%Expert changed%'
);
