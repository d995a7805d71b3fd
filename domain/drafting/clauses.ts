import { COPY_CLAUSES } from './copy-clauses';

/**
 * The standard wording, which the firm can replace clause by clause. {A name in braces} is a fact from
 * facts.ts, and [[double brackets]] mark what the expert must supply. Papers for the office are always in English.
 */
export const CLAUSES = {
  'reply.opening':
    'We act for {client} (“the Applicant”), who applied on {filedOn} to register {mark} (“the Mark”) in class {class} for: {goods}. This is the Applicant’s reply to the examination report. Nothing in the report is admitted unless this reply says so.',
  'ground.not_distinctive':
    'The Applicant denies that the Mark is devoid of distinctive character. It is capable of distinguishing the Applicant’s goods or services from those of others.',
  'ground.descriptive':
    'Section 9(1)(b) bars only a mark that consists exclusively of indications of the kind, quality, purpose or other characteristics of the goods or services. The Applicant denies that the Mark is such a mark.',
  'ground.customary':
    'The Applicant denies that the Mark consists exclusively of indications that have become customary in the current language or in the established practices of the trade.',
  'ground.prohibited':
    'The Applicant denies that section 9(2) applies to the Mark. [[The clause of section 9(2) that was cited, and the answer to it]]',
  'ground.shape':
    'The Mark does not consist exclusively of a shape that results from the nature of the goods, is needed for a technical result or gives them substantial value. [[The features of the shape that are arbitrary]]',
  'ground.similar_mark':
    'Section 11(1) requires a likelihood of confusion on the part of the public, arising from both the marks and the goods or services. The Applicant denies that there is any such likelihood.',
  'ground.well_known_mark':
    'The Applicant denies that use of the Mark would take unfair advantage of, or harm, the distinctive character or repute of a well-known mark. [[The mark said to be well known, and why no link would be drawn]]',
  'ground.specification':
    'The Applicant is willing to amend the specification, by a request on Form TM-M, to read: [[The amended goods or services]]',
  'argument.whole_mark':
    'The Mark must be judged as a whole, as buyers meet it, and not part by part. Taken whole, {mark} serves as a badge of origin.',
  'argument.suggestive':
    'At most the Mark is suggestive. A buyer needs thought and imagination to get from {mark} to the goods or services, and other traders do not need it to describe their own.',
  'argument.device':
    'The Mark is a device. Its words, lettering and artwork make one impression, and that whole is what the Applicant seeks to register.',
  'argument.acquired':
    'Without prejudice to the above, the Mark has been used since {firstUsedOn} and had acquired a distinctive character before the date of the application. The proviso to section 9(1) therefore applies.',
  'argument.disclaimer':
    'If the Registrar so requires, the Applicant will claim no exclusive right to [[The word to be disclaimed]] apart from the Mark as a whole.',
  'argument.dissimilar':
    'Compared as wholes, by a buyer of average intelligence and imperfect recollection, the Mark is not deceptively similar to {unlikeMarks}.',
  'argument.other_goods':
    'The Applicant’s goods or services are not those of {marksForOtherGoods}. A mark is not protected for a whole class merely because it stands in that class.',
  'argument.common_part':
    'What the Mark shares with the cited marks is already on the register in other hands. No one proprietor can claim it, and buyers go by the rest of each mark. These registered marks coexist in class {class}:',
  'argument.earlier_use':
    'The Applicant has used the Mark since {firstUsedOn}, before the filing of {marksFiledAfterUse}, and reserves its rights as an earlier user under section 34.',
  'argument.concurrent_use':
    'In the alternative, the Applicant has used the Mark honestly and concurrently since {firstUsedOn}, and asks for registration under section 12.',
  'argument.consent':
    'The proprietor of [[The cited mark whose owner consents]] has consented to the registration by a letter dated [[The date of the consent]]. The Applicant relies on section 11(4).',
  'reply.prayer':
    'The Applicant prays that the objections be waived, and that the application be accepted and advertised in the Trade Marks Journal. If the Registrar is not so minded, the Applicant asks to be heard under rule 33(6) before any adverse order is made.',
  'use.since': '{client} has used {mark} in India since {firstUsedOn} for: {goods}.',
  'use.proposed': '{client} applied for {mark} as a mark proposed to be used for: {goods}.',
  'use.after_filing': '{client} has since used {mark} in India, from [[The date on which use began]].',
  'opposition.opening':
    '{client}, of {clientAddress} (“the Opponent”), gives notice of opposition to application No. {rivalNumber} by {rivalOwner} (“the Applicant”) to register {rivalMark} in class {rivalClass}, advertised on {advertisedOn}. The goods or services opposed are: {rivalGoods}.',
  'opposition.earlier_mark':
    'The Opponent opposes as proprietor of the earlier mark {mark}, No. {number} in class {class}, which was applied for on {filedOn} and is {standing}. It is relied on for: {goods}. [[Any priority date or reputation claimed]]',
  'opposition.confusion':
    '{rivalMark} is identical with or similar to the Opponent’s earlier mark, and is sought for identical or similar goods or services. The public is likely to be confused, or to associate the two. Registration would be contrary to sections 11(1) and 9(2)(a).',
  'opposition.passing_off':
    'Use of {rivalMark} is liable to be prevented by the law of passing off. Registration would be contrary to section 11(3)(a).',
  'opposition.proprietorship':
    'The Applicant cannot claim to be the proprietor of {rivalMark} within section 18(1).',
  'opposition.prayer':
    'The Opponent prays that the opposition be allowed, that application No. {rivalNumber} be refused in class {rivalClass}, and that costs be awarded to the Opponent.',
  'counter.opening':
    '{client}, of {clientAddress} (“the Applicant”), applied on {filedOn} to register {mark} in class {class}, and relies on the following grounds in answer to the opposition of {opponent} (“the Opponent”).',
  'counter.admissions':
    'The Applicant admits only these facts alleged in the notice of opposition: [[The facts admitted, or “none”]]',
  'counter.denial':
    'Except as admitted above, each allegation in the notice of opposition is denied, and the Opponent is put to proof of it.',
  'counter.prayer':
    'The Applicant prays that the opposition be dismissed with costs, and that application No. {number} proceed to registration.',
  verification:
    'I, {signer}, verify that paragraphs [[The paragraphs within the signer’s own knowledge]] are true to my own knowledge, and that paragraphs [[The paragraphs based on information]] rest on information that I have received and believe to be true.',
  'affidavit.opening':
    'I, {signer}, [[The deponent’s age and occupation]], residing at [[The deponent’s residence]], solemnly affirm and state as follows:',
  'affidavit.authority':
    'I make this affidavit in support of the case of {client}, the {side}. I know the facts from my own knowledge and from the records of the business, and am competent to depose to them.',
  'affidavit.filer': 'Filed on behalf of the {side} by {agent}, of {agentAddress}.',
  'reliance.statement':
    'We act for {client}, the {side}. Under rule {evidenceRule}(1), the {side} does not wish to file evidence at this stage, and intends to rely on the facts stated in the {pleading}.',
  'reliance.service':
    'The {side} maintains its case and asks to be heard. A copy of this letter is being sent to {adversary}.',
  'adjournment.request':
    'We act for {client}, the {side}. The hearing is fixed for {hearingOn}. The {side} asks that it be adjourned for this reason: [[The reasonable cause for the adjournment]]',
  'adjournment.prayer':
    'This request is made on Form TM-M, in good faith and not for delay. The {side} prays that a fresh date be fixed.',
  'deed.parties':
    'This deed is made on [[The date of the deed]] between {assignor}, of {assignorAddress} (“the Assignor”), and {client}, of {clientAddress} (“the Assignee”).',
  'deed.execution':
    'The parties have signed this deed, which assigns {mark}, No. {number}, before two witnesses.',
  'deed.recital':
    'The Assignor is the proprietor of the trade mark described in the Schedule (“the Mark”), and has agreed to assign it to the Assignee.',
  'deed.transfer':
    'In consideration of [[The price, in figures and words]], of which the Assignor acknowledges receipt, the Assignor assigns to the Assignee all right, title and interest in the Mark throughout India, [[“together with” or “without”]] the goodwill of the business in which it is used.',
  'deed.past_claims':
    'The assignment includes the right to sue for, and to keep what is recovered for, any infringement or passing off before the date of this deed.',
  'deed.warranty':
    'The Assignor warrants that it is entitled to assign the Mark, and that it has not assigned, licensed or charged the Mark to anyone else.',
  'deed.assurance':
    'The Assignor will sign whatever is reasonably needed to enter the Assignee in the register as proprietor under section 45 of the Trade Marks Act, 1999.',
  ...COPY_CLAUSES,
};

export type Clause = keyof typeof CLAUSES;
export const CLAUSE_NAMES = Object.keys(CLAUSES) as Clause[];
