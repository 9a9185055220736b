export const PLACES = ['home', 'bed', 'out'] as const;
export type Place = (typeof PLACES)[number];
export type Energy = 'low' | 'some';

export interface Activity {
  /** Stored in members' preferences, so an id never changes. */
  id: string;
  text: string;
  places: readonly Place[];
  energy: Energy;
  /** Brings the member near another person, which matters most with an urge to purge. */
  company: boolean;
}

export const PLACE_NAMES: Record<Place, string> = { home: 'At home', bed: 'In bed', out: 'Out' };
export const ENERGY_NAMES: Record<Energy, string> = { low: 'Worn out', some: 'Some energy' };

const ANYWHERE = PLACES;
const INDOORS = ['home', 'bed'] as const;
const HOME = ['home'] as const;
const UP = ['home', 'out'] as const;
const OUT = ['out'] as const;

type Row = [id: string, places: readonly Place[], energy: Energy, text: string];

// Left out on purpose: exercise of any kind, pain or cold, food and drink, mirrors, social feeds,
// and anything in the bathroom or kitchen.
const WITH_COMPANY: Row[] = [
  ['say-hello', ANYWHERE, 'low', 'Message someone you like. “Thinking of you” is enough.'],
  ['sit-near', UP, 'low', 'Go and sit where other people are. You don’t have to talk.'],
  ['call', UP, 'some', 'Ring someone and ask about their day.'],
  ['voice-note', ANYWHERE, 'some', 'Record a voice note for a friend about anything but this.'],
  ['share-memory', ANYWHERE, 'low', 'Send someone a message that starts “Remember when…”'],
  ['ask-for-song', ANYWHERE, 'low', 'Ask a friend for one song you should hear, and play it.'],
  ['play-together', UP, 'some', 'Ask someone for a game: cards, noughts and crosses, anything.'],
  ['thank-you', ANYWHERE, 'some', 'Write a few lines of thanks to someone. Send them if you like.'],
  ['small-talk', OUT, 'some', 'Ask someone nearby an easy question, and listen to the answer.'],
];

const ALONE: Row[] = [
  [
    'one-instrument',
    ANYWHERE,
    'low',
    'Play a song and follow just one instrument all the way through.',
  ],
  ['story', ANYWHERE, 'low', 'Put on an audiobook or a podcast with a voice you like.'],
  ['radio', INDOORS, 'low', 'Find a live radio station. Someone else is awake and talking.'],
  ['comfort-show', INDOORS, 'low', 'Watch a bit of a comedy or cartoon you know by heart.'],
  ['animal-alphabet', ANYWHERE, 'low', 'Think of an animal for every letter, from A to Z.'],
  [
    'place-chain',
    ANYWHERE,
    'low',
    'Name a place, then another that starts with its last letter. Keep going.',
  ],
  [
    'dream-room',
    ANYWHERE,
    'low',
    'Design a room in your head. Start with the view from its window.',
  ],
  ['old-route', ANYWHERE, 'low', 'Picture a journey you know well, turn by turn, in full colour.'],
  ['retell', ANYWHERE, 'low', 'Retell a favourite film to yourself, scene by scene.'],
  ['rainbow', UP, 'low', 'Find something around you in each colour of the rainbow, in order.'],
  ['window', HOME, 'low', 'Sit by a window and watch for five things that move.'],
  ['sky', OUT, 'low', 'Find a seat and watch the sky. Follow one cloud, or one light.'],
  [
    'sound-map',
    ANYWHERE,
    'low',
    'Listen for every sound you can, and place each on a map in your head.',
  ],
  ['nest', INDOORS, 'low', 'Make a nest of blankets and pillows, and get it exactly right.'],
  ['pet', INDOORS, 'low', 'Stroke a pet, or something soft, as slowly as you can.'],
  ['rain', INDOORS, 'low', 'Play the sound of rain or the sea, and picture where you are.'],
  ['map', ANYWHERE, 'low', 'Open a map and follow a river from the sea to where it starts.'],
  ['space', ANYWHERE, 'low', 'Look up pictures of a planet or a nebula, and pick a favourite.'],
  ['read', ANYWHERE, 'low', 'Read a few pages of something you’ve loved before.'],
  ['hidden-words', ANYWHERE, 'low', 'See how many words you can make from “constellation”.'],
  ['signs', OUT, 'low', 'Find the letters of the alphabet, in order, on things around you.'],
  ['doodle', UP, 'low', 'Draw one long looping line, then fill each gap with a pattern.'],
  ['blind-drawing', UP, 'some', 'Draw a plant, a shoe or a chair without looking at the paper.'],
  ['colour-in', HOME, 'low', 'Colour something in. The back of an envelope will do.'],
  ['fold', UP, 'some', 'Fold a paper boat or plane, then try a smaller one.'],
  ['yarn', INDOORS, 'some', 'Knit, stitch or plait something. Three laces make a plait.'],
  ['jigsaw', HOME, 'some', 'Start a jigsaw, or lay out a game of patience.'],
  ['word-puzzle', ANYWHERE, 'some', 'Do a crossword, a word search or a sudoku.'],
  [
    'falling-blocks',
    ANYWHERE,
    'some',
    'Play a game of shapes, such as falling blocks or matching tiles.',
  ],
  ['playlist', ANYWHERE, 'some', 'Make a short playlist for a train ride by the sea.'],
  ['sing', HOME, 'some', 'Sing or hum a whole song, or pick out its tune on an instrument.'],
  ['new-words', ANYWHERE, 'some', 'Learn to say hello, please and thank you in a new language.'],
  ['verse', ANYWHERE, 'some', 'Learn four lines of a poem or a song by heart.'],
  ['textures', UP, 'some', 'Take close-up photos of five textures within reach.'],
  ['shelf', HOME, 'some', 'Sit by one shelf or drawer and arrange it by colour.'],
  ['plant', HOME, 'some', 'Look after a plant. Wipe its leaves, one at a time.'],
  ['tower', HOME, 'some', 'Build a tower from cards, coins or whatever is near.'],
  ['day-out', ANYWHERE, 'some', 'Plan a lazy day out: where you’d go, who with, what you’d see.'],
  [
    'tiny-story',
    ANYWHERE,
    'some',
    'Pick three things you can see and put them in a very short story.',
  ],
  ['other-hand', UP, 'some', 'Write out a line from a song with your other hand.'],
  ['island', INDOORS, 'some', 'Draw a map of an imaginary island, and name its bays and hills.'],
];

function toActivities(rows: Row[], company: boolean): Activity[] {
  return rows.map(([id, places, energy, text]) => ({ id, places, energy, text, company }));
}

export const ACTIVITIES: readonly Activity[] = [
  ...toActivities(WITH_COMPANY, true),
  ...toActivities(ALONE, false),
];
