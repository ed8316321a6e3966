"""Closed-class word lists for English and Hindi, in normalised spelling."""

from saywell.reflections.words import split_words


def _parse_word_set(words: str) -> frozenset[str]:
    return frozenset(split_words(words))


FILLED_PAUSES = _parse_word_set("um umm uh uhh er erm ah hmm mm")

# Words that open a clause without adding to it.
LEAD_INS = FILLED_PAUSES | _parse_word_set(
    "and so well okay ok yeah yep basically actually anyway toh matlab haan achha acha aur "
    "तो मतलब हाँ हां अच्छा और"
)

SUBJECTS = _parse_word_set(
    "i i'm i've i'd i'll we we're we've we'd we'll they they're they've they'll he he's she she's "
    "it's that's there's here's you're you'll you've let's maine humne usne unhone मैं मैंने हमने उसने"
)
# These can also be objects, so they open a clause only in front of one of `FINITE_VERBS`.
AMBIGUOUS_SUBJECTS = _parse_word_set("you it there this that")
FINITE_VERBS = _parse_word_set(
    "is was are were has have had can can't could will won't would should don't doesn't didn't "
    "get need want takes costs means makes gives saves helps"
)
CLAUSE_OPENERS = _parse_word_set(
    "but because although however suddenly finally firstly secondly please imagine "
    "lekin kyunki kyonki kyuki isliye agar toh phir achanak लेकिन क्योंकि इसलिए अगर तो फिर अचानक"
)
_OPENING_PHRASE_LIST = (
    "then, for example, for instance, last year, last month, last week, one day, when i was, "
    "some people, the problem, the reason, the biggest, think of, think about, my idea, "
    "first you, next you, once you, if you, in short, since then, can we, look at, make sure, "
    "maybe some, maybe the, nobody, yeah, ek din, ek baar"
)
OPENING_PHRASES = tuple(f"{phrase} " for phrase in _OPENING_PHRASE_LIST.split(", "))
DETERMINERS = _parse_word_set("the a an my our your his her their every")
COORDINATORS = _parse_word_set("and so or aur और")
# Hindi clauses end on the verb.
HINDI_FINAL_VERBS = _parse_word_set(
    "hai hain tha thi hoon hun chahiye hoga hogi karo kijiye dijiye dekho "
    "है हैं था थी थे हूँ हूं चाहिए होगा होगी करो कीजिए दीजिए"
)
# Any of these marks a take as Hindi. A run of Hindi instructions can lack every final verb.
HINDI_MARKERS = HINDI_FINAL_VERBS | _parse_word_set("aur phir pehle mein और फिर पहले में")
PREPOSITIONS = _parse_word_set(
    "of to in on at for with from by about into onto over under through between without as than"
)
SUBORDINATORS = _parse_word_set(
    "that which who whom whose when where while if unless until since before after what why how "
    "whether ki jo jab कि जो जब"
)
# Verbs and adverbs that a subordinate clause follows directly.
CLAUSE_INTRODUCERS = _parse_word_set(
    "think thought believe know knew feel felt guess mean say said says realised realized learned "
    "learnt hope suppose sure then now like maybe honestly first second next reason thing time "
    "day year week month morning night ago later way example instance end everything all do did"
)
# A quotation that ends on one of these words sounds cut off.
INCOMPLETE_ENDINGS = (
    LEAD_INS
    | SUBJECTS
    | CLAUSE_OPENERS
    | COORDINATORS
    | PREPOSITIONS
    | SUBORDINATORS
    | _parse_word_set(
        "a an the my your our their his its is was are were am be been has have had can could "
        "will would should must very really just like some every not don't didn't gonna "
        "ek ka ke mera meri mere bahut एक का के मेरा मेरी मेरे बहुत"
    )
)

STOP_WORDS = (
    INCOMPLETE_ENDINGS
    | AMBIGUOUS_SUBJECTS
    | FINITE_VERBS
    | HINDI_FINAL_VERBS
    | CLAUSE_INTRODUCERS
    | _parse_word_set(
        "me him her us them these those here out up down off back again also too only even still "
        "ever never always often more most much many any each other others another same such own "
        "one two three both few lot lots bit little kind sort kinda thing things stuff something "
        "anything nothing someone somebody anyone everyone everybody nobody people person yes no "
        "does doing done being having got gets getting go goes going gone went come comes came "
        "make made making take took taking give gave put use used using see saw seen look let "
        "tell told ask asked try wanted wanna might may good great better best bad big small new "
        "old right last long around away once yourself myself isn't wasn't aren't wouldn't "
        "couldn't shouldn't haven't you'd what's who's probably obviously pretty quite rather "
        "able during within days years times today talk thank thanks alright "
        "main mai mein hum tum aap woh wo yeh ye ko se par pe bhi nahi nahin kya kuch koi sab "
        "apna apni apne mujhe humein uska uski uske iska iski iske usko kar karna karne karte "
        "karta karti kiya hota hoti hote hua hui ho raha rahi rahe gaya gayi gaye liye wala wali "
        "wale sakta sakte sakti lagta jata jaata jaate baad pehle saath yaar baat aisa jaise "
        "kaise abhi sirf zyada thoda diya liya aapko aapka aapki unka unko "
        "में हम तुम आप वो वह यह ये की को से पर भी नहीं क्या कुछ कोई सब अपना अपनी अपने मुझे हमें "
        "कर करना करने करते करता किया होता होती होते हुआ हो रहा रही रहे गया गई लिए सकता सकते "
        "लगता जाता बाद पहले साथ बात जैसे आपको"
    )
)

# Words with which a prompt sets its task, as opposed to naming its subject.
INSTRUCTION_WORDS = _parse_word_set(
    "persuade convince argue defend teach explain pitch present describe recall show coach guide "
    "help sell offer outline pick choose recommend answer story favourite favorite matters worth "
    "case share walk words introduce propose minute minutes"
)

VAGUE_WORDS = _parse_word_set("thing things stuff something whatever cheez cheezein चीज़ चीज")
GROUP_WORDS = _parse_word_set("we we're we've we'd we'll us our hum humne हम हमने")
FIRST_PERSON_WORDS = _parse_word_set("i i'm i've i'd i'll me my myself maine mujhe मैं मैंने मुझे")
SECOND_PERSON_WORDS = _parse_word_set(
    "you you're you've you'd you'll your yourself aap aapko aapka aapki tum आप आपको आपका तुम"
)
