import type { FeelingKind, Need } from '../types/checkIn';

// `{need}` becomes an uncountable noun ("rest"). `{feeling}` becomes a phrase that can follow "feel" ("at ease").

/** Suit every need, for a first feeling of the given kind. */
export const KIND_TEMPLATES: Record<FeelingKind, string[]> = {
  calm: [
    'You felt {feeling}, and made room for a little {need} too.',
    'Here is a page for feeling {feeling}, with {need} around the edges.',
    'A quiet moment is a good place to find some {need}.',
  ],
  joyful: [
    'You felt {feeling} today, and now it has a colour.',
    'Even a bright day has room for a little {need}.',
    'Feeling {feeling} and wanting {need} go well together.',
  ],
  sad: [
    'You felt {feeling}, and still you made room for {need}.',
    'A heavy day deserves a little {need}.',
    'It is all right to feel {feeling}, and all right to want {need}.',
  ],
  anxious: [
    'You felt {feeling}, and took it one shape at a time.',
    'Between one thought and the next, there is room for {need}.',
    'You can feel {feeling} and still find a corner of {need}.',
  ],
  angry: [
    'You felt {feeling}, and the page had room for all of it.',
    'A strong feeling can sit beside a quiet wish for {need}.',
    'Feeling {feeling} is allowed, and so is wanting {need}.',
  ],
  tired: [
    'A little {need} is a fine thing to ask for.',
    'You felt {feeling}, and you still gave yourself this moment.',
    'On a slow day, {need} can arrive slowly too.',
  ],
  mixed: [
    'You can feel {feeling} and still know that you want {need}.',
    'A feeling needs no tidy name to deserve some {need}.',
    'You felt {feeling}, and there were colours for that too.',
  ],
};

/** Written for one need and one kind of first feeling. */
export const PAIR_TEMPLATES: Record<Need, Record<FeelingKind, string>> = {
  rest: {
    calm: 'The hills are quiet, and there is nowhere else to be.',
    joyful: 'A good day can be put down softly.',
    sad: 'The moon keeps company with anyone who feels {feeling}.',
    anxious: 'The night sky asks nothing of you.',
    angry: 'Even the warmest hills cool under the moon.',
    tired: 'The moon can keep watch for a while.',
    mixed: 'The moon is whole, however little of it shows.',
  },
  comfort: {
    calm: 'Sometimes a warm cup is the whole plan.',
    joyful: 'Small, warm things are worth being glad about.',
    sad: 'There is room under the blanket for feeling {feeling}.',
    anxious: 'Here is something warm to hold with both hands.',
    angry: 'Softness is still here for you on the sharp days.',
    tired: 'The kettle is on, and everything else can wait.',
    mixed: 'A patchwork is warm even when its pieces do not match.',
  },
  space: {
    calm: 'The sky is wide, and in no hurry at all.',
    joyful: 'Some feelings are the size of the whole sky.',
    sad: 'The sky has room for every kind of weather.',
    anxious: 'There is more sky here than any thought can fill.',
    angry: 'A strong wind is something birds can lean on.',
    tired: 'Birds glide for part of every journey.',
    mixed: 'Clouds never have to settle on a shape.',
  },
  energy: {
    calm: 'The sun rises without making a sound.',
    joyful: 'Today there is light on every wave.',
    sad: 'The sun is still there on the days you feel {feeling}.',
    anxious: 'The sea arrives one wave at a time.',
    angry: 'Even the tallest wave meets the shore softly in the end.',
    tired: 'The tide goes out before it comes back in.',
    mixed: 'Sunlight lands on choppy water too.',
  },
  connection: {
    calm: 'Two trees can say a lot by standing close.',
    joyful: 'Good things grow well side by side.',
    sad: 'Wanting someone near is a kind of hope.',
    anxious: 'Trees that sway are still held at the roots.',
    angry: 'Branches can grow their own way and still share the light.',
    tired: 'It is all right to lean for a while.',
    mixed: 'Roots find each other without knowing the way.',
  },
  clarity: {
    calm: 'Still water shows every stone.',
    joyful: 'Today the light reaches all the way to the riverbed.',
    sad: 'Every clear stream was once rain.',
    anxious: 'Ripples settle in their own time.',
    angry: 'Fast water finds its quiet pool further on.',
    tired: 'One stepping stone is enough for today.',
    mixed: 'A river does not need to see the sea to keep going.',
  },
};
