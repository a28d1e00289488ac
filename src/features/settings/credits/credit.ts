import { BSD_3_CLAUSE_TERMS, MIT_TERMS, OPEN_FONT_TERMS } from './licenseTerms';

export interface Credit {
  readonly source: string;
  readonly usage: string;
  readonly license: string;
  /** The paragraphs that the licence requires the app to show. */
  readonly notice?: readonly string[];
}

export function createMitCredit(source: string, usage: string, ...copyrights: string[]): Credit {
  return { source, usage, license: 'MIT License', notice: [...copyrights, ...MIT_TERMS] };
}

export function createBsdCredit(source: string, usage: string, copyright: string): Credit {
  return { source, usage, license: 'BSD 3-Clause License', notice: [copyright, ...BSD_3_CLAUSE_TERMS] };
}

export function createTypefaceCredit(source: string, usage: string, copyright: string): Credit {
  return { source, usage, license: 'SIL Open Font License 1.1', notice: [copyright, ...OPEN_FONT_TERMS] };
}
