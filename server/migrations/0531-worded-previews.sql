-- A preview is what a person typed, as a JSON string, or else a phrase, which is worded when read.
alter table threads alter last_preview type jsonb using to_jsonb(last_preview);

update threads
set last_preview = jsonb_build_object('id', 'notices.message.file', 'values', jsonb_build_object('name', attachment -> 'name'))
from messages
where (messages.thread_id, messages.position) = (threads.id, last_position) and body = '' and attachment is not null;
