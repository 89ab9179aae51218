import type { CueList } from './cueList';

export const EUROPEAN_CUE_LISTS = {
  en: {
    filler: 'u+[hm]+|e+rm?|a+h+|e+h+|h+m+|mm+(?:-hmm)?|uh-huh|huh',
    opener:
      "so|and|but|or|well|okay|ok|'kay|now|yeah|yes|yep|oh|all right|alright|right(?=,)|no(?=,)|like(?=,)|then|also|again|anyway|actually|basically|essentially|obviously|of course|in fact|however|you know(?=,)|I mean|I (?:think|guess|suppose)(?: that(?= the| we| it))?|as I (?:said|say|mentioned)|it turns out(?: that)?|'cause|cuz|(?:Mr\\. ?|Madame? )Chair(?=,)",
    transition:
      "mov(?:e|ing) on|^(?:next|finally|lastly)(?=,)|(?:move|turn|go on|come) (?:now )?to the|next (?:topic|item|point|question|thing|part|section|presentation|up)|let(?:'s| us| me) (?:now )?(?:talk|look|start|begin|move|turn|go|discuss|switch)|(?:want|going|like|gonna) (?:to )?(?:talk about|discuss|present|ask about)|(?:your|my) presentation|(?:some|few|further) questions|questions? (?:is |are )?(?:now|from)|over to you|floor is yours|brings (?:us|me) to|agenda|(?:another|other|last|final) (?:topic|item|subject)",
    emphasis:
      "important|main|key|goals?|aim|purpose|essential|crucial|fundamental|(?:is|are|it's) called|known as|defined as|refers to|consists of|decided|decision|agreed|conclusion|in summary|remember that|should|must",
    reasoning:
      "because|therefore|(?:which|that|this) means|the reason|that's why|as a result|turns out|the (?:problem|point|lesson|trick|benefit|advantage) (?:is|with|of)|instead of|rather than|surprising(?:ly)?|suggests? that",
    commitment: "I(?:'ll| will| shall| can| need to| have to|(?:'m| am) (?:going to|gonna))",
    courtesy:
      'thanks?|welcome|hello|good (?:morning|afternoon|evening)|my name|sorry|bye|subscribe|apologies',
  },
  es: {
    filler: 'e+h+|e+m+|mm+',
    opener: 'bueno|pues|entonces|y|pero|vale|o sea|bien(?=,)|a ver|ahora',
    transition:
      'pasemos a|siguiente (?:tema|punto)|a continuación|hablemos de|vamos a (?:ver|hablar)',
    emphasis: 'importante|clave|principal|objetivo|se llama|se define|decidi\\p{L}+|acordamos',
    reasoning: 'porque|por eso|por lo tanto|significa que|la razón',
    commitment: 'voy a|me encargo|tengo que|yo \\p{L}+ré',
    courtesy: 'gracias|hola|bienvenid\\p{L}+|buenos días|adiós',
  },
  fr: {
    filler: 'euh+|heu+|hum+|bah|ben',
    opener: 'alors|donc|et|mais|bon(?=,)|voilà(?=,)|du coup|en fait|maintenant',
    transition: 'passons|(?:point|sujet) suivant|parlons d\\p{L}*|nous allons (?:voir|parler)',
    emphasis: "importante?|essentiel(?:le)?|principale?|objectif|s'appelle|décidé|convenu",
    reasoning: "parce qu\\p{L}*|car|c'est pourquoi|signifie|la raison",
    commitment: "je vais|je m'occupe|je m'en charge|je dois",
    courtesy: 'merci|bonjour|bienvenue|au revoir',
  },
  de: {
    filler: 'ä+h+m*|ö+h+m*|h+m+',
    opener: 'also|und|aber|ja|okay|na ja|gut(?=,)|so(?=,)|genau(?=,)',
    transition: 'kommen wir zu[mr]?|nächste[nrs]? (?:Punkt|Thema)|als Nächstes|sprechen wir über',
    emphasis:
      'wichtig\\p{L}*|entscheidend\\p{L}*|Ziel|nennt man|bezeichnet|beschlossen|entschieden',
    reasoning: 'weil|deshalb|daher|bedeutet|der Grund',
    commitment: 'ich (?:werde|kümmere|übernehme|muss|schicke)',
    courtesy: 'danke|vielen Dank|hallo|willkommen|guten (?:Tag|Morgen)|tschüss',
  },
  pt: {
    filler: 'hã+|ahn+|hum+|é{2,}',
    opener: 'então|e|mas|bom(?=,)|bem(?=,)|tipo(?=,)|pois|agora',
    transition: 'passemos|próximo (?:tema|ponto|assunto)|a seguir|vamos (?:ver|falar)',
    emphasis: 'importante|principal|objetivo|chama-se|se chama|decidi\\p{L}+|combinamos',
    reasoning: 'porque|por isso|portanto|significa que|a razão',
    commitment: 'vou|fico de|tenho que',
    courtesy: 'obrigad[oa]|olá|bem-vind\\p{L}+|bom dia|tchau',
  },
  it: {
    filler: 'e+h+m*|mm+|uhm+',
    opener: 'allora|quindi|e|ma|dunque|cioè|ecco(?=,)|bene(?=,)|ora',
    transition: 'passiamo a\\p{L}*|prossimo (?:punto|argomento)|parliamo di|vediamo ora',
    emphasis: 'importante|fondamentale|principale|obiettivo|si chiama|deciso',
    reasoning: 'perché|perciò|significa che|il motivo|di conseguenza',
    commitment: 'mi occupo|ci penso io|devo|\\p{L}+[ei]rò',
    courtesy: 'grazie|ciao|benvenut[io]|buongiorno|arrivederci',
  },
  ru: {
    filler: 'э+(?:-э+)*|э+м+|мм+',
    opener: 'ну|итак|и|а|но|вот|значит|так(?=,)|короче|теперь',
    transition: 'перейд[её]м|следующ\\p{L}+ (?:тема|вопрос|пункт)|поговорим о|рассмотрим',
    emphasis: 'важн\\p{L}+|главн\\p{L}+|ключев\\p{L}+|цель|называ[ею]тся|решили',
    reasoning: 'потому что|поэтому|означает|причина|следовательно',
    commitment: 'я (?:сделаю|подготовлю|отправлю|проверю|займусь|напишу|буду|должна|должен)',
    courtesy: 'спасибо|здравствуйте|привет|добрый день|до свидания',
  },
  nl: {
    filler: 'e+h+m*|u+h+m*|hm+',
    opener: 'dus|en|maar|nou|ja|oké|goed(?=,)',
    transition:
      'volgende (?:punt|onderwerp)|we gaan (?:verder|door)|laten we (?:kijken|het hebben)',
    emphasis: 'belangrijk\\p{L}*|doel|heet|noemen we|besloten|afgesproken',
    reasoning: 'omdat|daarom|want|betekent|de reden',
    commitment: 'ik (?:zal|ga|moet|stuur|regel)',
    courtesy: 'bedankt|dank je|hallo|welkom|goedemorgen',
  },
  pl: {
    filler: 'yy+|ee+|hm+',
    opener: 'no|więc|i|a|ale|dobrze(?=,)|czyli|teraz',
    transition: 'przejdźmy|(?:następny|kolejny) (?:temat|punkt)|porozmawiajmy o',
    emphasis: '(?:naj)?ważn\\p{L}+|kluczow\\p{L}+|cel|nazywa\\p{L}*|zdecydowa\\p{L}+|ustaliliśmy',
    reasoning: 'ponieważ|dlatego|bo|oznacza|powód',
    commitment: 'zrobię|przygotuję|wyślę|sprawdzę|zajmę się|muszę',
    courtesy: 'dziękuję|dzień dobry|witam|cześć|do widzenia',
  },
  uk: {
    filler: 'е{2,}|е(?:-е)+|ем+|мм+',
    opener: 'ну|отже|і|а|але|от|так(?=,)|тепер',
    transition: 'перейд(?:емо|імо)|наступн\\p{L}+ (?:тема|питання|пункт)|поговоримо про|розглянемо',
    emphasis: 'важлив\\p{L}+|головн\\p{L}+|ключов\\p{L}+|мета|називається|вирішили',
    reasoning: 'тому|оскільки|бо|означає|причина',
    commitment: 'я (?:зроблю|підготую|надішлю|перевірю|займуся|напишу|буду|маю)',
    courtesy: 'дякую|вітаю|привіт|добрий день|до побачення',
  },
  sv: {
    filler: 'e+h+m*|ö+h+m*|hm+',
    opener: 'så(?=,)|och|men|alltså(?=,)|ja|okej',
    transition: 'nästa (?:punkt|ämne)|går vi vidare|vi går vidare|låt oss (?:prata|titta)',
    emphasis: 'viktig\\p{L}*|målet|kallas|beslutat|bestämt',
    reasoning: 'eftersom|därför|betyder|innebär|anledningen',
    commitment: 'jag (?:ska|kommer att|måste|skickar|fixar)',
    courtesy: 'tack|hej|välkomna|välkommen|god morgon',
  },
  cs: {
    filler: 'e+h+m*|ee+|hm+',
    opener: 'takže|no|a|ale|tak|dobře(?=,)|prostě|teď',
    transition: 'přejděme|přejdeme|další (?:téma|bod)|pojďme|podívejme se',
    emphasis: '(?:nej)?důležit\\p{L}+|klíčov\\p{L}+|hlavní|cíl|nazývá|rozhodli',
    reasoning: 'protože|proto|znamená|důvod\\p{L}*',
    commitment: 'udělám|připravím|pošlu|zkontroluji|zařídím|musím',
    courtesy: 'děkuji|díky|dobrý den|ahoj|vítejte|na shledanou',
  },
} satisfies Record<string, CueList>;
