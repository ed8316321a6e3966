"""The phrases that signal a habit or a device of style, in English and Hindi."""

from saywell.reflections.writers.builtin.move_cues import NUMBER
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
FIGURE_CUES = compile_cues(
    rf"(?:{NUMBER} ){{1,3}}(?:percent|rupees|dollars|pounds|lakh|crore|million|minutes|hours"
    r"|kilos|kilometres|kilometers|miles|ghante|rupaye)",
    r"\d\S*%|[$₹£€]\d\S*",
)
CONTRAST_CUES = compile_cues(
    r"(?:is not|isn't) the same as|not (?:just|only|about) (?:\S+ ){1,5}(?:but|it's|it is)",
    r"can (?:\S+ ){1,4}but (?:\S+ )(?:can't|cannot)",
)
