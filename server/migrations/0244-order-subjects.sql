-- What an order is for, where Mohar words it. `title` stays as the name that its invoice and matter were given.
alter table orders add subject jsonb;

update orders set subject = '{"id": "orders.subject.call"}' where grants = 'call';
update orders set subject = '{"id": "orders.subject.watch"}' where grants = 'watch' and title = 'Watch on a mark or work';
