import { foldName, type DraftList, type Provider } from '@mennyi/pricing';

interface Named {
  id: string;
  name: string;
}

/** What users would lose: a provider, or an id that their settings and journeys hold. */
export function losses(before: DraftList, after: DraftList): string[] {
  const offered = after.providers.filter(offersCars);
  return before.providers.filter(offersCars).flatMap(old => {
    const next =
      offered.find(({ id }) => id === old.id) ??
      offered.find(({ name }) => foldName(name) === foldName(old.name));
    if (!next) {
      return `${old.name}: the provider vanishes from the results`;
    }
    const inner = [...changedIds(old.plans, next.plans), ...changedIds(old.zones, next.zones)];
    return [...changedIds([old], [next]), ...inner.map(loss => `${old.name} · ${loss}`)];
  });
}

function offersCars({ active, plans }: Provider): boolean {
  return active && plans.some(plan => plan.vehicleTariffs.length > 0);
}

function changedIds(before: Named[], after: Named[]): string[] {
  const nameById = new Map(after.map(({ id, name }) => [id, foldName(name)]));
  const names = new Set(nameById.values());
  return before
    .filter(({ id, name }) => names.has(foldName(name)) && nameById.get(id) !== foldName(name))
    .map(
      ({ id, name }) => `${name}: its id is no longer "${id}", so users lose their choice of it`,
    );
}
