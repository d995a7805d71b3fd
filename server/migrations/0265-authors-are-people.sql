-- These name the person who acted, who need not be the expert at whose desk they work.
alter table alerts drop constraint alerts_logged_by_fkey, add foreign key (logged_by) references users;
alter table private_notes drop constraint private_notes_author_id_fkey, add foreign key (author_id) references users;
