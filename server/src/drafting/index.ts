import { draftingApi } from '@mohar/domain/drafting/contract';
import { EVIDENCE_FILE_NAMES } from '@mohar/domain/drafting/evidence';
import { firstDraftName } from '@mohar/domain/drafting/manuscripts';
import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { documentUsesWanted } from '../documents/document-uses';
import { FileStore } from '../files/file-store';
import { fileHeaders } from '../files/send-file';
import { findMatter, findMatterFor } from '../matters/find-matter';
import { keepChasing } from '../notifications/chase';
import type { FeatureHost } from '../platform/feature-host';
import { requireAnnexures } from './annexures';
import { answerVersion, sendVersion, withdrawVersion } from './approve-versions';
import { disclosureChase } from './chase-disclosures';
import { findDisclosure, sendDisclosure } from './disclosures';
import { askForProof, bindAnnexures, bindEvidence, requireBindable } from './evidence';
import { readWording, setAuthority, setClause } from './firm-wording';
import { addVersion, findUsesAsVersions, readVersionText, removeVersion } from './keep-versions';
import { readCaseFile } from './read-case-file';
import { readDesk, requireBrief, writeFirstDraft } from './write-first-draft';

export function registerDrafting(host: FeatureHost): void {
  const { routes, links, hooks } = host;
  const firm = host.settings.seller;
  const files = new FileStore(host);

  routes.handle(draftingApi.desk, async ({ work, actor, params }) => {
    const matter = await findMatterFor(work, actor.id, params.matterId);
    return readDesk(work, matter.id, await readCaseFile(work, matter, firm));
  });
  routes.handle(draftingApi.firstDraftLink, async ({ work, actor, params, query }) => {
    const matter = await findMatterFor(work, actor.id, params.matterId);
    await requireBrief(work, await readCaseFile(work, matter, firm), params.frame, query);
    return links.make(draftingApi.firstDraft, { params, query }, work);
  });
  routes.handle(draftingApi.firstDraft, async ({ work, params: { matterId, frame }, query, reply }) => {
    const matter = await findMatter(work, matterId);
    const brief = await requireBrief(work, await readCaseFile(work, matter, firm), frame, query);
    const docx = await writeFirstDraft(frame, brief);
    reply.headers(fileHeaders(firstDraftName(frame, matter.title), MIME_TYPES.docx));
    return docx;
  });

  routes.handle(draftingApi.addVersion, ({ work, actor, params, body }) =>
    addVersion(work, files, actor, params.matterId, body),
  );
  routes.handle(draftingApi.versionText, ({ work, actor, params }) => readVersionText(work, actor, params));
  routes.handle(draftingApi.removeVersion, ({ work, actor, params }) => removeVersion(work, actor, params));
  routes.handle(draftingApi.sendVersion, ({ work, actor, params, body }) =>
    sendVersion(work, actor, params, body),
  );
  routes.handle(draftingApi.withdrawVersion, ({ work, actor, params }) =>
    withdrawVersion(work, actor, params),
  );
  routes.handle(draftingApi.answerVersion, ({ work, actor, params, body }) =>
    answerVersion(work, actor, params, body),
  );

  routes.handle(draftingApi.askForProof, ({ work, actor, params }) =>
    askForProof(work, actor, params.matterId, firm),
  );
  routes.handle(draftingApi.evidenceLink, async ({ work, actor, params, query }) => {
    const matter = await findMatterFor(work, actor.id, params.matterId);
    await (query.of === 'copy' ? requireAnnexures(work, matter) : requireBindable(work, files, matter));
    return links.make(draftingApi.evidence, { params, query }, work);
  });
  routes.handle(draftingApi.evidence, async ({ work, params, query, reply }) => {
    const bind = query.of === 'copy' ? bindAnnexures : bindEvidence;
    const pdf = await bind(work, files, await findMatter(work, params.matterId));
    reply.headers(fileHeaders(EVIDENCE_FILE_NAMES[query.of], MIME_TYPES.pdf));
    return pdf;
  });

  routes.handle(draftingApi.disclosure, async ({ work, actor, params }) => {
    const { id } = await findMatterFor(work, actor.id, params.matterId);
    return { answers: await findDisclosure(work, id) };
  });
  routes.handle(draftingApi.sendDisclosure, ({ work, actor, params, body }) =>
    sendDisclosure(work, actor, params.matterId, body),
  );

  routes.handle(draftingApi.wording, ({ work }) => readWording(work));
  routes.handle(draftingApi.setClause, ({ work, body }) => setClause(work, body));
  routes.handle(draftingApi.setAuthority, ({ work, body }) => setAuthority(work, body));

  keepChasing(host, disclosureChase);
  hooks.on(documentUsesWanted, async (work, { documentId, uses }) => {
    uses.push(...(await findUsesAsVersions(work, documentId)));
  });
}
