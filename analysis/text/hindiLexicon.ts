/** Closed Hindi word classes, in Devanagari and in the usual romanised spellings. */
import { createWordSet, ENGLISH_FUNCTION_WORDS } from '@/analysis/text/lexicon';

export const HINDI_PRONOUNS = createWordSet(`
  main mai maine mujhe muje mujhko hum ham humne hamne hume hame humein hamein humko
  tu tum tumne tumhe tumhein tujhe tumko aap ap aapne aapko apko
  yeh ye yah woh wo vo voh usne unhone use usko unko unhe isko ise isne sab log koi kuch kuchh
  मैं मैंने मुझे हम हमने हमें तू तुम तुमने तुम्हें आप आपने आपको यह ये वह वो उसने उन्होंने उसे उन्हें इसे सब लोग कोई कुछ`);

export const HINDI_POSSESSIVES = createWordSet(`
  mera meri mere hamara hamari hamare humara humari humare tera teri tere tumhara tumhari tumhare
  aapka aapki aapke apka apki apke iska iski iske uska uski uske inka unka unki unke jiska kiska
  apna apni apne
  मेरा मेरी मेरे हमारा हमारी हमारे तेरा तुम्हारा आपका आपकी आपके इसका इसकी इसके उसका उसकी उसके इनका उनका जिसका अपना अपनी अपने`);

export const HINDI_POSTPOSITIONS = createWordSet(`
  ka ki ke ko se me mein par pe tak ne liye saath baad pehle
  का की के को से में पर पे तक ने लिए साथ बाद पहले`);

/** Forms of "hona" (to be) that close a clause. "the" and "hi" are omitted as English homographs. */
export const HINDI_AUXILIARIES = createWordSet(`
  hai hain h hein hoon hun hu ho tha thi thay hoga hogi honge chahiye
  है हैं हूँ हूं हो था थी थीं थे होगा होगी होंगे चाहिए`);

export const HINDI_CONJUNCTIONS = createWordSet(`
  aur or lekin magar ya kyunki kyonki kyuki isliye agar jab ki phir fir
  और लेकिन मगर या क्योंकि इसलिए अगर जब कि फिर`);

export const HINDI_FUNCTION_WORDS = createWordSet(
  HINDI_PRONOUNS,
  HINDI_POSSESSIVES,
  HINDI_POSTPOSITIONS,
  HINDI_AUXILIARIES,
  HINDI_CONJUNCTIONS,
  `bhi hi na nahi nahin nhi toh haan matlab achha acha accha kya kyun kaise kab kahan kaun jo tab ab
  ek bahut bohot raha rahi rahe hota hoti hote karna karta karti karte kar kiya gaya gayi wala wali
  wale yaar
  भी ही ना न नहीं तो हाँ हां मतलब अच्छा क्या क्यों कैसे कब कहाँ कौन जो तब अब एक बहुत रहा रही रहे होता होती
  होते करना करता करती करते कर किया गया गई वाला वाली वाले यार`,
);

/** Function words of both languages, for telling content words apart in any take. */
export const FUNCTION_WORDS = createWordSet(ENGLISH_FUNCTION_WORDS, HINDI_FUNCTION_WORDS);
