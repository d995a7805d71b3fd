/** Source that may hold plain English, because no owner reads it on a screen or in a message. */
export const ENGLISH_ONLY = Object.values({
  catalogues: ['domain/wording/*/**'],

  properNames: ['domain/wording/languages.ts', 'mobile/lib/deviceName*.ts'],

  staff: [
    'domain/watch/alerts-contract.ts',
    'mobile/components/logos/{ConcernedWatches,LogoForms,LogoPicture,LogoSheet}.tsx',
    'mobile/components/watch/LogAlertForm.tsx',
    'mobile/hooks/useLogos.ts',
    'server/src/classes/*.task.ts',
    'domain/{clients,console,experts,inbox,journal,operations,teams}/**',
    'mobile/app/[(]{desk,expert}[)]/**',
    'mobile/components/{clients,console,desk,inbox,team}/**',
    'mobile/components/paperwork/{AmendForm,ChecklistSheet,CopyRow}.tsx',
    'server/src/{clients,console,inbox,journal,operations,teams}/**',
  ],

  staffFilesAmongOwners: [
    'domain/consultations/{hours,hours-wording}.ts',
    'domain/news/contract.ts',
    'mobile/components/calls/{DayHoursSheet,DaysOffCard,WeeklyHoursCard}.tsx',
    'mobile/components/requests/RaiseRequestSheet.tsx',
    'mobile/hooks/useAvailability.ts',
    'server/src/consultations/{assign-consultation,availability}.ts',
    'server/src/news/save-post.ts',
  ],

  forProgramsAndLogs: [
    'domain/consultations/room-contract.ts',
    'domain/docket/calendar-contract.ts',
    'mobile/lib/offline/{migrations,records}.ts',
    'server/src/files/encryption.ts',
    'server/src/news/article-frame.ts',
    'server/src/ports/{sms,unconfirmed}.ts',
  ],

  staffOnAMatter: [
    'domain/docket/{contract,extensions,filters,override,preview,step-details}.ts',
    'domain/matters/move-wording.ts',
    'mobile/components/docket/{DeadlineSheets,DocketHistory,OfferSheet,StepFields,StepSheets}.tsx',
    'mobile/components/matters/{CorrectionSheet,MoveSheet,TakeBackSheet}.tsx',
    'mobile/components/renewals/ExpiryControl.tsx',
    'server/src/docket/{add-deadline,change-deadline,record-step,write-step}.ts',
    'server/src/matters/{advance-matter,correct-matter,take-back-move}.ts',
    'server/src/renewals/{follow-matters,set-expiry,update-registration}.ts',
  ],

  packagesAsTheAdminEditsThem: [
    'domain/catalogue/contract.ts',
    'server/src/catalogue/{match-translations,save-package}.ts',
  ],

  taxPapers: [
    'domain/invoices/{invoice,union-territories}.ts',
    'server/src/invoices/{export-invoices,render-invoice}.ts',
    'server/src/spending/pack-year.ts',
  ],

  markup: ['server/src/front-door/styles.ts', 'server/src/orders/payer-page.ts'],

  papersForTheOffices: [
    'domain/brands/fill-classes.ts',
    'domain/drafting/{authorities,clauses,copy-clauses,describe-work,evidence,facts,form-sheets}.ts',
    'domain/{designs/articles,designs/representation,intake/starting-values,paperwork/offices,paperwork/papers}.ts',
    'server/src/drafting/{bind-exhibits.task,evidence,find-exhibits,read-report,read-word-file,write-docx.task}.ts',
    'server/src/paperwork/print.ts',
    'domain/{drafting/frames,paperwork/sheets}/**',
    'server/src/drafting/annexures.ts',
    'server/src/{paperwork/printouts,pdf}/**',
  ],

  wordsThatAreMatched: [
    'domain/india/names.ts',
    'domain/portfolio/progress.ts',
    'domain/grounds/name-index.ts',
    'domain/similarity/{read-words,romanise,signs}.ts',
    'server/src/classes/read-clauses.ts',
    'domain/abroad/countries.ts',
    'domain/**/{vocabulary,words}/**',
    'server/src/portfolio/{columns,docket-columns,header-forms,read-status}.ts',
  ],

  operator: ['server/src/platform/{api-docs,health,listen,migrate,pool,task-process,web-app}.ts'],
}).flat();
