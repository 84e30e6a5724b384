export const spacing = { tight: 4, small: 8, gap: 12, card: 16, margin: 20, section: 28 } as const;

export const radii = { input: 12, card: 16, tile: 20, sheet: 24, header: 30, pill: 999 } as const;

/** Minimum heights for a gloved thumb. */
export const touchTargets = { minimum: 48, field: 52, primary: 56 } as const;
