"""The phrases that signal a habit, a detail or a device of style, in English and Hindi."""

from saywell.reflections.writers.builtin.move_cues import HINDI_NUMBER, NUMBER, PAST_TIME
from saywell.reflections.writers.builtin.transcript import compile_cues

HEDGE_CUES = compile_cues(r"maybe|i guess|probably|i suppose|i don't know|perhaps|shayad|शायद")
PREAMBLE_CUES = compile_cues(
    r"(?:i'm|i am) (?:going to|gonna) (?:talk|speak) about|i (?:want|would like) to talk about",
    r"that's a (?:good|great|tough|hard|interesting) question|(?:my|today's) topic is|let me think",
)
TRAILING_CUES = compile_cues(
    r"(?:so|and) yeah|yeah that's (?:about |pretty much )?(?:it|all)",
    r"that's (?:about|pretty much|basically) it|that's (?:it|all) i (?:guess|think|have)",
    r"or something|i guess|bas (?:itna|yahi)(?: hi)?|बस (?:इतना|यही)(?: ही)?",
)
CHAIN_CUES = compile_cues(r"and then|aur phir|और फिर")
NEXT_STEP_CUES = compile_cues(
    r"then|next|second|after that|finally|^(?:now|when|once)|phir|uske baad|फिर|उसके बाद"
)
POSSIBLE_SPEECH_CUES = compile_cues(
    r"said|says?|told|ask(?:ed|s)|answered|replied|shouted|(?:was|goes) like|kaha|bol\S+|कहा|बोल\S+"
)
SPEECH_CUES = compile_cues(
    r"(?:he|she|they|my \S+|the (?:man|woman|\S+er|doctor)) (?:just )?"
    r"(?:said|shouted|whispered|told me|asked me)",
    r"\S+ ne (?:kaha|bola)|(?:usne|unhone) (?:kaha|bola)|\S+ ने कहा|(?:उसने|उन्होंने) कहा",
)
LISTENER_CUES = compile_cues(r"you(?! know)|your|yourself|you'\w+|we|us|our|let's")
NUMBER_CUES = compile_cues(NUMBER, r"one|half|double|twice|dozen|million|lakh|crore")
# An amount of something, as opposed to an age, a date or a time of day.
QUANTITY_CUES = compile_cues(
    rf"(?<!\bat\s)(?<!\bin\s)(?:{NUMBER}|{HINDI_NUMBER})"
    r"(?! (?:\S+ )?(?:ago|back|old|o'clock|pehle)\b)"
    r"(?! (?:and|i|we|when|so|but|am|pm|things|parts|steps|reasons|rules)\b) \S+",
    r"\d\S*%|[$₹£€]\d\S*",
)
OUTCOME_CUES = compile_cues(
    r"saved|(?:we|i|that|it) cut|reduced|increased|doubled|halved|grew|dropped|fell|rose",
    r"went (?:up|down)|came down|bach(?:e|aye|aaye)|(?:kam|double) ho gay\S+|बचे|बचाए|कम हो ग\S+",
)
DEADLINE_CUES = compile_cues(
    r"tomorrow|tonight|(?:this|next) (?:week|weekend|month|evening)|agle \S+|अगले \S+",
    r"(?:this|next|on|by|until|is) (?:mon|tues|wednes|thurs|fri|satur|sun)day|kal se|कल से",
)
POSSIBLE_TIME_CUES = compile_cues(
    r"\S*days?|week\S*|months?|years?|tomorrow|tonight|morning|afternoon|evening|night|now|next",
    r"minutes?|hours?|before|after|when\S*|until|soon|once|by|lunch|summer|winter|term|quarter",
    r"\d\S*|\S+uary|march|april|may|june|july|august|\S+ber|diwali|christmas",
    r"aaj|kal|abhi|agl[aei]|din|haft[ae]|mahin[ae]|subah|shaam|raat|jab",
    r"आज|कल|अभी|अगल[ाेी]|दिन|हफ़?्त[ाे]|महीन[ाे]|सुबह|शाम|रात|जब",
)
REPLY_CUES = compile_cues(
    r"but|yet|still|however|though|although|even|except|actually|in fact|the truth|wrong|disagree",
    r"lekin|magar|par|phir bhi|लेकिन|मगर|पर|फिर भी",
)
CONSEQUENCE_CUES = compile_cues(
    r"because|since|or|otherwise|if|so|will|won't|\S+'ll|can|makes?|gets?|goes|ends? up|means",
    r"warna|nahi toh|kyunki|\S+(?:ega|egi|enge)|वरना|नहीं तो|क्योंकि|\S+(?:ेगा|ेगी|ेंगे)",
)
WORKED_CASE_CUES = compile_cues(
    r"example|instance|like|such as|imagine|suppose|let's say|say you|think of|i|my|one|half",
    NUMBER,
    PAST_TIME,
)
EXERCISE_CUES = compile_cues(
    r"try|practi[cs]e|exercise|test|your turn|have a go|next time|today|tonight|tomorrow|week\S*",
    r"karke|dekh\S+|aaj|kal|agli baar|करके|देख\S+|आज|कल|अगली बार",
)
STEP_MARKER_CUES = compile_cues(
    r"^(?:first|second|third|next)(?:ly)?(?! time)|(?<!since\s)then|after that|finally|lastly",
    r"sabse pe?a?hle|^phir|uske baad|सबसे पहले|^फिर|उसके बाद",
)
# Speech that is summarised, where the exact words could have been given.
INDIRECT_SPEECH_CUES = compile_cues(
    r"(?:asked|told|said|shouted|explained)(?: me| us| him| her| them)?"
    r" (?:that|whether|(?:if|where|what|why|how) (?:i|we|he|she|they))",
    r"(?:asked|told) (?:me|us) (?:not )?to",
)
CONTRAST_CUES = compile_cues(
    r"(?:is not|isn't) the same as|not (?:just|only|about) (?:\S+ ){1,5}(?:but|it's|it is)",
    r"can (?:\S+ ){1,4}but (?:\S+ )(?:can't|cannot)",
)
