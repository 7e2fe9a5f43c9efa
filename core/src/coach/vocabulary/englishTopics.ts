import type { Combinations } from './coachGrammar';
import type { AdviceTopic } from '../intent';

const HOW = `how do|can|should|could|would|does|to, way|tip|trick|advice|secret|strategy|help, what should|can|do i do,
    want|need|trying|like to`;
const OPINION = `is|are|does|do|should|can|will|why|what|how,
  bad|good|ok|okay|fine|worth|need|necessary|matter|affect|help|harm|healthy|thought|opinion`;
const EAT = 'eat|eating|food|meal|snack|snacking|dinner|carb|protein|shake|fuel|have';
const TRAIN = 'workout|training|train|gym|exercise|exercising|lift|lifting|run|session, work|working out';
const LOSE = 'lose|losing|loose|drop|shed|burn|reduce|cut|melt|slim|shrink|flatten|tone|target|rid|shift';
const DIETING = `lean|lose|losing|diet|dieting|cut|cutting|deficit|progress|gain|muscle|result|weight|fat,
    bad|affect|ruin|hurt|slow|stall`;

/** In the order in which they are tried, the narrowest first. */
export const ENGLISH_TOPICS: Combinations<AdviceTopic> = {
  spotReduction: [
    [
      `belly|stomach|thigh|arm|face|back|hip|chin fat, six|6 pack, sixpack, spot reduc*,
        flat stomach|belly|tummy, love handle, muffin top, beer belly|gut, double chin`,
    ],
    [LOSE, 'belly|stomach|tummy|gut|thigh|hip|waist|flab, my arm|leg|face'],
    ['abs', `${HOW}, get|see|visible`],
  ],
  weightFluctuation: [
    ['fluctuat*, water weight|retention, retain|retaining|holding water'],
    [
      'weight|scale|weigh',
      `jump|jumped|jumping|spike|spiked|swing|bounce|bouncing|vary|varies|shot|overnight|different, suddenly,
        up and down, all over the place`,
    ],
    [
      'gain|gained|heavier|up|more',
      'overnight, in a|one day|night, at night, in the evening',
      'weight|weigh|scale|kg|kilo|pound|lb|lbs|heavier',
    ],
    [
      'why',
      'heavier|up|more|higher|gain|gained',
      'today|yesterday|morning',
      'weight|weigh|scale|kg|kilo|pound|lb|lbs|heavier',
    ],
    ['up|gained|heavier|plus', 'since yesterday, from yesterday', 'kg|kilo|pound|lb|lbs'],
    [
      'why',
      'weight|scale',
      'change|changes|changing|move|moves',
      'daily, every|each day|morning, day to day',
    ],
  ],
  overeating: [
    [
      `overate|overeat|overeaten|overeating|overindulged|overindulge, over ate, i ate way|far|so? too much,
        cheat meal|day, pigged out, off the wagon|rail, stuffed myself|my, overdid it`,
    ],
    [
      `i? blew|blown|ruined|wrecked|broke|cheated|messed|screwed|failed|slipped it|up|on? my|the? diet|calorie|budget|day,
        i blew it, i messed|screwed|slipped up, i cheated`,
    ],
    ['went|gone way|far? over|overboard', 'what now|do|should, now what, help|oops|bad|way'],
    ['back on track'],
    ['ate|had|finished|demolished|inhaled a|an|the whole|entire', 'what now|do|should, now what, help'],
    [
      `ate|eaten so|way much, ate a ton|lot, ate like a, food coma, stuffed, ate everything, too much to eat`,
      'i|am',
    ],
    ['i went overboard, i fell off, i lost track'],
    ['ate|had|eaten way|far? too much|many', 'what should|do|now, now what, help'],
  ],
  hunger: [
    [
      `hunger|appetite|satiety|satiated|satiating, feel|stay|keep|feeling me|you? full|fuller, never full,
        most? filling food`,
    ],
    [
      'hungry|starving|ravenous',
      `always|constantly|why|stop|avoid|deficit|diet|dieting|cut|keep, all the? time|day, every night,
        so often, after eating|meal, how do|can|to`,
    ],
    ['fill|fills|filling me up, nothing fill|fills, never satisfied, not filling'],
  ],
  cravings: [
    ['craving|crave|craved, sweet tooth, munchies, sugar addict*, addicted to'],
    [
      'resist|stop|quit|urge|always|keep|constantly',
      'want|wanting|eat|eating|snacking|resist|urge',
      'sweet|sugar|chocolate|junk|candy|dessert|snacking|cookie',
    ],
    [
      'thinking|dreaming about|of, dying for',
      'sweet|sugar|chocolate|junk|candy|dessert|cake',
      'stop|always|keep|constantly',
    ],
  ],
  workoutMeals: [
    [
      `pre|post workout|gym|training meal|food|snack|nutrition, anabolic window,
        train|training|lift|lifting fasted`,
    ],
    [
      EAT,
      `before|after|pre|post|around a|my|the|i? morning|evening? workout|training|train|gym|exercise|exercising|lifting|lift|run|running|working|work|cardio|leg`,
      OPINION,
    ],
    [TRAIN, 'empty stomach, fasted, after eating|meal'],
    ['good|ok|okay|best|bad|fine|enough before|after|pre|post a|my|the? workout|training|gym|run|lifting'],
  ],
  lateEating: [
    [
      'eat|eating|snack|snacking|dinner|carb|food|meal',
      `late|midnight|bedtime, at night, before bed|sleep|sleeping|going,
        after 6|7|8|9|10|six|seven|eight|nine|ten|dark`,
      OPINION,
    ],
    [
      `late night? eating|snacking, night|nighttime eating|snacking, eating late, meal timing,
        what time should i stop eating`,
    ],
    [
      'what time, when',
      'eat dinner|supper, have dinner|supper, last meal, stop eating',
      'matter|should|best',
    ],
  ],
  fasting: [
    [
      `fasting|omad, eating window, 16 :? 8, 5 : 2, time restricted, one meal a day, intermittent,
        should i fast, i fast, =fast for`,
    ],
    [
      'skip|skipping|miss|need|important|necessary',
      'breakfast',
      'ok|okay|bad|fine|should|can|important|necessary|is, do i',
    ],
  ],
  lowCarb: [
    [
      `keto|ketogenic|ketosis|atkins|carnivore, low|no|zero carb diet|dieting|work|better|worth|good,
        go|going|try low carb`,
    ],
    [
      'carb|carbohydrate',
      `bad|evil|enemy|fattening|avoid|quit|eliminate|ditch|cut|cutting|drop, give up, stop eating,
        make me|you fat|gain`,
      OPINION,
    ],
    ['bread|pasta|rice|potato', 'make|making|makes me|you fat|gain'],
  ],
  mealFrequency: [
    [
      `meal frequency, how often should|must i|you be? eat|eating, small|smaller frequent? meal,
        frequent meal, every 2|3|two|three|few hour`,
    ],
    ['many meal|=times', 'should|best|better|ideal|need|optimal', 'meal|eat'],
    ['number of meal, many meal a|per, 2|3|4|5|6|two|three|four|five|six big|small? meal'],
    ['eat|eating more|less often|frequently, graze|grazing'],
    ['eat|eating 2|3|4|5|6|two|three|four|five|six =times'],
    ['snack|snacking|eat|eating between meal'],
  ],
  alcohol: [
    ['alcohol|booze|hangover|alcoholic', `${OPINION}, ${DIETING}`],
    ['beer|wine|drinking|vodka|whiskey|cocktail|liquor', DIETING, OPINION],
    ['drink on|at the? weekend|party, go|going out drinking, few drink, night out', OPINION],
  ],
  supplements: [
    [
      `supplement|creatine|bcaa|eaa|vitamin|multivitamin|collagen|glutamine|carnitine|preworkout,
        ashwagandha|gainer, fish oil, fat burner`,
    ],
    [
      'whey|casein|omega|magnesium|zinc, protein powder|shake, pre workout',
      'need|necessary|worth|take|taking|buy|use|safe|recommend|work|which|brand',
    ],
  ],
  soreness: [
    ['sore|soreness|=doms|stiff|achy'],
    [
      'muscle|leg|arm|quad|glute|calf|calves|hamstring|abs|everything|body',
      'ache|aching|hurt|hurting|killing|dead',
    ],
    ['can not|barely walk|move|sit', 'after'],
    ['workout|training|leg day', 'killed|destroyed|wrecked me|my'],
    ['quad|leg|arm|glute|calf|calves|hamstring|shoulder|muscle', 'wrecked|destroyed|burning'],
  ],
  restDays: [
    [
      `overtrain*|deload*, =rest =days, recovery, need|many|take|taking a? rest =day, need|take a? day off,
        much rest, rest between workout|session|training`,
    ],
    [
      TRAIN,
      'how often, many =days|=times|workout|session, times a|per week',
      'should|need|best|enough|ideal|optimal|recommend',
    ],
    [
      TRAIN,
      `every|each single? =day, everyday|daily, 6|7|six|seven =days, twice a day, back to back,
        two =days in a row`,
      'can|should|ok|okay|bad|fine|safe|is',
    ],
    ['recover', 'muscle|long'],
    ['=days|=times a|per week', `${TRAIN}`, 'enough|ok|okay|too|optimal|should'],
  ],
  repRange: [
    [
      `rep range|scheme, between set, progressive overload, to failure, high|low|more|fewer|higher rep,
        set and rep, rep and set, heavy or light, light or heavy`,
    ],
    ['many rep|repetition|set'],
    ['rep|repetition|=sets', 'should|best|ideal|optimal|enough|hypertrophy'],
    ['when|how', 'should', 'add|increase more|the? weight, heavy|heavier'],
    ['3|4|5|three|four|five =sets of, 3|4|5 x 5|8|10|12', 'or|vs|better|enough'],
  ],
  warmUp: [['warm|warming up, warmup|stretch|stretching|mobility, cool down, cooldown']],
  cardio: [
    ['cardio|hiit|aerobic|liss'],
    [
      'run|running|jog|jogging|cycling|swimming|walking|treadmill',
      'good|better|enough|help|necessary|should|need',
      'lose|loss|fat|weight|exercise|start',
    ],
  ],
  sleep: [
    ['insomnia'],
    ['sleep|sleeping|slept|nap', `${OPINION}, hour|enough|poor|poorly|badly|lack|not|more|tip`],
  ],
  buildMuscle: [
    ['bulk|bulking|hypertrophy|recomp*|hardgainer, muscle growth|gain|building'],
    [
      'build|gain|grow|building|gaining|add|put|pack|putting|bigger',
      'muscle|mass|size|bicep|glute|arm|chest|leg|shoulder|back|calves',
      `${HOW}, what|can|should`,
    ],
    [HOW, 'gain|put on? some? weight, get bigger|jacked|swole|buff|stronger|huge|muscular|big'],
  ],
  loseWeight: [
    [
      `${HOW}, how fast|quickly can|should, should i do|eat, safe|healthy|realistic rate|pace`,
      `lose|loose|losing|drop|shed|burn|cut some|a|the|this|more? few|couple|little|extra|body|bit? of? weight|fat|pound|kilo|kg|lb|lbs,
        slim down, get lean|leaner|thin|thinner|slim|shredded|ripped|skinny, weight|fat loss, in shape`,
    ],
    [`${HOW}, can i, possible|realistic`, 'lose|drop|shed', 'pound|kilo|kg|lb|lbs|stone'],
    ['deficit', 'what|big|large|should|enough|safe|good|ok|okay|work|explain|need', 'a|what|should'],
    ['best diet, weight|fat loss tip|advice, start a? cut|cutting|diet|dieting'],
    [HOW, 'rid', 'pound|kilo|kg|lb|lbs|stone|weight|fat'],
    ['safe|safely|healthy|realistic|realistically', 'lose|losing|loss'],
    ['how do|should|to i? cut|diet'],
  ],
};
