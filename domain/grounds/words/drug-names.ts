import { wordSet } from './word-set';

/** Model-written: the non-proprietary names of ingredients that are widely sold in India. */
export const DRUG_NAMES = wordSet(`
  paracetamol acetaminophen aspirin ibuprofen diclofenac aceclofenac naproxen nimesulide ketorolac indomethacin piroxicam
  meloxicam lornoxicam etoricoxib celecoxib etodolac mefenamic tramadol tapentadol morphine codeine fentanyl pentazocine
  buprenorphine naloxone naltrexone methadone nefopam flupirtine thiocolchicoside chlorzoxazone tizanidine baclofen
  tolperisone methocarbamol serratiopeptidase chymotrypsin diacerein glucosamine allopurinol febuxostat colchicine
  penicillin amoxicillin ampicillin cloxacillin piperacillin clavulanate sulbactam tazobactam cefixime cefpodoxime
  ceftriaxone cefuroxime cefalexin cefadroxil cefotaxime ceftazidime cefoperazone cefepime cefdinir cefazolin cefaclor
  meropenem faropenem imipenem azithromycin erythromycin clarithromycin roxithromycin clindamycin vancomycin neomycin
  streptomycin gentamicin amikacin tobramycin fosfomycin ciprofloxacin ofloxacin levofloxacin norfloxacin moxifloxacin
  doxycycline tetracycline minocycline linezolid colistin teicoplanin chloramphenicol nitrofurantoin trimethoprim
  sulfamethoxazole mupirocin metronidazole tinidazole ornidazole nitazoxanide rifampicin rifaximin isoniazid ethambutol
  pyrazinamide bedaquiline dapsone fluconazole itraconazole ketoconazole clotrimazole miconazole luliconazole voriconazole
  terbinafine griseofulvin nystatin amphotericin amorolfine albendazole mebendazole fenbendazole ivermectin levamisole
  praziquantel permethrin chloroquine hydroxychloroquine primaquine quinine artemether artesunate lumefantrine aciclovir
  valaciclovir oseltamivir remdesivir favipiravir tenofovir lamivudine zidovudine efavirenz nevirapine dolutegravir
  ritonavir sofosbuvir ribavirin entecavir omeprazole pantoprazole rabeprazole esomeprazole lansoprazole vonoprazan
  ranitidine famotidine cimetidine sucralfate domperidone ondansetron metoclopramide itopride levosulpiride loperamide
  racecadotril dicycloverine dicyclomine drotaverine mebeverine lactulose lactitol bisacodyl simeticone mesalazine
  sulfasalazine ursodeoxycholic ursodiol pancreatin magaldrate metformin glimepiride gliclazide glipizide glibenclamide
  pioglitazone sitagliptin vildagliptin teneligliptin linagliptin dapagliflozin empagliflozin voglibose acarbose
  repaglinide insulin glargine semaglutide liraglutide tirzepatide orlistat levothyroxine thyroxine carbimazole
  amlodipine nifedipine cilnidipine diltiazem verapamil atenolol metoprolol propranolol bisoprolol nebivolol carvedilol
  labetalol losartan telmisartan olmesartan valsartan sacubitril ramipril enalapril lisinopril captopril clonidine
  prazosin hydralazine methyldopa furosemide torasemide torsemide spironolactone hydrochlorothiazide chlortalidone
  indapamide acetazolamide mannitol digoxin amiodarone ivabradine ranolazine nicorandil trimetazidine isosorbide
  atorvastatin rosuvastatin simvastatin fenofibrate ezetimibe clopidogrel ticagrelor warfarin heparin enoxaparin
  apixaban rivaroxaban dabigatran streptokinase tranexamic etamsylate cetirizine levocetirizine loratadine desloratadine
  fexofenadine bilastine chlorphenamine chlorpheniramine pheniramine diphenhydramine promethazine hydroxyzine
  cyproheptadine cinnarizine betahistine doxylamine montelukast salbutamol levosalbutamol terbutaline formoterol salmeterol
  ipratropium tiotropium theophylline doxofylline ambroxol bromhexine guaifenesin acetylcysteine dextromethorphan
  phenylephrine pseudoephedrine ephedrine oxymetazoline xylometazoline budesonide fluticasone beclometasone mometasone
  prednisolone prednisone methylprednisolone dexamethasone betamethasone hydrocortisone clobetasol triamcinolone
  deflazacort alprazolam diazepam clonazepam lorazepam clobazam midazolam etizolam zolpidem melatonin buspirone
  fluoxetine paroxetine sertraline citalopram escitalopram duloxetine venlafaxine mirtazapine bupropion trazodone
  amitriptyline nortriptyline imipramine olanzapine quetiapine clozapine risperidone aripiprazole haloperidol
  chlorpromazine amisulpride gabapentin pregabalin phenytoin phenobarbital carbamazepine oxcarbazepine valproate
  lamotrigine topiramate lacosamide levetiracetam piracetam citicoline donepezil memantine levodopa carbidopa
  pramipexole ropinirole amantadine sumatriptan flunarizine modafinil methylphenidate lidocaine lignocaine bupivacaine
  benzocaine ketamine propofol atropine adrenaline epinephrine dopamine dobutamine neostigmine sildenafil tadalafil
  dapoxetine tamsulosin silodosin finasteride dutasteride solifenacin mirabegron oxybutynin progesterone dydrogesterone
  norethisterone levonorgestrel estradiol testosterone nandrolone clomifene letrozole mifepristone misoprostol oxytocin
  cabergoline minoxidil tretinoin isotretinoin adapalene hydroquinone povidone chlorhexidine cetrimide timolol
  brimonidine latanoprost dorzolamide olopatadine pilocarpine tropicamide methotrexate azathioprine ciclosporin
  tacrolimus mycophenolate leflunomide tofacitinib imatinib gefitinib cisplatin carboplatin paclitaxel docetaxel
  doxorubicin cyclophosphamide fluorouracil capecitabine gemcitabine vincristine tamoxifen anastrozole abiraterone
  bortezomib lenalidomide thalidomide temozolomide rituximab trastuzumab bevacizumab adalimumab filgrastim colecalciferol
  cholecalciferol calcitriol mecobalamin methylcobalamin cyanocobalamin pyridoxine thiamine riboflavin nicotinamide
  levocarnitine alendronate teriparatide
`);

