import { draftListSchema, LIST_FIELDS } from '@mennyi/pricing';
import { columnsOf, sheet, type Sheet } from './layout';

/** Alone in a row's first value, it stands for a list that is there but empty. */
export const NO_ITEMS = '(none)';

// What the curator edits comes first.
const { format, version, publishedAt, validatedAt, currency, ...edited } = LIST_FIELDS;
const generalColumns = columnsOf(
  { ...edited, currency, format, version, publishedAt, validatedAt },
  draftListSchema,
);

export const GENERAL: Sheet = {
  name: 'General',
  about:
    'One row: whether the prices are a sample, and the taxi fare. Publishing sets the version and its dates.',
  fields: LIST_FIELDS,
  schema: draftListSchema,
  values: generalColumns,
  columns: generalColumns,
};

const PROVIDERS = sheet('Providers', GENERAL, 'providers', {
  about: 'The companies, with their airport fee and the address of their price page.',
  title: 'name',
});
export const ZONES = sheet('Zones', PROVIDERS, 'zones', {
  about: 'The outer zones where a rental may end, and the fee for ending there.',
  title: 'name',
});
const PLANS = sheet('Plans', PROVIDERS, 'plans', {
  about: 'Monthly fees, and who may have each plan. Separate requirements with commas.',
  title: 'name',
});
const TARIFFS = sheet('Tariffs', PLANS, 'vehicleTariffs', {
  about: 'A row for each vehicle under each plan: start fee, minute and km rates, limits.',
  title: 'vehicleModel',
});
export const PACKAGES = sheet('Packages', TARIFFS, 'packages', {
  about: 'The hourly, daily and multi-day prices of each tariff.',
});
const OTHERS = [
  sheet('Plan zone fees', PLANS, 'zoneFeesHuf', {
    about: "Only where a plan's fee for a zone differs from the one on Zones.",
    keyedBy: ZONES,
  }),
  sheet('Vignettes', GENERAL, 'vignettes', { about: 'The motorway vignettes on sale.' }),
  sheet('Vehicle vignettes', TARIFFS, 'vignettes', {
    about: 'Only for vehicles with other vignette prices, such as vans.',
  }),
  sheet('Category names', GENERAL, 'categoryLabels', {
    about: 'What the app calls each category of Tariffs, in both languages.',
  }),
  sheet('Requirement names', GENERAL, 'eligibilityLabels', {
    about: 'What the app calls each requirement of Plans, in both languages.',
  }),
];

/** Each after those that it points at. */
export const ITEM_SHEETS = [PROVIDERS, ZONES, PLANS, TARIFFS, PACKAGES, ...OTHERS];

/** The most often edited first. */
export const TAB_ORDER = [TARIFFS, PACKAGES, PLANS, PROVIDERS, ZONES, ...OTHERS, GENERAL];
