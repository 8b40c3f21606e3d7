export type Language = 'en' | 'hu';

/** One phrase in every language. */
export type Words = Record<Language, string>;
