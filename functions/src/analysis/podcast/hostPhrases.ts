import type { LanguageCode } from '@cuebook/core/languages';

/** The only words of an extractive script that are not the source's. `%s` stands for a title. */
interface HostPhrases {
  welcome: string;
  firstSection: string;
  /** Used in turn. */
  nextSections: string[];
  farewell: string;
}

function definePhrases(
  welcome: string,
  firstSection: string,
  nextSections: string[],
  farewell: string,
): HostPhrases {
  return { welcome, firstSection, nextSections, farewell };
}

// prettier-ignore
export const HOST_PHRASES: Record<LanguageCode, HostPhrases> = {
  en: definePhrases("Welcome. Today we're going through “%s”.", "Let's start with “%s”. What do we need to know?", ['Next comes “%s”. What stood out?', 'That brings us to “%s”. What matters here?', "Then there's “%s”. What's the main point?"], "That's the recap. Thanks for listening."),
  zh: definePhrases('欢迎收听。今天我们来回顾“%s”。', '先从“%s”说起。有哪些要点？', ['接下来是“%s”。重点是什么？'], '今天的回顾就到这里，感谢收听。'),
  ja: definePhrases('ようこそ。今回は「%s」を振り返ります。', 'まずは「%s」です。要点は何でしょう？', ['次は「%s」です。大事な点は何でしょう？'], '振り返りは以上です。お聞きいただきありがとうございました。'),
  ko: definePhrases('환영합니다. 오늘의 주제는 “%s”입니다.', '첫 번째는 “%s”입니다. 핵심이 뭔가요?', ['다음은 “%s”입니다. 무엇이 중요한가요?'], '오늘 정리는 여기까지입니다. 들어 주셔서 감사합니다.'),
  es: definePhrases('Te damos la bienvenida. Hoy repasamos «%s».', 'Empecemos por «%s». ¿Qué hay que saber?', ['Pasemos a «%s». ¿Qué es lo importante?'], 'Hasta aquí el repaso. Gracias por escuchar.'),
  fr: definePhrases('Bienvenue. Aujourd’hui, nous revenons sur « %s ».', 'Commençons par « %s ». Que faut-il savoir ?', ['Passons à « %s ». Que faut-il retenir ?'], 'C’est la fin de ce résumé. Merci de votre écoute.'),
  de: definePhrases('Willkommen. Heute geht es um „%s“.', 'Beginnen wir mit „%s“. Was muss man wissen?', ['Weiter geht es mit „%s“. Worauf kommt es an?'], 'Das war die Zusammenfassung. Danke fürs Zuhören.'),
  pt: definePhrases('Boas-vindas. Hoje vamos rever “%s”.', 'Vamos começar por “%s”. O que é preciso saber?', ['Agora vem “%s”. O que é mais importante?'], 'Este foi o resumo. Agradecemos por ouvir.'),
  it: definePhrases('Benvenuti. Oggi ripercorriamo «%s».', 'Cominciamo da «%s». Che cosa c’è da sapere?', ['Passiamo a «%s». Qual è il punto principale?'], 'Il riepilogo finisce qui. Grazie per l’ascolto.'),
  ru: definePhrases('Добро пожаловать. Сегодня наша тема — «%s».', 'Начнём с раздела «%s». Что нужно знать?', ['Следующий раздел — «%s». Что здесь главное?'], 'На этом обзор окончен. Спасибо, что слушали.'),
  ar: definePhrases('أهلاً بكم. نراجع اليوم «%s».', 'لنبدأ بموضوع «%s». ما الذي يجب أن نعرفه؟', ['ننتقل إلى «%s». ما أهم نقطة هنا؟'], 'كان هذا ملخصنا. شكراً لاستماعكم.'),
  hi: definePhrases('आपका स्वागत है। आज का विषय है “%s”।', 'शुरुआत करते हैं “%s” से। क्या जानना ज़रूरी है?', ['अगला विषय है “%s”। इसमें मुख्य बात क्या है?'], 'यह था आज का सार। सुनने के लिए धन्यवाद।'),
  id: definePhrases('Selamat datang. Hari ini kita mengulas “%s”.', 'Kita mulai dengan “%s”. Apa yang perlu diketahui?', ['Berikutnya “%s”. Apa poin utamanya?'], 'Sekian ringkasannya. Terima kasih sudah mendengarkan.'),
  ms: definePhrases('Selamat datang. Hari ini kita mengulas “%s”.', 'Kita mulakan dengan “%s”. Apakah yang perlu diketahui?', ['Seterusnya “%s”. Apakah isi utamanya?'], 'Sekian ringkasannya. Terima kasih kerana mendengar.'),
  vi: definePhrases('Chào mừng các bạn. Hôm nay chúng ta điểm lại “%s”.', 'Hãy bắt đầu với “%s”. Cần biết điều gì?', ['Tiếp theo là “%s”. Ý chính là gì?'], 'Phần tóm tắt đến đây là hết. Cảm ơn các bạn đã lắng nghe.'),
  th: definePhrases('ยินดีต้อนรับ วันนี้เราจะมาทบทวนเรื่อง “%s”', 'เริ่มกันที่ “%s” มีอะไรที่ควรรู้บ้าง', ['ต่อไปคือ “%s” ประเด็นสำคัญคืออะไร'], 'จบการสรุปเพียงเท่านี้ ขอบคุณที่รับฟัง'),
  tr: definePhrases('Hoş geldiniz. Bugünkü konumuz “%s”.', '“%s” ile başlayalım. Neyi bilmemiz gerekiyor?', ['Sıradaki konu “%s”. Burada önemli olan ne?'], 'Özetimiz bu kadar. Dinlediğiniz için teşekkürler.'),
  nl: definePhrases('Welkom. Vandaag bespreken we “%s”.', 'We beginnen met “%s”. Wat moeten we weten?', ['Dan nu “%s”. Wat is het belangrijkste?'], 'Dat was de samenvatting. Bedankt voor het luisteren.'),
  pl: definePhrases('Witamy. Dzisiejszy temat to „%s”.', 'Na początek „%s”. Co trzeba wiedzieć?', ['Kolejny temat to „%s”. Co jest tu najważniejsze?'], 'To koniec podsumowania. Dziękujemy za uwagę.'),
  uk: definePhrases('Вітаємо. Сьогодні наша тема — «%s».', 'Почнімо з розділу «%s». Що треба знати?', ['Наступний розділ — «%s». Що тут головне?'], 'На цьому огляд завершено. Дякуємо, що слухали.'),
  sv: definePhrases('Välkommen. I dag går vi igenom ”%s”.', 'Vi börjar med ”%s”. Vad behöver vi veta?', ['Härnäst kommer ”%s”. Vad är viktigast?'], 'Det var sammanfattningen. Tack för att du lyssnade.'),
  cs: definePhrases('Vítejte. Dnešním tématem je „%s“.', 'Začneme tématem „%s“. Co je třeba vědět?', ['Dalším tématem je „%s“. Co je tu hlavní?'], 'To je konec shrnutí. Děkujeme za poslech.'),
};
