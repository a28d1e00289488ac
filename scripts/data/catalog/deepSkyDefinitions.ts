export interface DeepSkyDefinition {
  /** The feature ID in the source's `messier.json` or `dsos.bright.json`. */
  sourceId: string;
  name: string;
  designations: string[];
  minDarkBortle: number;
  needsBinoculars?: boolean;
  /** Replaces the source's size, in its format: `major` or `majorxminor`. */
  sizeArcmin?: string;
  positionAngleDeg?: number;
}

/** Model-compiled. Position, type, magnitude and size come from the source. */
export const DEEP_SKY_DEFINITIONS: DeepSkyDefinition[] = [
  { sourceId: 'M 45', name: 'Pleiades', designations: ['M45'], minDarkBortle: 8 },
  { sourceId: 'C 41', name: 'Hyades', designations: ['Mel 25', 'Caldwell 41'], minDarkBortle: 7 },
  { sourceId: 'NGC 1976', name: 'Orion Nebula', designations: ['M42', 'NGC 1976'], minDarkBortle: 7 },
  {
    sourceId: 'NGC 224',
    name: 'Andromeda Galaxy',
    designations: ['M31', 'NGC 224'],
    minDarkBortle: 5,
    positionAngleDeg: 35,
  },
  {
    sourceId: 'NGC 598',
    name: 'Triangulum Galaxy',
    designations: ['M33', 'NGC 598'],
    minDarkBortle: 4,
    needsBinoculars: true,
    positionAngleDeg: 23,
  },
  { sourceId: 'NGC 2632', name: 'Beehive Cluster', designations: ['M44', 'NGC 2632'], minDarkBortle: 5 },
  // The source's position for NGC 884 lies midway between the two clusters.
  {
    sourceId: 'NGC 884',
    name: 'Double Cluster',
    designations: ['NGC 869', 'NGC 884', 'Caldwell 14'],
    minDarkBortle: 5,
    sizeArcmin: '60x30',
    positionAngleDeg: 90,
  },
  { sourceId: 'Cr 39', name: 'Alpha Persei Cluster', designations: ['Mel 20'], minDarkBortle: 6 },
  { sourceId: 'Cr 256', name: 'Coma Star Cluster', designations: ['Mel 111'], minDarkBortle: 4 },
  {
    sourceId: 'M13',
    name: 'Hercules Cluster',
    designations: ['M13', 'NGC 6205'],
    minDarkBortle: 6,
    needsBinoculars: true,
  },
  {
    sourceId: 'M35',
    name: 'Shoe-Buckle Cluster',
    designations: ['M35', 'NGC 2168'],
    minDarkBortle: 6,
    needsBinoculars: true,
  },
  {
    sourceId: 'M41',
    name: 'Little Beehive Cluster',
    designations: ['M41', 'NGC 2287'],
    minDarkBortle: 6,
    needsBinoculars: true,
  },
  {
    sourceId: 'M6',
    name: 'Butterfly Cluster',
    designations: ['M6', 'NGC 6405'],
    minDarkBortle: 6,
    needsBinoculars: true,
  },
  { sourceId: 'M7', name: 'Ptolemy Cluster', designations: ['M7', 'NGC 6475'], minDarkBortle: 5 },
  {
    sourceId: 'M8',
    name: 'Lagoon Nebula',
    designations: ['M8', 'NGC 6523'],
    minDarkBortle: 5,
    needsBinoculars: true,
    positionAngleDeg: 90,
  },
  {
    sourceId: 'M22',
    name: 'Sagittarius Cluster',
    designations: ['M22', 'NGC 6656'],
    minDarkBortle: 5,
    needsBinoculars: true,
  },
  {
    sourceId: 'M11',
    name: 'Wild Duck Cluster',
    designations: ['M11', 'NGC 6705'],
    minDarkBortle: 5,
    needsBinoculars: true,
  },
  {
    sourceId: 'IC 2391',
    name: 'Omicron Velorum Cluster',
    designations: ['IC 2391', 'Caldwell 85'],
    minDarkBortle: 6,
  },
  {
    sourceId: 'PGC 17223',
    name: 'Large Magellanic Cloud',
    designations: ['LMC'],
    minDarkBortle: 5,
    sizeArcmin: '645x550',
    positionAngleDeg: 170,
  },
  {
    sourceId: 'NGC 292',
    name: 'Small Magellanic Cloud',
    designations: ['SMC', 'NGC 292'],
    minDarkBortle: 4,
    positionAngleDeg: 45,
  },
  { sourceId: 'NGC 104', name: '47 Tucanae', designations: ['NGC 104', 'Caldwell 106'], minDarkBortle: 5 },
  {
    sourceId: 'NGC 5139',
    name: 'Omega Centauri',
    designations: ['NGC 5139', 'Caldwell 80'],
    minDarkBortle: 5,
  },
  {
    sourceId: 'NGC 3372',
    name: 'Carina Nebula',
    designations: ['NGC 3372', 'Caldwell 92'],
    minDarkBortle: 5,
  },
  {
    sourceId: 'IC 2602',
    name: 'Southern Pleiades',
    designations: ['IC 2602', 'Caldwell 102'],
    minDarkBortle: 6,
  },
  {
    sourceId: 'NGC 3532',
    name: 'Wishing Well Cluster',
    designations: ['NGC 3532', 'Caldwell 91'],
    minDarkBortle: 5,
  },
];
