/** What the user has paid for. Mennyi is free, so nothing asks yet. */
export interface Entitlements {
  getTier(): Promise<'free'>;
}
