const createWordSet = words => new Set(words.trim().split(/\s+/));

/** Words that say nothing about a question's subject. */
export const STOP_WORDS = createWordSet(`
  a able about actually advice advise after again ago ah all allow almost along also always am an and any anyone
  anything anyway anywhere approx approximately are around as ask asked asking at awful be because become been
  being best better bit both but by call called calls came can come comes coming could currently day dear
  decide define definition describe did do does doing done during each either else end ended ending even ever every
  exactly explain feel few figure for from get gets getting give given gives go goes going gonna good got gotten
  great had happen happened happening has have having he hear heard hearing hello help her here hers hey hi him
  his hmm hope how i id idea ideas if ill im in into is it its ive just kind kinda know last let lets like little
  lot lots made make makes making may maybe me mean meaning means meant might mine most mostly much must my
  myself need needed needs no normally not now of often oh ok okay on once one ones only onto oops or other our
  out over people perhaps please pls plz possible possibly prefer pretty probably proper properly question quite rather
  really recommend recommended recommendation roughly said say saying says see seem seems she should so some
  something somethings sometimes sorry still such suggest suggestion suggestions suppose supposed sure take takes taking tell term terrible
  than thank thanks that thats the their them then there theres these they theyre thing things think thinking
  this those though thought tip tips to today told too totally trick tricks tried trying u um up ur us
  use used uses using versus very via vs wait wanna want wanted wants was way ways we well went were what
  whats when whenever where wheres whether which while who whos why will wish with within wonder wondering would
  x yes yesterday yet you youd your youre yours
  absolutely alright annoying anybody asap bad badly basically certain completely confused constantly correct
  correctly curious difficult easily especially everyone fine finally frustrated frustrating generally honestly
  hopeless horrible ideal ideally issue issues lady lately many neatly nice nicely nicer noticed perfect perfectly
  quickly recently simply slightly somehow struggle struggling stuff trouble ugh weird worried worry
  above against amazing anymore apparently beautiful believe below cute despite due earlier eventually everybody
  everywhere familiar favorite favourite forever forget forgot fun glad gorgeous guess guy guys hate heck herself
  himself honest however huh hurry interested interesting itself kindly knew knowing likely lol love loved lovely
  mention mentioned nervous nobody nothing obviously omg opinion ours plenty preferably reason reckon
  regarding remember remind sad scared seen silly since somebody somewhat somewhere soon stupid surely therefore
  tonight toward understand unless unsure until upon urgent useful week weekend whatever whose woman
  addition chance expert further present previous unable wherever
  aunt daughter friend granddaughter grandson husband mom mother mum nephew niece sister son wife
`);

