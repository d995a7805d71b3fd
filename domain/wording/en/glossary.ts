/** `mentions` lists how the app’s own sentences say a term. A `*` allows any ending. */
export const glossary = {
  'glossary.title': 'Words explained',
  'glossary.explain': 'Explain these words',

  'glossary.abandoned': 'Abandoned',
  'glossary.abandoned.mentions': 'abandoned',
  'glossary.abandoned.meaning':
    'The application has ended, because it was withdrawn or a deadline was missed. Government fees are not returned.',
  'glossary.addressForService': 'Address for service',
  'glossary.addressForService.mentions': 'address for service',
  'glossary.addressForService.meaning':
    'The address in India to which the office sends its letters about an application. It is usually your expert’s.',
  'glossary.advertised': 'Advertised',
  'glossary.advertised.mentions': 'advertised,journal*',
  'glossary.advertised.meaning':
    'Your mark is printed in the government’s weekly Trade Marks Journal, so that others can speak up against it. It is the last stage before registration.',
  'glossary.affidavit': 'Affidavit',
  'glossary.affidavit.mentions': 'affidavit*,notary',
  'glossary.affidavit.meaning':
    'A statement that you swear is true, signed in front of a notary. Notaries sit near most courts.',
  'glossary.agent': 'Agent',
  'glossary.agent.meaning':
    'A person whom the office has registered to act for applicants. An advocate can act for you too.',
  'glossary.application': 'Application',
  'glossary.application.meaning':
    'Your request that the government register a right. Filing it fixes your date, but is not yet a registration.',
  'glossary.assignment': 'Assignment',
  'glossary.assignment.mentions': 'assignment',
  'glossary.assignment.meaning':
    'Selling or giving a right to someone else, in writing. The new owner then applies to be put on the register.',
  'glossary.authorisation': 'Authorisation',
  'glossary.authorisation.mentions': 'authorisation*',
  'glossary.authorisation.meaning':
    'A letter that lets your expert deal with the government for you. It is also called a power of attorney, or Form TM-48. You stay the owner.',
  'glossary.class': 'Class',
  'glossary.class.mentions': 'class*',
  'glossary.class.meaning':
    'Every kind of business falls in one of 45 numbered groups, such as 25 for clothes. A trademark is filed, and paid for, in each class that you need.',
  'glossary.copyright': 'Copyright',
  'glossary.copyright.meaning':
    'The right to stop others from copying your writing, music, art, film or software. It arises when the work is made, and registration helps you to prove it.',
  'glossary.counterStatement': 'Counter-statement',
  'glossary.counterStatement.mentions': 'counter-statement*',
  'glossary.counterStatement.meaning':
    'Your written answer, filed with the Registry, when someone opposes your mark. Without it, the application is lost.',
  'glossary.design': 'Design',
  'glossary.design.meaning':
    'The look of a product, such as its shape or pattern, and not how it works. It must be filed before it is shown to the public.',
  'glossary.dpiit': 'DPIIT and Udyam',
  'glossary.dpiit.mentions': 'DPIIT*,Udyam*',
  'glossary.dpiit.meaning':
    'Free government certificates: DPIIT’s for startups, Udyam for small businesses. Either one lowers a company’s government fee. To file in your own name you need neither.',
  'glossary.evidence': 'Evidence',
  'glossary.evidence.meaning':
    'Papers that prove what you say, such as dated invoices and advertisements. They are usually filed with an affidavit.',
  'glossary.examination': 'Examination report',
  'glossary.examination.mentions': 'examin*',
  'glossary.examination.meaning':
    'A government officer, the examiner, checks each application against the law and earlier filings. The report lists any doubts, and needs a written reply.',
  'glossary.geographicalIndication': 'Geographical indication',
  'glossary.geographicalIndication.mentions': 'geographical indication*',
  'glossary.geographicalIndication.meaning':
    'A name for goods that owe their quality or fame to a place, such as Darjeeling tea. It belongs to that place’s producers, and cannot be one trader’s mark.',
  'glossary.hearing': 'Hearing',
  'glossary.hearing.mentions': 'hearing*',
  'glossary.hearing.meaning':
    'A meeting, usually by video, where your expert argues your case before the officer who decides it.',
  'glossary.infringement': 'Infringement',
  'glossary.infringement.mentions': 'infring*',
  'glossary.infringement.meaning':
    'Using someone’s mark, work, design or invention without permission, in a way that the law reserves for its owner.',
  'glossary.mark': 'Mark',
  'glossary.mark.mentions': 'mark',
  'glossary.mark.meaning': 'Short for trademark: the brand name or logo that you are protecting.',
  'glossary.matter': 'Matter',
  'glossary.matter.mentions': 'matter',
  'glossary.matter.meaning':
    'One piece of work that we do for you, such as one application, with its papers, dates and chat.',
  'glossary.objected': 'Objected',
  'glossary.objected.mentions': 'object*',
  'glossary.objected.meaning':
    'The examiner has a doubt, such as that something similar came first. It is common and is not a refusal, but it must be answered in time.',
  'glossary.opposition': 'Opposition',
  'glossary.opposition.mentions': 'oppos*',
  'glossary.opposition.meaning':
    'Another person or business asks the government not to register an application. Both sides give evidence, and an officer decides.',
  'glossary.patent': 'Patent',
  'glossary.patent.meaning':
    'The right to stop others from making or selling your invention, for up to 20 years from filing.',
  'glossary.priority': 'Priority date',
  'glossary.priority.mentions': 'priority',
  'glossary.priority.meaning':
    'The date of your first filing. A later application for the same thing, here or abroad, can claim that date if it is made in time.',
  'glossary.proprietor': 'Proprietor',
  'glossary.proprietor.meaning':
    'The office’s word for the owner: the person or business in whose name a right is registered.',
  'glossary.specification': 'Provisional and complete specification',
  'glossary.specification.mentions': 'provisional*,specification*',
  'glossary.specification.meaning':
    'A specification describes an invention. A provisional one holds your date for 12 months while you keep working. Only a complete one, which sets out exactly what you claim, can become a patent.',
  'glossary.registration': 'Registration',
  'glossary.registration.meaning':
    'The entry of your right in the government’s register. The office gives you a certificate as proof.',
  'glossary.registry': 'Registry',
  'glossary.registry.mentions': 'registry,registrar',
  'glossary.registry.meaning':
    'The government office that registers trademarks. The Registrar is the officer who decides there.',
  'glossary.renewal': 'Renewal',
  'glossary.renewal.meaning':
    'Paying the office to keep a right in force for a further term. A trademark is renewed every 10 years.',
  'glossary.restoration': 'Restoration',
  'glossary.restoration.mentions': 'restoration',
  'glossary.restoration.meaning':
    'Asking the office to bring back a right that ended because it was not renewed. It costs more, and is possible only for a limited time.',
  'glossary.stampPaper': 'Stamp paper',
  'glossary.stampPaper.mentions': 'stamp*',
  'glossary.stampPaper.meaning':
    'Paper that shows you have paid your state’s tax on a legal document. Buy it, or an e-stamp, from a licensed vendor or an authorised bank. The value differs by state, so ask your expert first.',
  'glossary.wellKnown': 'Well-known mark',
  'glossary.wellKnown.mentions': 'well-known',
  'glossary.wellKnown.meaning':
    'A mark so widely known that the law protects it even for goods and services that its owner does not sell.',
} as const;
