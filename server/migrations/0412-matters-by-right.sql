-- Finds work that is outside its expert's credential without reading the rest.
create index matters_by_right on matters ("right", expert_id);
