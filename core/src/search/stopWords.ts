import type { LanguageCode, SpokenLanguage } from '../languages';

// Function words, question words and spoken fillers, in the folded form that `tokenizeText`
// returns. Published lists also hold content words ("work", "time", "value"), which users ask about.
const STOP_WORD_LISTS: Partial<Record<LanguageCode, string>> = {
  en: `a about above actually after again against ah all also am an and any anything are aren as at
    basically be because been before being below between both but by can cannot could couldn d did
    didn do does doesn doing don down during each eh else er even ever few for from further get gets
    getting go goes going gonna got had hadn has hasn have haven having he her here hers herself him
    himself his hmm how huh i if in into is isn it its itself just kind kinda know let like ll m may
    maybe me might mm more most much must my myself no nor not now of off oh ok okay on once only or
    other our ours ourselves out over own please quite re really s same shall she should shouldn so
    some something sort such t than that the their theirs them themselves then there these they thing
    things think this those through to too uh um under until up us ve very wanna was wasn we well were
    weren what when where whether which while who whom whose why will with would wouldn yeah yep yes
    you your yours yourself`,
  es: `a al algo como con cual cuales cuando cuanto cuantos de del desde donde el ella ellos en entre
    era es esa ese eso esta estan este esto fue ha han hay la las le les lo los mas me mi muy no nos o
    para pero por porque pues que quien se ser si sin sobre son su sus tambien te tu un una unas unos y
    ya yo`,
  fr: `a au aux avec c ca ce ces cette combien comme comment d dans de des donc du elle elles en est
    et etait etre euh il ils j je l la le les leur m mais me n ne nous on ont ou par pas plus pour
    pourquoi qu quand que quel quelle quelles quels qui quoi s sa se ses si son sont sur t tu un une
    vous y`,
  de: `aber ah als also am an auch auf aus bei bis da dann das dass dem den der des die diese dieser
    du durch ein eine einem einen einer er es fur haben hat ich ihr im in ist ja kann man mit nach nicht
    noch nur oder sein sich sie sind so uber um und vom von vor wann war warum was welche welcher wenn
    wer werden wie wir wird wo wurde zu zum zur`,
  pt: `a ao aos as com como da das de do dos e ela ele eles em entao era essa esse esta este eu foi ha
    isso ja mais mas me muito na nao nas no nos o onde os ou para pela pelo por porque quais qual quando
    quanto que quem sao se sem ser seu sobre sua tambem tem um uma voce`,
  it: `a ai al alla anche c che chi ci come con cosa da dal dei del dell della delle di dove e ed era
    gli ha hanno i il in io l la le lo ma mi nel nella non o per perche piu qual quale quali quando
    quanto quello questa questo se si sono su sul sulla un una uno`,
  nl: `aan al als bij dan dat de deze die dit door dus een en er had heb hebben heeft het hij hoe ik
    in is ja je kan maar met naar niet nog of om ook op over te uit van voor waar waarom wanneer was wat
    we wel welke wie worden wordt ze zijn zo`,
  sv: `ar att av da de dem den det du eller en ett for fran han har hon hur i inte ja jag kan man med
    men nar nu och om pa sa sig sin ska som till vad var varfor vem vi vilka vilken`,
  pl: `a aby ale bo by byc byl byla bylo co czy dla dlaczego do gdzie i ich ja jak jaki jakie jest
    juz kiedy kto ktora ktore ktory ma na nie o od oraz po przez sa sie ta tak te tego ten to tym w z za ze`,
  cs: `a aby ale ano by byl byla bylo co do i ja jak jake jako jaky je jeho jsem jsme jsou k kde kdo
    kdy kdyz ktera ktere ktery ma na ne nebo o od po pro proc s se si tak take ten to u v ve z za ze`,
  tr: `ama ben bir biz bu cok da daha de degil diye en gibi hangi her icin ile ise kadar ki kim mi mu
    nasil ne neden nedir nerede o olan olarak sen sey siz su var ve veya ya yani`,
  id: `ada adalah akan anda apa apakah atau bagaimana bahwa bisa dalam dan dari dengan di dia ini itu
    jadi juga kami kapan karena ke kita mana mengapa mereka oleh pada saya siapa sudah tentang tidak
    untuk yang`,
  ms: `ada adalah akan anda apa apakah atau bagaimana bahawa bila boleh dalam dan dari daripada dengan
    di dia ialah ini itu juga kami ke kerana kita mana mengapa mereka oleh pada saya siapa tentang tidak
    untuk yang`,
  vi: `cac cho co cua da de duoc gi khi khong la ma mot nao nay nhu nhung o rat sao se tai thi toi
    trong va ve voi`,
  ru: `а без бы был была были было в вот все вы где да для до его ее если есть же за зачем и из или
    их к как какие какой когда кто ли мы на не нет но ну о об он она они от по почему при с так такое то
    только у уже что это этот я`,
  uk: `а або але б був була були було в вже ви він вона вони все де для до є же з за і із й його їх
    коли ми на навіщо не ні ну о по при про та так таке ти то у хто це цей чи чому що я як які який`,
  ar: `ان انا او اي اين به بين تي ثم حتي ذلك ذي علي عن عند في قد كان كانت كل كم كيف لا لك لم لماذا
    له ما ماذا متي مع من نحن هذا هذه هل هم هو هي و`,
  hi: `आप इस उस एक और कब कहाँ का कि किया की के कैसे को कौन क्या क्यों जो तो था थी थे नहीं ने पर भी
    में मैं यह या ये लिए वह वे से हम ही है हैं हो`,
};

/** A character pair is a stop word when it contains a particle, a pronoun or a question word. */
const STOP_BIGRAM_PATTERNS: Partial<Record<LanguageCode, RegExp>> = {
  zh: /[的了是在和吗呢吧啊这那我你他她它们什么怎哪谁也就都]/,
  ja: /[\u3041-\u3096何]/,
  ko: /^(?:.?[은는을를에의요까]|니다|습니|무엇|어떻|떻게|에서|왜)$/,
};

const stopWordsByLanguage = new Map<SpokenLanguage, Set<string>>();

/** `word` is a folded word from `tokenizeText`. An undetected language is treated as English. */
export function isStopWord(word: string, language: SpokenLanguage): boolean {
  const code = language === 'auto' ? 'en' : language;
  const bigramPattern = STOP_BIGRAM_PATTERNS[code];
  if (bigramPattern) return bigramPattern.test(word);
  let stopWords = stopWordsByLanguage.get(code);
  if (!stopWords) {
    stopWords = new Set(STOP_WORD_LISTS[code]?.split(/\s+/));
    stopWordsByLanguage.set(code, stopWords);
  }
  return stopWords.has(word);
}