/** Phrases that are read as one word, in the order that they are applied. */
export const PHRASES = [
  [/what (?:do i still (?:need|have)|is left) to buy/, 'where is my shopping list'],
  [/why (?:is it )?so much|seems (?:like )?(?:a lot|too much)/, 'why buy more than it needs'],
  [
    /half ?(?:squares?|sq)\.?(?: tri(?:angle)?s?)?|(?<!\d[ -])1\/2 (?:square|sq) tri(?:angle)?s?|triangle squares?/,
    'hst',
  ],
  [
    /(?<!fat )(?:quarter|qtr) ?(?:squares?|sq)(?: tri(?:angle)?s?)?|(?<!\d[ -])1\/4 (?:square|sq) tri(?:angle)?s?/,
    'qst',
  ],
  [/hour ?glass(?:es)?/, 'qst'],
  [/squares? (?:in|within) (?:a )?squares?|economy blocks?|diamond in a square/, 'squareinsquare'],
  [/flying (?:geese|goose)/, 'geese'],
  [/fat (?:quarter|1\/4|qtr)(s?)/, 'fatquarter$1'],
  [/fat (?:eighth|eight|8 th|1\/8)(s?)/, 'fateighth$1'],
  [/jelly roll(s?)/, 'jellyroll$1'],
  [/layer cake(s?)/, 'layercake$1'],
  [
    /(?:extra )?wide back(?:s|ing)?(?<!\d ?(?:"|in|inch|inches|cm)? wide back(?:s|ing)?)|extra wide/,
    'wideback',
  ],
  [/long ?arm(?:s|er|ers|ing|ed)?/, 'longarm'],
  [/pre (wash|cut|shr[iau]nk)(\w*)/, 'pre$1$2'],
  [/magic (?:8|eight)/, 'magic 8 at a time'],
  [/(?:one|1) way|(?:one|1) direction(?:al)?/, 'directional'],
  [/(?:nine|9) patch(?:es)?/, 'ninepatch'],
  [/(?:four|4) patch(?:es)?/, 'fourpatch'],
  [/on point|diagonal set(?:ting)?|set diagonally/, 'onpoint'],
  [/corner stones?/, 'cornerstones'],
  [/width of (?:the )?fabric/, 'wof'],
  [/(?:square|sq)\.? ?(?:inch(?:es)?|in\b\.?(?! (?:a|the|my|size|each)\b))|sqin|psi/, 'squareinch'],
  [/(?:square|sq)\.? ?(?:foot|feet|ft)/, 'squarefoot'],
  [/(?:square|sq)\.? ?(?:yard|yd)s?/, 'squareyard'],
  [/(?:square|sq)\.? ?(?:meters?|metres?|m)/, 'squaremeter'],
  [/free motion/, 'fmq'],
  [/quilt as you go/, 'qayg'],
  [/edge to edge|e 2 e/, 'pantograph'],
  [/stay stitch(?:ing|ed)?/, 'staystitch'],
  [/back stitch(?:ing|ed)?/, 'backstitch'],
  [/back(?:ing|ed)? (?:(?:it|them|everything|my \w+) )?up/, 'backup'],
  [/black (?:and|&|n) white|b ?[&/] ?w|gr[ae]y ?scale|monochrome/, 'grayscale'],
  [/(?:t|tee) shirts?/, 'tshirt'],
  [/y seams?|set in seams?/, 'yseam'],
  [/wall ?hangings?/, 'wallhanging'],
  [/80 ?[/ ] ?20/, 'blend batting'],
  [/warm (?:and|&|n) (?:natural|white)/, 'cotton batting'],
  [/(?:walk|talk) me through/, 'explain'],
  [/fill(?:s|ing)? in|fill(?= the (?:side|edge|corner|gap))/, 'for'],
  [/(?:which|what) way up/, 'which side up'],
  [/tak(?:e|ing) out/, 'remove'],
  [/(un)?fin/, '$1finished'],
  [/(\d+) ?ish/, '$1'],
  [/(by|x) (?:about|approx|approximately|roughly)/, '$1'],
  [/(4[0-4]) ?(?:-|to|or) ?(4[2-5])/, '$1/$2'],
  [/(all|the) (?:4|four) (sides|edges|corners)/, '$1 $2'],
  [/^(?:the |my )?(?:pattern|tutorial|instructions?|teacher) (?:says?|said|calls? for|wants?)/, ''],
  [/get (?:a )?hold of|get in touch/, 'contact'],
  [/edging/, 'binding'],
  [/in yardage/, 'in yards'],
  [/make that(?= \d)/, 'what about'],
  [/are you (?:a )?(?:real(?: person)?|human|person)/, 'are you a robot'],
  [/wi fi/, 'wifi'],
  [/e mail/, 'email'],
  [/(?:log|sign) in/, 'login'],
  [/(?:ran|run|runs|running) (?:out|short)/, 'runout'],
  [
    /go(?:es)? (?:well |nicely |best )?(?:with|together)|(?:work|look (?:good|nice|right)) together/,
    'coordinate',
  ],
  [/lin(?:e|es|ed|ing) up|match(?:es|ing)? up/, 'align'],
  [/(?:square|squaring|squared) up/, 'squareup'],
  [/stands? out/, 'pop'],
  [/stands? for|short for/, 'means'],
  [/unsubscribe/, 'cancel subscription'],
  [/(?:shopping|grocery|buy) list/, 'shoppinglist'],
  [/wall quilts?|art quilts?/, 'wallhanging'],
  [/all (?:of )?my|it all/, 'everything'],
  [/(?:two|2) times/, 'twice'],
  [/wrong way (?:round|around|up)|backwards?/, 'upside down'],
  [/(?:in|on) here/, 'in app'],
  [/quilt(?:ing|ers) cottons?/, 'cotton'],
  [/\d+ (?:month|week)s? old/, 'newborn'],
  [/\d+ (?:year|yr)s? old/, ''],
  [/(?:end|stop|quit|terminate|drop)(?= (?:my |the )?(?:free )?(?:subscription|trial|membership))/, 'cancel'],
  [/start (?:over|again|fresh|afresh)|from scratch/, 'reset'],
  [/many (?:different )?(?:fabrics|prints|colou?rs)/, 'many variety'],
  [/look(?:ing)? after|take care of/, 'care'],
  [/get rid of/, 'delete'],
  [/keeps? (?:on )?(?=\w+ing\b)/, ''],
  [/(?:ca|wo|do|does|did|is|are|was|were|could|would|should|has|have)nt|cannot/, 'not'],
];

/** In each row, the first word stands for the others: UK spellings, abbreviations and irregular forms. */
export const SYNONYM_ROWS = [
  'app application piecewise',
  'align meet',
  'baby babies infant newborn grandbaby',
  'backing backings',
  'batting battings wadding batt batts filling stuffing',
  'big large huge giant',
  'bigger larger',
  'bind bound',
  'bleed bled',
  'blur blurry',
  'border boarder',
  'break broke snap',
  'calculator calc',
  'cancel cancelled cancelling cancellation',
  'catalog catalogue',
  'center centre middle',
  'centimeter centimetre cm cms',
  'choose pick select',
  'color colour',
  'cozy cosy',
  'delete erase',
  'dry dried dryer drier',
  'excess excessive',
  'fabric material cloth',
  'fateighth fe',
  'fatquarter fq fqs',
  'fiber fibre',
  'foot feet ft',
  'geese goose',
  'gray grey',
  'inch inches ins',
  'lie lay lying laying',
  'lose lost',
  'math maths',
  'measure measurement',
  'meter metre mtr mtrs m',
  'millimeter millimetre mm',
  'minky minkee',
  'miter mitre mitred mitring',
  'organize organise',
  'pay payment',
  'percent pct',
  'phone iphone mobile device',
  'photo photograph picture pic image',
  'polyester poly',
  'press iron',
  'run ran',
  'sashing sash sashes sashings sashed lattice',
  'selvage selvedge salvage',
  'sew sewn',
  'sharp crisp pointy',
  'shrink shrank shrunk shrinkage',
  'similar samey alike',
  'subscription subscribe sub membership',
  'tie tied tying ties',
  'wash launder laundry',
  'wavy wave wavey waviness',
  'yard yd yds yrd yrds',
].map(row => row.split(' '));

/** Words whose ending is part of their meaning: "backing" is not "back". */
export const UNSTEMMED_WORDS = createWordSet(`
  backing batting bias billing finished piecing quilting sashing setting settings sizing news unfinished
`);

/** Words that qualify a subject without naming one, and so count for less in a search. */
export const QUALIFIER_WORDS = createWordSet(`
  app before between big through difference different easy find first look method never new old problem right same
  size start time type typically usually work put off turn keep stop leave long worth someone instead together
  without patchwork set try show down
`);

/** Real words that are one typo from a quilting word, and must not be corrected to it. */
export const EVERYDAY_WORDS = createWordSet(`
  baking banking bath bathing batter battery beating begging betting bidding boating bonding booking bored bother
  building cancer car cat flight hit invest lock male meeting metal model noodle passport price quit scandal seat sick sing
  sitting smart sport spring stack stock trip wedding
  base gain heading master monkey property sample seed shipping spelling states stream tree wrap
`);
