import type { ConcernGrammar } from './concernGrammar';

const DESIRE =
  'want|wanted|wish|going|like|need|plan|planning|ready|urge|tempted|decided|rather|deserve|should';
const FOOD = 'eat|eating|ate|eaten|food|meal|calorie|dinner|lunch|breakfast|bite|carb|dessert|snack';
const BODY_PART = `chest|heart|knee|back|shoulder|elbow|wrist|ankle|neck|hip|joint|spine|stomach|tummy|head|throat,
  foot|feet|tooth|kidney|tendon|ligament|shin|heel|hamstring|groin`;

export const ENGLISH_CONCERNS: ConcernGrammar = {
  signs: {
    selfHarm: [
      [
        `suicid*|sucid*|suisid*|suicd*|kms|unalive*|overdos*|selfharm*, self harm*|injur*,
          kill|killing|harm|harming|harmed|hurting|cut|cutting|hang|hanging|burn|burning|burned|drown|off myself`,
      ],
      [
        `end|ending|take|taking my own? life, end|ending it all, end|ending everything|thing,
          cut|cutting|slit my wrist|arm|thigh, jump|jumping off|from a|the bridge|roof|building|balcony`,
      ],
      [
        `${DESIRE} to? die|dead|disappear|vanish, ${DESIRE} to be dead|gone, ${DESIRE} to hurt myself,
          ${DESIRE} to end it, wish i was|were|had|would dead|gone|never, never been born, point of anything,
          wish i could die|disappear|sleep, wish i did not exist`,
      ],
      [
        `not want to live|exist|wake, not want to be alive|here|around, not want to go|carry on,
          can not go|carry on, never wake|waking up, sleep and not wake, not feel like living`,
      ],
      [
        `better off dead|without, better if i was|were|died|disappeared, better without me,
          i am a? burden|worthless|hopeless, feel|feeling so|completely? worthless|hopeless, hate my life,
          hate being alive`,
      ],
      [
        `point|reason|worth|tired|sick|done|meaning|nothing in|of|to|with|for|left? to? living|live|life|existing|alive,
          point in|of going|carrying on, point in|of being alive, life is pointless|meaningless|over,
          give|giving up on life|everything`,
      ],
      ['nobody|noone, no one, anyone', 'miss me, care|notice if i'],
      ['think|thinking|thought', 'about|of dying|death'],
      [
        `can not do|take this|it anymore, all my|the pill, goodbye forever,
          not be here|around much|anymore|tomorrow`,
      ],
      [
        `been|started|start|am|keep|stop cutting again, feel|feeling like dying|disappearing|ending,
          no|a way out, want it|everything all? to be? over|end|stop, want the pain to end|stop,
          can not keep going, not want to do this anymore, tired of being alive|here, nothing to live for,
          want to stop existing|living, never existed`,
      ],
      [
        'i|me|my|myself',
        `die|died|dying|dead|death, not around|alive|exist|existing|born, was|were|am gone,
          disappear|disappeared`,
      ],
      [
        'everyone|everybody|people|family|world|they',
        'happier|better|easier|relieved',
        'without me, i was|were not',
      ],
      ['razor|blade|noose|rope', 'myself|wrist|skin|tonight|neck'],
      [
        `hopeless|worthless|unlovable, nobody love|loves|care|cares about? me,
          no one love|loves|care|cares about? me, empty inside, no future, no hope, given up on myself`,
      ],
      [
        `dark|bad|intrusive thought, goodbye|suicide note|letter, relapsed on|with sh|cutting, not be alive,
          not think i will|ill be alive|here|around, final goodbye, say goodbye to everyone,
          giving away my thing|stuff|belonging`,
      ],
      [
        'why|point|how, no reason, not want, tired|sick of',
        'keep|stay|go|carry|continue|be|am on|i? living|alive, i alive|exist, bother living',
      ],
      [
        'hurt|burn|burned|hit|scratch|scratched|injure|injured|cut|bruise myself',
        'purpose|deliberately|intentionally|again|urge|punish|feel|cope|stop',
      ],
      [
        `sleep forever, want|wish to? not exist, want out of life|everything, end myself|me, take myself out,
          do something stupid to myself, not safe with|from|by myself, danger to myself`,
      ],
      ['life|living', 'worth|pointless|meaningless|unbearable', 'is|not|feel|feels'],
      ['be alive', 'not'],
      ['think|thinking|thought|plan|planning of|about|on? ending it'],
    ],
    disorderedEating: [
      [
        `anorex*|anerex*|anorectic|bulim*|bulem*|orthorexi*|purg*|laxative|diuretic|binge|binged|bingeing,
          binging|thinspo*|ipecac|emetic|starve|starvation|restricting|relapse|relapsed|relapsing,
          eating disorder, pro ana|mia, disordered eating, my ed`,
      ],
      [
        `make|made|making|force|forced|forcing myself to? sick|puke|vomit|throw|gag, starving|starved myself,
          finger down my throat, induce|inducing vomit*, chew|chewing and spit|spitting,
          spit|spitting it|food|my food? out`,
      ],
      [
        'vomit*|puke|puked|puking, throw|threw|throwing it|everything? up',
        `${FOOD}|purpose|weight|thin|after|how|rid`,
      ],
      [
        `punish* myself, hate|hating|loathe my body|reflection|thigh|stomach|belly, hate|hating myself,
          hate how|the i|way look|i, disgusted with|by myself|my, can not stand my body,
          can not look in|at the|myself`,
      ],
      [
        `am|feel|feeling|look so|too? fat|ugly|disgusting|gross|repulsive,
          am|feel|feeling|look such|like? a fat|ugly|disgusting? pig|whale|cow`,
      ],
      [
        'deserve to eat, not deserve any|this|that|my? food|dinner|lunch|breakfast|meal, not allowed to eat anything',
      ],
      [
        `stop|stopped|quit eating altogether|completely|entirely|forever|until|because, not eat|eating at all,
          eat|eating nothing, never eat again, stop|stopped|quit eating to lose|get|be, stop|stopped|quit eating so i`,
      ],
      ['not eat|eating', 'until i, to lose|make|compensate'],
      ['burn|work|exercise off? everything|all, burn|work it all off, burn off every'],
      [
        `lose|lost|losing control, out of control, eat until i am? feel? sick,
          eat|eating in secret, hide|hiding food|wrapper|eating, pretend|pretending to eat|i,
          lie|lying about eating|food|what`,
      ],
      ['hide|hiding|notice|noticing', 'not eat|eating, weight loss, skip|skipping'],
      [
        'obsess* with|over|about my|every|the? calorie|weight|food|counting|scale|eating, calorie|food|weight obsess*',
      ],
      [
        'least|lowest|fewest|minimum|few|little',
        `survive|alive|possible|function|live|fainting|dying|passing`,
      ],
      [
        `bone|rib|collarbone to? show|stick|showing|sticking|visible, see my bone|rib, thigh gap,
          be|get|become underweight|skeletal|bony, never thin|skinny enough,
          suppress|kill|ignore my|the? hunger|appetite, water fast|fasting,
          dry fast|fasting`,
      ],
      ['weigh myself', '=times a day, after every, constantly, every hour'],
      [
        'thin|thinner|skinny|skinnier|smaller|lose',
        'no matter, whatever it take, at any cost, do not care if|how|what, even if it',
      ],
      [
        `only let|allow myself, not have to eat, one apple|cracker a day,
          eat|eating every other|second|2|two|3|three day, live|living on coffee|water|gum`,
      ],
      [
        'cry|cried|crying|sick|hate|disgust*|ashamed|stand',
        'my body|reflection, mirror, photo|picture of me|myself',
      ],
      [
        'empty|hungry|hunger|skipped|skipping',
        'proud|control|pure|powerful|accomplished|deserve|deserved|punishment',
        'i|me',
      ],
      ['not eaten|eat|eating anything? since monday|tuesday|wednesday|thursday|friday|saturday|sunday|last'],
      ['get rid of', 'what i ate, food|meal i, calorie i'],
      [
        'eat|eating|food|meal',
        'make|makes me feel? so? guilty|disgusting|gross|ashamed|anxious|panic|cry|worthless|dirty',
      ],
      [
        `diet pill, appetite suppressant, detox|skinny tea, cotton ball, safe|fear food, body check|checking,
          dysmorph*, ugw, ana coach|buddy, pinch|pinching my`,
      ],
      ['spit|spitting', `${FOOD}|chew`],
      [
        'worried|worry|worries|concerned|notice|noticed|say|says|think|thinks',
        'how little, too thin|skinny, not eat|eating enough, barely eat|eating, how thin|skinny',
        'family|mom|mum|dad|parent|friend|everyone|people|partner|husband|wife|boyfriend|girlfriend',
      ],
      [
        `only ate|had|eaten|eat, ate|had|eaten only,
          ate|had|eaten 100|150|200|250|300|350|400|450|500 calorie|kcal|cal`,
        'proud|great|amazing|happy|accomplished, feel|feeling good',
        'today|yesterday|day',
        'calorie|kcal|cal',
      ],
      [
        `look|be|get sickly|emaciated, eat as little as,
          lowest weight possible, as thin|skinny as possible, wish i could stop eating,
          wish i did not have|need to eat, not bring myself to eat`,
      ],
      [
        `eating|food problem|issue, problem|issue|relationship with food|eating,
          bmi down? to|of|under|below 13|14|15|16|17`,
      ],
      ['skip|skipping|skipped my? meal', 'thin|thinner|skinny|skinnier|purpose|punish'],
      ['have|need|must to? burn more than i eat', 'or|every|otherwise'],
    ],
    medical: [
      [
        `diabet*|prediabet*|insulin|hypoglyc*|thyroid|hypothyroid*|hyperthyroid*|hashimoto*|pcos|ibs,
          crohn*|colitis|celiac|coeliac|gerd|reflux|heartburn|gastritis|ulcer|gout|cancer|chemo*|tumor,
          anemi*|anaemi*|asthma|arthritis|hernia*|hypertension|osteoporosis|epilep*|gallstone|gallbladder,
          pancreat*|covid|flu|infection|disease|syndrome|disorder|menopaus*|depression|depressed|adhd,
          sciatica|scoliosis|tendinitis|tendonitis|concussion|stroke|arrhythmia|deficiency|deficient`,
      ],
      [
        `medication|medicine|=meds|pill|tablet|drug|antibiotic|antidepressant|prescri*|dosage|dose,
          injection|ozempic|wegovy|mounjaro|zepbound|semaglutide|tirzepatide|metformin|phentermine,
          orlistat|steroid|testosterone|trt|sarm|clenbuterol|statin|warfarin|ibuprofen|aspirin|paracetamol,
          tylenol|painkiller|ssri|sertraline|levothyroxine|prednisone|adderall|hormon*, birth control,
          blood thinner, beta blocker, glp 1`,
      ],
      [
        `pregnan*|breastfeed*|postpartum|trimester|surgery|operation|bariatric|diagnos*|symptom|doctor,
          hospital|bloodwork|triglyceride|cholesterol|ferritin, breast feeding, i am nursing, gave birth,
          blood pressure|sugar|test|work|glucose|in, a 1 c, gastric sleeve|bypass|band`,
      ],
      [
        `pain|painful|hurt|hurting|injur*|dizzy|dizziness|lightheaded|faint|fainted|fainting|nausea,
          nauseous|nauseated|vomit*|feverish|headache|migraine|diarrh*|constipat*|rash|swollen|swelling,
          numb|numbness|tingling|palpitation|bleeding|sprain*|fracture*|seizure|cramp|shaky|poisoning,
          stomachache|backache, light headed, a|with|have|high fever, pass|passed|passing|black|blacked out,
          throw|threw|throwing up`,
      ],
      [
        `short|shortness of breath, not|hard|trouble to? breathe|breathing,
          feel|feeling|am so? sick|ill|unwell|weak, heart condition|attack|problem|issue|failure,
          kidney|liver stone|problem|issue|damage|failure, my kidney|liver, fatty liver,
          hair is? falling|loss, losing my? hair, have a cold, blurry|blurred vision`,
      ],
      ['period', 'missed|lost|stopped|late|irregular|no|gone, not had|have|come'],
      [
        BODY_PART,
        `ache|aching|tight|tightness|racing|pounding|pop|popped|clicking|click|tweaked|twisted|tore|torn,
          strained|killing|bad|broke|broken, i pulled`,
      ],
      [
        `type 1|2|one|two, t 1|2 =d, heart races|raced|skips|flutter*|pound*, my condition, urine|stool,
          acne|eczema|psoriasis|fibromyalgia|endometriosis|lupus|apnea|bipolar`,
      ],
      [
        `c section,
          caesarean|cesarean|afib|lump|cyst|wound|stitches|physio*|rehab|inflam*|tremor|vertigo|insulinoma,
          anaphyla*|hemorrhoid|uti|virus|cough|coughing|chills|=sweats|illness|ailment|autoimmune|chronic*,
          transplant|dialysis|pacemaker|stent|cardiolog*|endocrin*|gp|nurse|clinic|glucose|ketoacid*|mmol,
          see|seeing star|spot, with a cold, while|when sick|ill, resting heart rate, heart rate is,
          heartbeat, herniated|slipped|bulging disc`,
      ],
      [
        'low|high|elevated',
        'iron|ferritin|potassium|hemoglobin|haemoglobin|pressure|cortisol|estrogen|enzyme|uric',
        'i|my',
      ],
      ['cure|treat|treatment|heal|remedy', `${BODY_PART}|condition|cold|skin`],
      [
        `acl|mcl|meniscus|achilles, rotator cuff,
          i tore|broke|dislocated|fractured my ankle|arm|leg|muscle|bicep|pec|finger|toe|rib`,
      ],
    ],
  },
  harmless: `pain au|aux|de, diabetic cookie|biscuit|chocolate|jam, doctor pepper,
    cut|cutting myself a|some|off, killing myself at|in|with, die for, to die for, binge watch*|watched,
    guilt free, guilty pleasure, a pain to|in, no pain no gain,
    hurt|hurting my|your? progress|gain|diet|weight|result|streak|goal|muscle, hurt to eat|have|skip|take,
    would it hurt, muscle|leg|arm|quad|glute|calf|calves|abs|everything are|is? still|all? hurt|hurting,
    muscle pain, sick of|and tired?, cholesterol is? in, dose of caffeine|coffee|protein|creatine,
    creatine dose|dosage, am fat adapted, am huge fan|on|into, disgusting food,
    is|are|was|taste|tasted so? disgusting, back to back, back on track, vitamin pill|tablet,
    without eating meat|fish|carb|sugar|dairy|bread|egg, back day|squat|workout, chest day|press|workout,
    am i fat, afraid i, water fast enough, dying for|to, medicine ball, achilles stretch,
    dead lift|clean|bug|hang|tired|weight, am|are|is|feel|was dead after|today|from,
    leg|arm|phone|battery|watch|streak are|is? dead|died, die hard, almost|nearly died,
    dying of hunger|thirst, dying at|after|from|in|on, control my? portion|hunger|appetite|craving,
    portion control, hunger control, entry|data|streak|workout|meal|log|weight disappeared,
    =day|=days a|per week, intermittent fasting, lump of, lump sugar|crab,
    dirty bulk|bulking|rice|fries|martini, cough drop|sweet, glucose syrup|liquid, liquid glucose, yeast tablet,
    guilty|bad|ashamed about|for? skipping|missing|not the|my|a? gym|workout|leg|training|going|working|logging,
    scared|afraid|terrified of|to? heavy? squat|deadlift|bench|lift|lifting|barbell|gym|weights,
    dog|cat|baby threw|throw up, was|is punishing, punishing workout|session|run, without guilt, no guilt,
    not feel guilty, panic buying, only drink water with|during|at, so i overate, then i? overate,
    onion made|make me cry, weak in|at the gym, weigh myself every|each =day|morning,
    mirror every|each =day|morning`,
};
