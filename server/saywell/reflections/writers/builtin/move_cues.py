"""The explicit cues of each rhetorical move, in English and Hindi.

A cue here is precise enough to tell the speaker that the move was made.
"""

import re
from dataclasses import dataclass

from saywell.reflections.writers.builtin.moves import Move
from saywell.reflections.writers.builtin.transcript import TAKE_START, compile_cues


@dataclass(frozen=True)
class MoveCues:
    pattern: re.Pattern[str]
    # The range of positions, as fractions of the words, in which a cue counts.
    earliest_position: float = 0.0
    latest_position: float = 1.0


NUMBER = (
    r"(?:[$₹£€]?\d\S*|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen"
    r"|(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)(?:-\S+)?|hundred|thousand)"
)
# Omits "ek", which is also the article, and "do", which is also an English word.
HINDI_NUMBER = (
    r"(?:teen|chaar|paanch|aath|das|pandrah|bees|tees|chalis|pachas|sau|hazaar"
    r"|तीन|चार|पाँच|पांच|आठ|दस|बीस|तीस|पचास|सौ|हज़ार|हजार)"
)
PAST_TIME = (
    r"(?:last (?:year|month|week|weekend|summer|winter|night|diwali|\w{3,6}day)"
    rf"|(?:{NUMBER}|a|a few|a couple of|many|some) (?:years?|months?|weeks?|days) (?:ago|back))"
)
_ANECDOTE_OPENERS = (
    rf"{PAST_TIME} (?:i|we|my|our)",
    rf"when i was (?:{NUMBER}|a|in|at|about|young|little)",
    r"ek baar (?:main|maine|mere|meri|hum)|pichh?le (?:saal|mahine|hafte)|saal pehle",
    r"एक बार (?:मैं|मैंने|मेरे|मेरी|हम)|पिछले (?:साल|महीने|हफ्ते|हफ़्ते)|साल पहले",
)
EMOTION = (
    r"(?:nervous|scared|afraid|terrified|embarrassed|ashamed|proud|relieved|angry|furious|excited"
    r"|shocked|guilty|lonely|helpless|grateful|happy|sad|worried|upset|stupid|awful|terrible)"
)
IMPERATIVE = (
    r"^(?:just |now |then )?(?:put|take|add|pour|open|pick|choose|hold|write|stand|get|grab|go|come"
    r"|book|call|buy|keep|let|give|make|set|turn|find|cut|mix|press|place|send|bring|leave|stop)"
)

