import type { CatalogStar } from './catalog';

export const GREEK_LETTER_NAMES: Readonly<Record<string, string>> = {
  α: 'Alpha',
  β: 'Beta',
  γ: 'Gamma',
  δ: 'Delta',
  ε: 'Epsilon',
  ζ: 'Zeta',
  η: 'Eta',
  θ: 'Theta',
  ι: 'Iota',
  κ: 'Kappa',
  λ: 'Lambda',
  μ: 'Mu',
  ν: 'Nu',
  ξ: 'Xi',
  ο: 'Omicron',
  π: 'Pi',
  ρ: 'Rho',
  σ: 'Sigma',
  τ: 'Tau',
  υ: 'Upsilon',
  φ: 'Phi',
  χ: 'Chi',
  ψ: 'Psi',
  ω: 'Omega',
};

/** Returns the Bayer ("Gamma² Velorum"), else the Flamsteed ("61 Cygni"), else the HIP designation. */
export function formatStarDesignation({ bayer, flamsteed, hipId, constellation }: CatalogStar): string {
  if (bayer !== null) {
    const spelledLetter = bayer.replace(/[α-ω]/, (letter) => GREEK_LETTER_NAMES[letter]);
    return `${spelledLetter} ${constellation.genitive}`;
  }
  return flamsteed === null ? formatHipDesignation(hipId) : `${flamsteed} ${constellation.genitive}`;
}

export function formatHipDesignation(hipId: number): string {
  return `HIP ${hipId}`;
}
