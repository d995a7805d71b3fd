-- Where the steps have taken a matter beyond its status. Each recount of its docket sets it.
alter table matters add docket_stage text;

-- Orders documents that were attached together: the first page or drawing has the highest.
alter table matter_documents add precedence integer not null default 0;
update matter_documents as attached set precedence = -page.number
from document_requests as request, unnest(further_page_ids) with ordinality as page (id, number)
where request.matter_id = attached.matter_id and page.id = attached.document_id;
update matter_documents as attached set precedence = -strpos(matters.intake::text, document_id::text)
from matters where matters.id = matter_id and strpos(matters.intake::text, document_id::text) > 0;
