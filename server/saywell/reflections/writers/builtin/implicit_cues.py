"""Words that may imply a move. Any one of them stops the writer from calling the move missing.

The lists are broad on purpose: a false "I didn't hear" costs more than a missed gap. A move that
can be made with any words, such as an offer or a turn, has no list and is never called missing.
"""

from saywell.reflections.writers.builtin.move_cues import (
    EMOTION,
    HINDI_NUMBER,
    IMPERATIVE,
    NUMBER,
    PAST_TIME,
)
from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.transcript import compile_cues

_PAST_VERB = r"(?:\w{3,}ed|was|were|had|went|saw|took|got|came|made|did|told|bought|left|found)"
_SECOND_PERSON = r"you(?:r|'\w+)?|aap\S*|tum\S*|आप\S*|तुम\S*"

IMPLICIT_CUES_BY_MOVE = {
    Move.CLAIM: compile_cues(
        r"definitely|absolutely|has to|have to|needs?|ask(?:ing)?|please|wondering|deserves?",
        r"i (?:\S+ )?(?:think|feel|say|want(?:ed)?|agree|love|hate|like)|i'd|would you",
        r"should(?:n't)?|must|ought|for me|let's|^(?:yes|no)|every time|wins?|beats?|no question",
        r"better|best|wors[et]|worth\S*|bad|wrong|right|waste|\S+rated|(?:un)?fair",
        r"(?:good|great)(?! question)",
        r"is (?:not )?(?:a|the|one of)|isn't|(?:un)?important|useless|essential|matters?",
        r"chahiye|behtar|sahi|galat|zaroori|चाहिए|बेहतर|सही|गलत|ज़रूरी|जरूरी",
        IMPERATIVE,
    ),
    Move.REASON: compile_cues(
        r"if|when|otherwise|without|gives?|makes?|lets?|helps?|saves?|keeps?|leaves?|pays?|gets?",
        r"since|reasons?|why|how|means|therefore|due to|causes?|that way|^(?:first|second)",
        r"so (?:that|i|you|we|it|it's|they)|too|more|cheaper|easier|expensive|costs",
        r"agar|warna|toh|is+i?liye|wajah|taaki|अगर|तो|इसलिए|इसीलिए|वजह|ताकि",
    ),
    Move.EXAMPLE: compile_cues(
        r"i have|i've|my|like|twice|say|such as|example|imagine|picture|once|think of|an? \S+ of",
        r"jaise|maine|mer[aie]|tha|thi|जैसे|मैंने|मेर[ाीे]|था|थी",
        IMPERATIVE,
        _PAST_VERB,
        PAST_TIME,
        NUMBER,
        HINDI_NUMBER,
    ),
    Move.ASK: compile_cues(
        r"i (?:need|hope|want)|i'd|we (?:should|need|can|could)|let(?:'s)?|please|ask(?:ing)?",
        r"tomorrow|today|tonight|this week(?:end)?|next (?:time|week)|try|join|start|vote",
        r"give (?:me|us|it)|(?:mon|tues|wednes|thurs|fri|satur|sun)day",
        r"karo|\S+iye|aaj|kal|चलो|करो|\S+िए|आज|कल",
        IMPERATIVE,
        _SECOND_PERSON,
    ),
    Move.COUNTERPOINT: compile_cues(
        r"but|yet|still|even|although|though|however|despite|of course|granted|whereas|while",
        r"others?|sides?|says?|argues?|claims?|downsides?|(?:dis)?advantages?|true|^(?:sure|yes)",
        r"i (?:agree|understand|know)|lekin|magar|par|halanki|maana|लेकिन|मगर|पर|हालांकि|माना",
    ),
    Move.STEPS: compile_cues(
        r"start\S*|begin\S*|before|once|after|when|until|now|first|second|next|then|steps?",
        r"pehle|phir|baad|पहले|फिर|बाद",
        IMPERATIVE,
    ),
    Move.NEED: compile_cues(
        r"have to|has to|without|miss\S*|lack\S*|stuck|slow|expensive|\S+n't|not|only|forg[eo]ts?",
        r"problems?|issues?|needs?|wants?|wish|hard|difficult|no|nobody|never|too|every|wast\S+",
        r"right now|have you ever|looking for|los[et]s?|hates?|bored|boring|tired|worr\S+|asks?",
        r"hours|nahin?|mushkil|नहीं|मुश्किल",
    ),
    Move.BENEFIT: compile_cues(
        r"will|would|can|could|\S+'ll|cheap|easy|quick|love|enjoy|feels?|gets?|stops?|never",
        r"sav\S+|helps?|faster|cheaper|easier|better|more|less|fewer|benefits?|free|means|cuts?",
        r"\S+(?:oge|ega|egi|enge)|\S+(?:ोगे|ेगा|ेगी|ेंगे)|aasa+n|sasta|आसान|सस्ता",
        _SECOND_PERSON,
    ),
    Move.FEELING: compile_cues(
        r"miss\S*|think of|thought|shak\S+|tears|fear|joy|surprised|amazing|horrible|want\S*",
        r"felt|feel\S*|laugh\S*|giggl\S*|cr(?:y|ied|ying)|lov\S+|hat(?:e|ed)|smil\S+|panic\S*",
        r"heart|my (?:legs|knees|hands|stomach|throat|face|mind)|scream\S*|sweat\S*|best|worst",
        r"laga|khush|gussa|dar|लगा|खुश|गुस्सा|डर",
        EMOTION,
    ),
}
