export const colors = {
  navy: "#151D4F",
  link: "#1E2B6B",
  /** Dots, bars and icons on navy. As text, or under white text, use `accentStrong`. */
  accent: "#F97316",
  accentStrong: "#C2410C",

  page: "#F7F8FC",
  card: "#FFFFFF",
  field: "#F4F6FB",
  navyTint: "#EEF3FF",
  accentTint: "#FFF7ED",
  hairline: "#E5E7EB",
  fieldEdge: "#64748B",

  strong: "#111827",
  body: "#374151",
  /** On white and on the page. On a tinted fill, use `secondaryOnTint`. */
  secondary: "#6B7280",
  secondaryOnTint: "#4B5563",

  onNavy: "#FFFFFF",
  secondaryOnNavy: "#A0C4FF",
  discOnNavy: "rgba(255, 255, 255, 0.12)",

  signInButton: "#376197",
  danger: "#DC2626",
  dangerStrong: "#B91C1C",
  dangerTint: "#FEE2E2",
  scrim: "rgba(0, 0, 0, 0.45)",
  viewer: "#000000",
} as const;
export type ColorName = keyof typeof colors;

export const gradients = {
  signIn: ["#B1D1FF", "#D8E8FF", "#FFFFFF"],
  wideSignIn: ["#152D5A", "#1D3258", "#241566"],
  ring: [colors.accent, colors.navy],
} as const;

/** Ink on a fill, for notices and icon tiles. */
export const tones = {
  info: { ink: colors.link, fill: colors.navyTint, edge: colors.navyTint },
  accent: { ink: colors.accentStrong, fill: colors.accentTint, edge: colors.accentTint },
  neutral: { ink: colors.secondaryOnTint, fill: "#F3F4F6", edge: colors.hairline },
  warning: { ink: "#92400E", fill: "#FEF3C7", edge: "#FCD34D" },
  danger: { ink: colors.dangerStrong, fill: colors.dangerTint, edge: colors.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const statusLooks = {
  received: { ink: "#374151", fill: "#F3F4F6", icon: "paper-plane-outline" },
  in_progress: { ink: "#2563EB", fill: "#EFF6FF", icon: "eye-outline" },
  awaiting_customer: { ink: "#B45309", fill: "#FFFBEB", icon: "time-outline" },
  approved: { ink: "#15803D", fill: "#F0FDF4", icon: "checkmark-circle-outline" },
  rejected: { ink: "#B91C1C", fill: "#FEF2F2", icon: "close-circle-outline" },
  closed: { ink: "#4B5563", fill: "#F3F4F6", icon: "lock-closed-outline" },
} as const;

export const typeScale = {
  display: { fontSize: 28, lineHeight: 36, weight: "bold", color: "strong" },
  title: { fontSize: 20, lineHeight: 28, weight: "bold", color: "strong" },
  header: { fontSize: 17, lineHeight: 24, weight: "semibold", color: "strong" },
  cardTitle: { fontSize: 16, lineHeight: 22, weight: "semibold", color: "strong" },
  body: { fontSize: 15, lineHeight: 22, weight: "regular", color: "body" },
  fact: { fontSize: 14, lineHeight: 20, weight: "regular", color: "body" },
  secondary: { fontSize: 13, lineHeight: 18, weight: "regular", color: "secondary" },
  meta: { fontSize: 12, lineHeight: 16, weight: "regular", color: "secondary" },
} as const;

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, section: 20, lg: 24, xl: 32 } as const;

export const radius = {
  corner: 4,
  thumbnail: 8,
  field: 10,
  bubble: 12,
  card: 16,
  pill: 20,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 52,
  header: 70,
  /** How far a screen's first card reaches up into the header. */
  overlap: 24,
  dialog: 400,
  signInCard: 460,
  column: 720,
  /** From this window width, sign-in is a card on navy. */
  wide: 768,
} as const;

export const shadows = {
  card: { boxShadow: "0 2px 8px rgba(0, 0, 0, 0.05)" },
  raised: { boxShadow: "0 4px 12px rgba(0, 0, 0, 0.1)" },
  dialog: { boxShadow: "0 8px 24px rgba(0, 0, 0, 0.2)" },
} as const;

export const opacity = { pressed: 0.8, disabled: 0.5 } as const;

/** Two taps within this time are one double tap. */
export const DOUBLE_TAP_MS = 300;