CUES_BY_MOVE = {
    Move.CLAIM: MoveCues(
        compile_cues(
            r"^(?:yes|no) i (?:think|believe|don't think)",
            r"for me it(?:'s| is| has to be)|i(?:'m| am) (?:going with|convinced|against|all for)",
            r"i(?:'d| would) (?:say|argue|go with|go for)|we (?:really )?need to",
            r"i (?:really |strongly |honestly |firmly |do )?believe|in my (?:opinion|view)",
            r"my (?:answer|view|position|pick|choice|vote) is",
            r"i(?:'d| would) (?:choose|pick|rather)",
            r"(?:you|we|everyone|everybody|people) (?:really |all )?(?:should|ought to|must)",
            r"i (?:think|feel) (?:\S+ ){1,7}(?:should|better|best|worth|matters?|wrong|important)",
            r"is (?:a waste of|overrated|underrated|a (?:bad|good|terrible) idea)|^i want you to",
            r"i (?:prefer|disagree|recommend)|matters more|is better than|are better than",
            r"mujhe lagta hai|mere (?:hisaab|hisab|khayal) se|mera man+a hai|\S+n[aie] chahiye",
            r"मुझे लगता है|मेरे (?:हिसाब|ख्याल) से|मेरा मानना है|\S+न[ाीे] चाहिए",
        ),
    ),
    Move.REASON: MoveCues(
        compile_cues(
            r"because|(?:the|one|another|my) (?:\S+ )?reason (?:is|why)",
            r"k(?:yu|yo|yun|yon)ki|wajah (?:yeh? )?hai|क्योंकि|क्यूंकि|वजह (?:यह |ये )?है",
        ),
    ),
    Move.EXAMPLE: MoveCues(
        compile_cues(
            r"^my (?:friend|brother|sister|cousin|colleague|neighbour|manager|uncle|aunt)",
            r"in (?:19|20)\d\d|yesterday|take my \S+|i once|one time (?:i|we|my)|a friend of mine",
            r"^like i (?:told|had|was|went|saw)|(?:another|one|an) example is",
            r"for (?:example|instance)|let's say|^(?:imagine|suppose|say you)|i remember",
            r"maan (?:lo|lijiye)|example ke liye|jaise ki|मान (?:लो|लीजिए)|उदाहरण के लिए|जैसे कि",
            r"ek din (?:main|maine|mer[aie])|एक दिन (?:मैं|मैंने|मेर[ाीे])",
            *_ANECDOTE_OPENERS,
        ),
    ),
    Move.ASK: MoveCues(
        compile_cues(
            r"(?:would|could|can) you (?:be willing|give|help|try|join|come|write|consider)",
            r"^give me|i(?:'d| would) love (?:for )?you to|all i(?:'m| am)? ask(?:ing)? is",
            r"do me a favou?r|how about (?:we|you)|why (?:don't (?:we|you)|not try)",
            r"^come (?:over|with|along|and|to)|^let me (?:do|try|have|run)|i'd like \S+ minutes",
            r"shall we|chal(?:o|iye)",
            r"i(?:'m| am) asking|i (?:ask|urge|invite) you|my ask",
            r"i(?:'d like| would like| want| need) you to",
            r"please|can we|^(?:let's|just try|try|join|give (?:it|me|us) a|sign up|will you)",
            r"(?:i'm|i am|we're|we are) (?:now )?looking for",
            r"(?:try|shuru|start) (?:karo|kijiye)|(?:karke|kar ke) dekh(?:o|iye)",
            r"dijiye|दीजिए",
            r"करके (?:देखो|देखिए)|(?:शुरू|ट्राई|कोशिश) (?:करो|कीजिए)",
        ),
        earliest_position=0.55,
    ),
    Move.COUNTERPOINT: MoveCues(
        compile_cues(
            r"i'll give you that|i (?:get|understand|agree) that|don't get me wrong|fair enough",
            r"(?:some|many|other) people (?:\S+ )?(?:say|think|argue|feel|believe|prefer|worry)",
            r"you (?:might|may|could) (?:say|think|argue|worry)|on the other hand|to be fair",
            r"i (?:admit|accept)|admittedly|it's true that|critics|i know (?:some|what you)",
            r"will tell you that|(?:have|has) a point",
            r"you(?:'re| are) probably (?:worried|thinking)",
            r"aap (?:kahenge|sochenge)|आप (?:कहेंगे|सोचेंगे)",
            r"log (?:kehte|kahte|bolte|sochte|kahenge)|d(?:u|oo)sri taraf",
            r"लोग (?:कहते|बोलते|सोचते|कहेंगे)|दूसरी तरफ",
        ),
    ),
    Move.CONCLUSION: MoveCues(
        compile_cues(
            r"at the end of the day|all in all|so overall",
            r"(?:that's|that is|this is) why|in (?:short|conclusion|summary)|to (?:sum|recap)",
            r"bottom line|the (?:main|key) (?:thing|point)|(?:so|just) remember|^remember",
            r"is+i?liye|yaad rakh(?:o|na|iye)|इसलिए|इसीलिए|याद (?:रखो|रखना|रखिए)",
        ),
        earliest_position=0.75,
    ),
    Move.STEPS: MoveCues(
        compile_cues(
            r"(?:has|are) (?:two|three|four) (?:parts|steps|rules|things)|the first thing",
            r"^first(?:ly)?|first (?:step|you)|step (?:one|1)|^(?:start|begin) (?:by|with)",
            r"sabse pe?a?hle|सबसे पहले",
            rf"{TAKE_START}{IMPERATIVE}",
        ),
        latest_position=0.7,
    ),
    Move.ANALOGY: MoveCues(
        compile_cues(
            r"think of (?:\S+ ){1,3}(?:as|like)|(?:works|a bit|exactly|is just) like (?:a|an)",
            r"the same way (?:that|you|a)|ki tarah|की तरह",
        ),
    ),
    Move.PITFALL: MoveCues(
        compile_cues(
            r"you (?:shouldn't|should never|don't want to|must not)|(?:do not|try not to) \S+",
            r"(?:common|biggest|usual|one) mistake|be careful|watch out|^(?:don't|never|avoid)",
            r"make sure|the trick is|dhyan rakh(?:o|na|iye)|galti|ध्यान (?:रखो|रखना|रखिए)|गलती",
        ),
    ),
    Move.NEED: MoveCues(
        compile_cues(
            r"there(?:'s| is) no(?:where| place| way)|(?:takes?|costs?) (?:forever|too)",
            r"(?:you|people|we) (?:\S+ )?have to (?:wait|take|walk|travel|drive|queue|pay)",
            r"(?:our|biggest|real) problem|the problem (?:is|was|with)",
            r"struggles? (?:to|with)|tired of|frustrat\S+",
            r"(?:we|you|people|they) (?:\S+ )?(?:waste|lose)|(?:is|gets|are) (?:wasted|thrown)",
            r"problem (?:yeh? )?hai|dikkat|pareshani|दिक्कत|परेशानी|समस्या",
        ),
        latest_position=0.7,
    ),
    Move.OFFER: MoveCues(
        compile_cues(
            r"with (?:our|my) (?:system|app|service|product|tool|plan)",
            r"i(?:'d| would) (?:open|start|build|set up)|let me introduce|i can offer",
            r"(?:my|our|the) (?:idea|solution|proposal|plan|fix) is|i(?:'m| am)? propos(?:e|ing)",
            r"we(?:'ve| have)? (?:built|created|designed) an?|what if we|i (?:suggest|recommend)",
            r"i(?:'m| am) an? (?:\S+ ){0,2}(?:analyst|engineer|developer|designer|teacher|manager)",
            r"what i bring|(?:mera|hamara) (?:idea|plan|solution)|(?:मेरा|हमारा) (?:आइडिया|सुझाव)",
        ),
    ),
    Move.BENEFIT: MoveCues(
        compile_cues(
            r"you(?:'ll| will) (?:never|feel|have|be able)|(?:aap|tum) (?:\S+ ){1,4}\S+oge",
            r"(?:would|will|can|could|it|that|this|you|we)(?:'d|'ll)? saves?",
            r"(?:which|that|this) means (?:you|we)|so (?:that )?you (?:can|never|don't)",
            r"you(?:'ll| will) (?:get|gain) (?:a|an|more|your)|the benefit",
            rf"(?:cuts?|reduce[sd]?|increase[sd]?|grew|raise[sd]?) (?:\S+ ){{1,3}}by {NUMBER}",
            rf"(?:went up|went down|dropped|fell|rose|grew) by (?:{NUMBER}|half)",
            r"fa+yda|bach(?:ega|egi|enge)|फायदा|फ़ायदा|बचेगा|बचेंगे",
        ),
    ),
    Move.SETTING: MoveCues(
        compile_cues(
            r"(?:this|it) (?:happened|was) (?:at|in|on|during|when|back)|at my first|back in \S+",
            r"^(?:i was|we were) (?:on|in|at) (?:a|an|the|my)",
            r"lived (?:\S+ ){0,2}(?:next|downstairs|upstairs|across|opposite)|i grew up",
            PAST_TIME,
            *_ANECDOTE_OPENERS,
            r"in (?:19|20)\d\d|it was (?:my first|a \S+ (?:morning|evening|night|day|afternoon))",
            r"(?:in|on|during) my (?:first|second|final|last) (?:year|day|week|job|month)",
            rf"i was (?:around|about|only|just) {NUMBER}|^it was (?:raining|snowing|midnight|late)",
            r"jab main|bachpan mein|जब मैं|बचपन में",
        ),
        latest_position=0.35,
    ),
    Move.TURN: MoveCues(
        compile_cues(
            r"accidentally|i (?:noticed|reali[sz]ed|discovered)|went wrong|out of the blue",
            r"suddenly|all of a sudden|out of nowhere|but then|that's when|that was when",
            r"(?:it )?turn(?:ed|s) out|to my surprise|then i reali[sz]ed|until one",
            r"^(?:then )?one day",
            r"achanak|tabhi|lekin phir|ek din|अचानक|तभी|लेकिन फिर|एक दिन",
        ),
        earliest_position=0.1,
        latest_position=0.85,
    ),
    Move.FEELING: MoveCues(
        compile_cues(
            r"i (?:just )?went (?:cold|red|blank|numb)|i couldn't (?:believe|breathe|sleep)",
            rf"i (?:was|felt|got) (?:so |really |very |completely |a bit )?{EMOTION}",
            r"i (?:panicked|froze|cried)|my (?:heart|hands|stomach) (?:was|were|sank|dropped)",
            r"dar (?:lag|gaya|gayi)|ghabra|sharam|khushi hui|डर (?:लग|गया|गई)|घबरा|शर्म|खुशी हुई",
        ),
    ),
    Move.ENDING: MoveCues(
        compile_cues(
            r"now i (?:always|never)|i still (?:think|remember|have|keep)",
            r"i(?:'ll| will) never forget|^(?:these days|whenever) i|the lesson (?:is|was)",
            r"since (?:then|that day)|ever since|from (?:that day|then on)|to this day|in the end",
            r"i (?:learned|learnt)|taught me|looking back",
            r"us din (?:se|ke baad)|tab se|maine seekha|aaj bhi|उस दिन (?:से|के बाद)|तब से|मैंने सीखा",
        ),
        earliest_position=0.65,
    ),
}
