export const PHOTO_SOURCES = [
  { source: "camera", icon: "camera-outline" },
  { source: "library", icon: "images-outline" },
] as const;
