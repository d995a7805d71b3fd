/** The standard wording of notices about a copy. */
export const COPY_CLAUSES = {
  'right.infringement':
    'Our client is the registered proprietor of the {markKind} {mark} (“the Mark”), No. {number} in class {class}, for: {goods}. The registration is in force until {expiresOn}. Section 28 of the Trade Marks Act, 1999 gives our client the exclusive right to use the Mark for those goods or services.',
  'right.passing_off':
    'Our client is the proprietor of the {markKind} {mark} (“the Mark”), and has used it in India since {firstUsedOn} for: {goods}. By that use the Mark has come to denote our client alone, and our client has earned goodwill in it. [[The sales, advertising and territory that show this goodwill]]',
  'right.work': 'The work is {mark} (“the Work”), {workKind}. {publication}',
  'right.copyright': 'The author of the Work is {author}. Our client owns the copyright in it, {ownership}.',
  'right.copyright_registered':
    'The Work is entered in the Register of Copyrights as No. {number}. Under section 48 of the Copyright Act, 1957, that entry is prima facie evidence of its particulars.',
  'right.piracy':
    'Our client is the registered proprietor of design No. {number} (“the Design”), registered in class {class} for the article {mark}. Under section 11 of the Designs Act, 2000, our client has copyright in the Design until {expiresOn}.',
  'wrong.infringement':
    'The sign complained of is [[The name or logo used, and the goods or services for which it is used]]. It is identical with or deceptively similar to the Mark, and is used in the course of trade for the same or similar goods or services, without our client’s consent. The public is likely to be confused. That use infringes the Mark under section 29 of the Trade Marks Act, 1999.',
  'wrong.passing_off':
    'The sign complained of is [[The name or logo used, and the goods or services for which it is used]]. It is so close to the Mark that buyers are likely to take those goods or services for our client’s, to the damage of our client’s goodwill. Our client has not consented to its use. That use is passing off, for which section 27(2) of the Trade Marks Act, 1999 preserves our client’s right to sue.',
  'wrong.copyright':
    'The material complained of reproduces the Work or a substantial part of it, namely [[The parts that are copied]], and is offered or communicated to the public without our client’s licence. No exception in section 52 of the Copyright Act, 1957 covers it, nor does the Act otherwise permit it. It infringes our client’s copyright under section 51.',
  'wrong.piracy':
    'The article complained of is in the class for which the Design is registered. It bears the Design, or a fraudulent or obvious imitation of it, in these features: [[The features of shape, configuration, pattern or ornament that are copied]]. Our client has not consented. To apply the Design to such an article for sale, to import it for sale, or knowingly to publish or expose it for sale is piracy under section 22(1) of the Designs Act, 2000.',
  'remedy.infringement':
    'an injunction, damages or an account of profits, and delivery up, under section 135 of the Trade Marks Act, 1999',
  'remedy.passing_off':
    'an injunction, damages or an account of profits, and delivery up, under section 135 of the Trade Marks Act, 1999',
  'remedy.copyright':
    'an injunction, damages or an account of profits, and delivery up, under sections 55 and 58 of the Copyright Act, 1957',
  'remedy.piracy': 'an injunction and damages under section 22(2) of the Designs Act, 2000',
  'notice.opening':
    'We act for {client}, of {clientAddress} (“our client”), on whose instructions we give you this notice.',
  'notice.conduct': 'Our client learnt of your conduct on {seenOn}, and describes it thus: {copyAccount}',
  'notice.demand': 'Our client calls on you to do the following within 15 days of the date of this notice:',
  'demand.stop':
    'stop the acts complained of, and withdraw every listing, post and advertisement that shows them;',
  'demand.destroy':
    'deliver up, or destroy and prove that you have destroyed, all offending goods, copies, labels and packaging;',
  'demand.account':
    'give a true account of all that you have made, bought and sold, with your suppliers and your profits; and',
  'demand.undertake': 'undertake in writing not to repeat those acts.',
  'notice.warning': 'If you do not, our client may sue without further notice, at your risk as to costs, for',
  'notice.reservation':
    'Preserve all records of these dealings. This notice is without prejudice to our client’s other rights and remedies, all of which are reserved.',
  'takedown.opening':
    'We act for {client}, of {clientAddress} (“our client”), and complain of material that you host on {site}.',
  'takedown.conduct': 'Our client first saw the material on {seenOn}, and describes it thus: {copyAccount}',
  'takedown.uploader': 'The material appears under the name of {seller}.',
  'takedown.request':
    'Rule 3(1)(b) of the Information Technology (Intermediary Guidelines and Digital Media Ethics Code) Rules, 2021 requires you to make reasonable efforts that your users do not host material which violates another’s proprietary rights. Under rule 3(2), we ask you to acknowledge this complaint within 24 hours, and to remove the material or disable access to it within seven days.',
  'takedown.undertaking':
    'Our client undertakes to file a suit for infringement in the competent court against the person responsible for uploading the material, and to produce the court’s orders within 21 days from your receipt of this notice.',
  'takedown.blocking':
    'Under the proviso to section 52(1)(c) of the Copyright Act, 1957 and rule 75 of the Copyright Rules, 2013, we ask you to stop facilitating access to the material within 36 hours, and to keep it so for 21 days from your receipt of this notice or until you receive the court’s order.',
  'takedown.closing':
    'Please preserve your records of the material and of the account behind it, and tell us in writing what you have done. All our client’s rights are reserved.',
};
