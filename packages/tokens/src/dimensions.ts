export const spacing = { xs: 4, sm: 8, md: 12, lg: 20, xl: 28, xxl: 40, gutter: 20 } as const;

export const radius = { control: 12, card: 14, dialog: 16, sheet: 24, pill: 999 } as const;

/** Minimum sizes of touch targets, in points. */
export const sizes = { target: 48, button: 56, play: 64, record: 96 } as const;

export const motion = { fastMs: 180, slowMs: 280 } as const;
