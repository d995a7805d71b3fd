-- Deleting a user or a quote read each of these tables whole.
create index on tasks (assignee_id);
create index on tasks (given_by);
create index on tasks (done_by) where done_by is not null;
create index on private_notes (author_id);
create index on engagements (expert_id);
create index on alerts (logged_by) where logged_by is not null;
create index on admin_actions (admin_id);
create index on admin_actions using gin (path gin_trgm_ops);
create index on add_on_offers (package_id);
create index on orders (package_id);

-- What the sweeps look for.
create index on matters (registered_on) where status = 'registered' and kind = 'application';
create index on deliveries (failing_since) where failing_since is not null;
create index pending_amendments on amendments (matter_id) where status = 'pending';
create index pending_approvals on manuscript_approvals (matter_id) where status = 'pending';
create index on foreign_filings (renews_on) where status <> 'ended';
create index on threads (active_at) where client_unread > 0;

-- What requests look for.
create index on deadlines (owner_id);
create index on firm_clients using gin (names) with (fastupdate = off);
create index on firm_clients using gin (learnt);
create index on packages (grants, variant);
create index on users (role) where role <> 'applicant';
create index on matters (user_id, created_at);

-- Wider indexes on the same numbers do their work.
drop index matters_application_no_idx, matters_registration_no_idx;