/** The endings by which the World Health Organization names a drug's family. Those that brands also favour are left out. */
export const DRUG_STEM =
  /^(?!.*sterol)[a-z]{2,}(afil|(?:xi|zu|u|o)mab|[ae]?tinib|rafenib|ciclib|parib|lisib|zomib|prazole|conazole|nidazole|bendazole|cillin|oxacin|thromycin|cycline|penem|bactam|sartan|dipine|olol|vastatin|fibrate|gliptin|gliflozin|glitazone|glutide|coxib|profen|oxicam|azepam|azolam|oxetine|triptyline|triptan|setron|astine|tadine|lukast|[ai]navir|previr|asvir|buvir|tegravir|ciclovir|vudine|citabine|rubicin|platin|taxel|xaban|gatran|parin|grelor|tidine|ocaine|vacaine|racetam|peridol|peridone|barbital|thiazide|semide|azosin|dronate|steride|lutamide|rolimus|fungin|metasone|methasone|terol|tropium|curonium|relin|relix|prost)$/;

/** Elements and compounds, whose names no one may own for a chemical. */
export const CHEMICAL_NAMES = wordSet(`
  hydrogen helium lithium boron carbon nitrogen oxygen fluorine sodium magnesium aluminium silicon phosphorus sulphur
  sulfur chlorine argon potassium calcium chromium manganese zinc selenium bromine iodine ammonia urea acetone benzene
  toluene xylene phenol methanol ethanol glycerin glycerine glycerol glucose dextrose formaldehyde menthol camphor borax
  caffeine glyphosate imidacloprid chlorpyrifos cypermethrin deltamethrin malathion mancozeb carbendazim atrazine
  paraquat fipronil acephate thiamethoxam hexaconazole pendimethalin
`);
