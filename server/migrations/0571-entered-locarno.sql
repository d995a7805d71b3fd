-- The class of a design that began elsewhere. One filed here has it among its answers.
alter table matters add column locarno text;
