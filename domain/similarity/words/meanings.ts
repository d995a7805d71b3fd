/** One idea to a group: its English name first, then other English words and Hindi or Sanskrit ones for it. */
export const MEANING_GROUPS = `
  sun surya suraj sooraj bhaskar ravi aditya dinkar divakar bhanu aftab; moon chand chandra chanda chandrama shashi;
  star tara sitara nakshatra; sky akash aasman gagan ambar; earth dharti prithvi bhoomi vasudha; world duniya jagat vishwa sansar;
  sea ocean sagar samudra samundar; river nadi sarita dariya; water jal pani neer; fire agni aag; flame jwala shola;
  wind air pavan vayu hawa; cloud megh megha badal; rain varsha barish barsat; mountain parvat pahad giri; peak summit shikhar;
  light prakash roshni ujala jyoti; lamp deepak diya chirag; ray kiran; lightning bijli; storm toofan aandhi; wave lehar tarang;
  morning dawn prabhat savera subah usha; evening sandhya; night raat ratri rajni; spring basant vasant; snow barf;
  rainbow indradhanush; forest jungle; garden bagh bagicha udyan vatika; tree vriksh; leaf patta patti;
  flower phool pushpa suman kusum; lotus kamal padma pankaj neeraj; rose gulab; jasmine chameli mogra; sandal sandalwood chandan;
  saffron kesar zafran; basil tulsi; mango aam; apple seb; coconut nariyal; lemon nimbu; pomegranate anar; almond badam;
  honey madhu shahad; nectar amrit amrut; butter makhan; milk doodh; chilli mirchi mirch; turmeric haldi;
  lion sher simha kesari; tiger baagh vyaghra; elephant hathi gaj gajraj; horse ghoda ashwa; deer hiran mrig; cow gai gau dhenu;
  bull bail vrishabh; camel oont; monkey bandar vanar; cat billi; bear bhalu; rabbit khargosh; snake cobra naag saanp; fish machli matsya;
  peacock mor mayur mayura; parrot tota; swan hans; eagle garud garuda; falcon hawk baaz; pigeon dove kabutar; cuckoo koyal;
  cock rooster murga; bird panchi pakshi chidiya; butterfly titli; tortoise turtle kachua;
  king raja badshah naresh; emperor samrat maharaja shahenshah; queen rani maharani begum; prince rajkumar yuvraj shehzada;
  princess rajkumari; crown taj mukut; palace mahal; fort qila durg; throne singhasan; royal shahi rajwada;
  gold golden sona swarna kanchan kanak sunehra; silver chandi rajat; diamond heera; pearl moti; gem jewel ratna ratan; ruby manik;
  sword talwar; arrow teer; bow dhanush; shield armour kavach dhaal; trident trishul; wheel chakra; conch shankh; bell ghanti;
  flag jhanda dhwaj; key chabi; lock taala; umbrella chhatri; boat nauka kashti; anchor langar; mirror darpan aaina; clock watch ghadi;
  home house ghar griha niwas; village gaon; temple mandir; bridge setu; road path marg raasta; journey yatra safar; flight udaan;
  mother maa mata amma; friend dost mitra yaar saathi; brother bhai; daughter beti; bride dulhan; child bachcha shishu;
  farmer kisan krishak; soldier sainik sipahi jawan; warrior yoddha; brave veer bahadur; guest atithi mehman; fairy pari;
  love prem pyar ishq mohabbat; heart dil hriday; soul rooh atma; life jeevan zindagi; dream sapna swapna khwab; hope asha umeed;
  joy happiness happy khushi anand; smile muskan; peace shanti aman sukoon; victory vijay jeet fateh; power strength shakti taakat;
  truth satya sach; trust faith vishwas bharosa; luck fortune kismat bhagya naseeb; wealth dhan daulat; pride gaurav garv shaan;
  knowledge gyan vidya; progress pragati unnati; success safalta; freedom azadi; unity ekta; blessing ashirwad; worship pooja aradhana;
  beauty beautiful sundar sundari; fragrance sugandh khushboo mehak; taste swad zaika; colour color rang; magic jadoo; gift uphaar tohfa;
  health sehat arogya swasthya; comfort aaram; safety protection suraksha raksha; speed raftaar gati; shine chamak; treasure khazana;
  pure shudh pavitra; clean swachh saaf nirmal; fresh taaza; sweet meetha madhur; new naya naveen nutan; priceless anmol amulya;
  first pratham pehla; black kaala; white safed shwet; red laal; blue neela neel; green hara harit; yellow peela;
  eye nayan aankh netra; hair kesh; kitchen rasoi; voice awaaz vani; music sangeet; time samay waqt; stone pathar; thread dhaga
`;
