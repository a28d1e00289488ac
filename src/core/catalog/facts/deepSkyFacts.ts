/** By deep-sky object ID. */
export const DEEP_SKY_FACTS: Record<string, { subtitle: string; facts: string }> = {
  M45: {
    subtitle: 'The Seven Sisters',
    facts:
      'Most people see six stars in this tiny dipper shape, and binoculars show dozens. They were born together about 100 million years ago.',
  },
  Mel25: {
    subtitle: 'The face of the Bull',
    facts:
      'This V of stars is the nearest open cluster, about 150 light-years away. Bright Aldebaran is not a member: it lies less than half as far.',
  },
  M42: {
    subtitle: 'A nursery of new stars',
    facts:
      'The fuzzy middle “star” of Orion’s sword is a glowing cloud where stars are being born, about 1,300 light-years away. Binoculars show it as a misty fan.',
  },
  M31: {
    subtitle: 'The nearest large galaxy',
    facts:
      'The light of this faint oval smudge set out 2.5 million years ago. Look slightly to one side of it, where your eye is more sensitive, and it stands out better.',
  },
  M33: {
    subtitle: 'A neighboring spiral galaxy',
    facts:
      'The third-largest galaxy of our Local Group, after Andromeda and the Milky Way. Its light is spread so thinly that a dark sky matters more than magnification.',
  },
  M44: {
    subtitle: 'Also called Praesepe, the Manger',
    facts:
      'Known since ancient times as a little mist in the Crab. Galileo’s telescope revealed a swarm of stars, and your binoculars will too.',
  },
  NGC869: {
    subtitle: 'Two clusters side by side',
    facts:
      'A hazy patch between Perseus and Cassiopeia that binoculars split into two glittering clusters. Both are young, and more than 7,000 light-years away.',
  },
  Mel20: {
    subtitle: 'The stars around Mirfak',
    facts:
      'A loose swarm of young, blue-white stars around the brightest star of Perseus. It is too wide for most telescopes and perfect for binoculars.',
  },
  Mel111: {
    subtitle: 'Berenice’s flowing hair',
    facts:
      'A wide sprinkle of faint stars that was once seen as the tuft of the Lion’s tail. At about 280 light-years, it is one of the nearest clusters.',
  },
  M13: {
    subtitle: 'The great globular of the north',
    facts:
      'Several hundred thousand ancient stars packed into a ball, which looks like a fuzzy star in binoculars. A radio message was beamed toward it in 1974.',
  },
  M35: {
    subtitle: 'At the feet of the Twins',
    facts:
      'Hundreds of stars cover a patch about as wide as the full Moon. Binoculars show a grainy glow by Castor’s foot.',
  },
  M41: {
    subtitle: 'Just south of Sirius',
    facts:
      'Put Sirius at the northern edge of your binocular view, and this cluster appears near the middle. It is about as wide as the full Moon.',
  },
  M6: {
    subtitle: 'Near the Scorpion’s sting',
    facts:
      'Its brighter stars trace the open wings of a butterfly. Binoculars can frame it together with the larger Ptolemy Cluster.',
  },
  M7: {
    subtitle: 'Beside the Scorpion’s sting',
    facts:
      'Ptolemy recorded this misty patch almost 1,900 years ago. Binoculars turn it into dozens of stars set against the Milky Way.',
  },
  M8: {
    subtitle: 'Steam from the Teapot’s spout',
    facts:
      'A vast cloud of glowing gas where stars are forming, some 4,000 light-years away. Binoculars show an oval mist with a small cluster inside.',
  },
  M22: {
    subtitle: 'Beside the Teapot’s lid',
    facts:
      'One of the nearest and brightest globular clusters, about 10,000 light-years away. In binoculars it is a round ball of haze.',
  },
  M11: {
    subtitle: 'A crowded open cluster',
    facts:
      'Nearly 3,000 stars make this one of the richest open clusters known. Its wedge shape reminded an early observer of ducks in flight.',
  },
  IC2391: {
    subtitle: 'Beside the False Cross',
    facts:
      'A bright, loose handful of young stars about 500 light-years away. The eye sees its brightest member, and binoculars add the rest.',
  },
  LMC: {
    subtitle: 'A satellite of the Milky Way',
    facts:
      'What looks like a stray piece of the Milky Way is a whole galaxy, about 160,000 light-years away. The bright knot in binoculars is the Tarantula Nebula.',
  },
  SMC: {
    subtitle: 'A satellite of the Milky Way',
    facts:
      'This small, faint cloud is a dwarf galaxy about 200,000 light-years away. The fuzzy “star” beside it is the cluster 47 Tucanae.',
  },
  NGC104: {
    subtitle: 'Second-brightest globular cluster',
    facts:
      'What looks like one fuzzy star is hundreds of thousands of stars. It only seems to sit beside the Small Magellanic Cloud, which is over ten times farther.',
  },
  NGC5139: {
    subtitle: 'Brightest globular cluster',
    facts:
      'The Milky Way’s largest globular cluster holds about ten million stars. It may be the core of a small galaxy that ours swallowed.',
  },
  NGC3372: {
    subtitle: 'A giant nursery of stars',
    facts:
      'This bright patch of the southern Milky Way is far larger than the Orion Nebula. Its unstable star Eta Carinae briefly became the second-brightest in the night sky in 1843.',
  },
  IC2602: {
    subtitle: 'The Theta Carinae Cluster',
    facts:
      'A sparkling group of young, blue-white stars, a little under 500 light-years away. The eye sees one star in a haze, and binoculars show dozens.',
  },
  NGC3532: {
    subtitle: 'Between Crux and the False Cross',
    facts:
      'Its stars glitter like silver coins at the bottom of a well. It was the first target of the Hubble Space Telescope, in 1990.',
  },
};
