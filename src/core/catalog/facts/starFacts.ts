interface StarFacts {
  /** Replaces the kind that the color index implies. */
  readonly kind?: string;
  readonly facts: string;
}

/** By HIP ID: the 50 brightest stars in order, then tour stars and other well-known stars. */
export const STAR_FACTS: Partial<Record<number, StarFacts>> = {
  32349: {
    kind: 'White star',
    facts:
      'The Dog Star looks so bright partly because it is close, only 8.6 light-years away. When it is low, our air makes it flash in every color.',
  },
  30438: {
    kind: 'White giant star',
    facts:
      'The second-brightest star of the night is about 310 light-years away and some 10,000 times as luminous as the Sun. Spacecraft have long used it to find their bearings.',
  },
  69673: {
    kind: 'Orange giant star',
    facts:
      'The brightest star in the northern half of the sky is an aging giant 37 light-years away. Follow the curve of the Big Dipper’s handle and “arc to Arcturus”.',
  },
  71683: {
    kind: 'Yellow Sun-like star',
    facts:
      'Better known as Alpha Centauri, this is the nearest star system to ours, just over four light-years away. Your eye blends its two main stars into one.',
  },
  91262: {
    kind: 'Blue-white star',
    facts:
      'Only 25 light-years away, Vega is the brightest corner of the Summer Triangle. Earth’s slow wobble will bring it near the north pole of the sky in about 12,000 years.',
  },
  24608: {
    kind: 'Pair of yellow giant stars',
    facts:
      'What looks like one golden star is two giants circling each other every 104 days. The name is Latin for “little goat”.',
  },
  24436: {
    kind: 'Blue supergiant star',
    facts:
      'Orion’s foot gives off tens of thousands of times as much light as the Sun. Compare its icy color with orange Betelgeuse, across the Belt.',
  },
  37279: {
    kind: 'Yellow-white star',
    facts:
      'At 11 light-years, Procyon is one of our nearest neighbors. Its name means “before the dog”, because from Greece it rises shortly before Sirius.',
  },
  7588: {
    kind: 'Blue-white star',
    facts:
      'The name means “river’s end”, for its place in Eridanus. It spins so fast that it bulges far out at its equator.',
  },
  27989: {
    kind: 'Red supergiant star',
    facts:
      'Put Betelgeuse where the Sun is, and it would swallow the orbit of Mars. It will one day explode as a supernova, at a safe distance from us.',
  },
  68702: {
    kind: 'Blue giant star',
    facts:
      'One of the two Pointers to the Southern Cross. It looks like a neighbor of Alpha Centauri, but is about 90 times farther away.',
  },
  97649: {
    kind: 'White star',
    facts:
      'This corner of the Summer Triangle is just 17 light-years away. It spins once in about nine hours, while the Sun takes nearly a month.',
  },
  60718: {
    kind: 'Blue-white multiple star',
    facts:
      'The foot of the Southern Cross is about 320 light-years away. A small telescope splits it into two hot, blue-white stars.',
  },
  21421: {
    kind: 'Orange giant star',
    facts:
      'The fiery eye of the Bull is more than 40 times as wide as the Sun. Its name means “the follower”, because it trails the Pleiades across the sky.',
  },
  65474: {
    kind: 'Blue-white double star',
    facts:
      'Spica is two hot stars that whirl around each other every four days, too close for a telescope to show apart. The name means “ear of wheat”.',
  },
  80763: {
    kind: 'Red supergiant star',
    facts:
      'The heart of the Scorpion is hundreds of times as wide as the Sun. Its name means “rival of Mars”, and the two are easy to confuse.',
  },
  37826: {
    kind: 'Orange giant star',
    facts:
      'The brighter and more golden of the Twins is 34 light-years away. It is the nearest giant star to the Sun.',
  },
  113368: {
    kind: 'White star',
    facts:
      'Fomalhaut stands alone in a dim part of the sky, 25 light-years away. Space telescopes have photographed a vast ring of dust around it.',
  },
  62434: {
    kind: 'Blue giant star',
    facts:
      'The second-brightest star of the Southern Cross is the one nearest the Pointers. Binoculars show the tiny Jewel Box cluster right beside it.',
  },
  102098: {
    kind: 'White supergiant star',
    facts:
      'The Swan’s tail is well over a thousand light-years away, yet still ranks among our 20 brightest stars. It is by far the most distant corner of the Summer Triangle.',
  },
  71681: {
    kind: 'Orange star',
    facts:
      'The smaller of Alpha Centauri’s two main stars circles its partner every 80 years. It takes a telescope to see them apart.',
  },
  49669: {
    kind: 'Blue-white star',
    facts:
      'The heart of the Lion has a name meaning “little king”. It sits almost exactly on the Sun’s path, so the Moon and planets often pass close by.',
  },
  33579: {
    kind: 'Blue giant star',
    facts:
      'Adhara marks the Great Dog’s hind leg. It is far more luminous than Sirius, but about 50 times farther away.',
  },
  36850: {
    kind: 'White multiple star',
    facts:
      'The whiter of the Twins looks like one star, but is a family of six. A small telescope shows the brightest two points.',
  },
  61084: {
    kind: 'Red giant star',
    facts:
      'The top of the Southern Cross is a cool giant about 89 light-years away. Its warm color stands out against the cross’s blue-white stars.',
  },
  85927: {
    kind: 'Blue-white multiple star',
    facts:
      'Shaula is the sting at the tip of the Scorpion’s tail. With fainter Lesath beside it, it makes a pair called the Cat’s Eyes.',
  },
  25336: {
    kind: 'Blue-white star',
    facts:
      'Orion’s western shoulder is almost four times as hot as the Sun at its surface. Its name is Latin for “female warrior”.',
  },
  25428: {
    kind: 'Blue-white giant star',
    facts:
      'Elnath is the tip of the Bull’s northern horn. It also completes the pentagon of neighboring Auriga.',
  },
  45238: {
    kind: 'White giant star',
    facts:
      'The second-brightest star of the Keel is about 110 light-years away. From Sydney or Cape Town it never sets.',
  },
  26311: {
    kind: 'Blue supergiant star',
    facts:
      'The middle star of Orion’s Belt is more than a thousand light-years away. It gives off hundreds of thousands of times as much energy as the Sun.',
  },
  109268: {
    kind: 'Blue-white star',
    facts:
      'The Crane’s brightest star is about 100 light-years away. Its name comes from the Arabic for “the bright one”.',
  },
  26727: {
    kind: 'Blue supergiant star',
    facts:
      'The eastern star of Orion’s Belt is one of the hottest you can see. The famous Horsehead Nebula lies beside it, far too faint for the eye.',
  },
  39953: {
    kind: 'Blue multiple star',
    facts:
      'This system holds the brightest Wolf-Rayet star in our sky, a rare, massive star that is blowing its outer layers into space.',
  },
  62956: {
    kind: 'White star',
    facts:
      'Alioth is the handle star nearest the Big Dipper’s bowl. It travels through space together with four other stars of the Dipper.',
  },
  15863: {
    kind: 'Yellow-white supergiant star',
    facts:
      'Mirfak is about 500 light-years away. Point binoculars at it and you will find it surrounded by a sparkling cluster.',
  },
  90185: {
    kind: 'Blue-white star',
    facts:
      'This star marks the base of the Teapot’s spout. Its name blends Arabic and Latin to mean the southern part of the archer’s bow.',
  },
  54061: {
    kind: 'Orange giant star',
    facts:
      'Dubhe is the lip of the Big Dipper’s bowl, and its only orange star. A line from Merak through Dubhe leads to Polaris.',
  },
  34444: {
    kind: 'Yellow-white supergiant star',
    facts:
      'Wezen shares the Great Dog with Sirius, but is well over a hundred times farther away. Only an enormous star could look this bright from there.',
  },
  67301: {
    kind: 'Blue-white star',
    facts:
      'The tip of the Big Dipper’s handle is the hottest of its seven stars. Carry on along the handle’s curve to reach Arcturus.',
  },
  41037: {
    kind: 'Orange giant star',
    facts:
      'Avior is one of the four stars of the False Cross. It got its name in the 1930s, for a navigation almanac used by the Royal Air Force.',
  },
  86228: {
    kind: 'Yellow-white giant star',
    facts:
      'Sargas shines at the southern bend of the Scorpion’s tail. Its name goes back to ancient Mesopotamia.',
  },
  28360: {
    kind: 'White double star',
    facts:
      'The Charioteer’s shoulder is a pair of nearly identical stars. They circle each other every four days, and dim slightly as each passes in front.',
  },
  82273: {
    kind: 'Orange giant star',
    facts:
      'Atria is the brightest corner of the Southern Triangle. Its name is simply short for Alpha Trianguli Australis.',
  },
  31681: {
    kind: 'White star',
    facts:
      'Alhena marks the foot of the twin Pollux. Look for it a little more than halfway from Pollux to Betelgeuse.',
  },
  42913: {
    kind: 'White multiple star',
    facts:
      'This corner of the False Cross is about 80 light-years away. Two of its stars eclipse each other as they orbit every 45 days.',
  },
  100751: {
    kind: 'Blue-white star',
    facts:
      'One of the few stars with an English name. It was coined in the 1930s for a navigation almanac used by the Royal Air Force.',
  },
  11767: {
    kind: 'Yellow supergiant star',
    facts:
      'The whole northern sky seems to turn around Polaris, so it always shows you north. Its height above the horizon nearly matches your latitude.',
  },
  30324: {
    kind: 'Blue giant star',
    facts:
      'Mirzam is the Great Dog’s front paw. It is known as the herald of Sirius, because it rises just ahead of it.',
  },
  46390: {
    kind: 'Orange giant star',
    facts:
      'The heart of the Water Snake has a name meaning “the solitary one”. No other bright star lies near it.',
  },
  9884: {
    kind: 'Orange giant star',
    facts: 'The Ram’s brightest star is 66 light-years away. Its name comes from the Arabic for “lamb”.',
  },
  53910: {
    facts:
      'Merak and Dubhe are the Pointers at the end of the Big Dipper’s bowl. Follow them for five times their gap to reach Polaris.',
  },
  58001: { facts: 'Phecda is the corner of the Big Dipper’s bowl that lies under the handle.' },
  4427: { facts: 'The middle star of Cassiopeia’s W spins so fast that it flings off a disk of gas.' },
  6686: {
    facts: 'Ruchbah marks the shallow dip of Cassiopeia’s W. Its name comes from the Arabic for “knee”.',
  },
  65378: {
    facts:
      'Look closely at the bend of the Big Dipper’s handle to see faint Alcor beside Mizar. Spotting it is a traditional test of eyesight.',
  },
  72607: {
    facts:
      'The brightest star in the Little Dipper’s bowl. It and its neighbor Pherkad circle Polaris as the Guardians of the Pole.',
  },
  677: { facts: 'Alpheratz is both the head of Andromeda and a corner of the Great Square of Pegasus.' },
  5447: {
    facts:
      'This red giant is the signpost to the Andromeda Galaxy, which lies less than a fist’s width to its northwest.',
  },
  113963: { facts: 'Markab is the southwest corner of the Great Square, where the neck of Pegasus begins.' },
  113881: {
    facts: 'The northwest corner of the Great Square is a red giant whose brightness slowly wavers.',
  },
  3179: { facts: 'This orange giant marks the heart of Queen Cassiopeia, at the deeper point of the W.' },
  57632: { facts: 'Denebola is 36 light-years away. Its name comes from the Arabic for “tail of the lion”.' },
  50583: {
    facts:
      'The brightest star in the curve of the Lion’s mane. A telescope splits it into two golden giants.',
  },
  76267: {
    facts: 'The jewel of the Northern Crown is also known as Gemma. It is about 75 light-years away.',
  },
  95947: {
    facts: 'The Swan’s beak is a favorite double star. A small telescope shows one gold star and one blue.',
  },
  14576: {
    facts:
      'The Demon Star marks the head of Medusa. Every 2.9 days it fades for a few hours, as a dimmer companion passes in front.',
  },
  10826: {
    kind: 'Red giant star',
    facts:
      'Mira, “the wonderful”, pulses about every 11 months. At its best it is easy to see, and then it vanishes from sight for months.',
  },
  25930: {
    facts:
      'The western star of Orion’s Belt lies almost on the sky’s equator, so it rises due east and sets due west.',
  },
  3419: { facts: 'The tail of the Sea Monster is an orange giant, standing alone in a dim stretch of sky.' },
};
