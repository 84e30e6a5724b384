/** A report is printed, so its colours do not change with the theme. */
export const reportColors = { paper: '#FFFFFF', ink: '#000000', rule: '#DCE4DF' };

export const brandColorPresets = [
  { name: 'green', color: '#0F6B4A' },
  { name: 'pine', color: '#173F2A' },
  { name: 'teal', color: '#0B7285' },
  { name: 'blue', color: '#1A56C0' },
  { name: 'navy', color: '#16294A' },
  { name: 'purple', color: '#5A2D82' },
  { name: 'burgundy', color: '#7B1E2B' },
  { name: 'orange', color: '#C2500F' },
  { name: 'gold', color: '#D4A72C' },
  { name: 'charcoal', color: '#2F3437' },
] as const;
