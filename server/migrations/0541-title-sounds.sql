-- How each title sounds, so that a search in one script finds it in another. derive-title-sounds fills old rows.
alter table matters add title_sounds text not null default '';
alter table threads add title_sounds text not null default '';
alter table watches add subject_sounds text not null default '';

create index matters_by_sound on matters using gin (title_sounds gin_trgm_ops);
