export const LANGUAGES = ['en', 'hu'] as const;

export type Language = (typeof LANGUAGES)[number];

/** One phrase in every language. */
export type Words = Record<Language, string>;
