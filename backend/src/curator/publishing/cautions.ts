import { foldName, type DraftList } from '@mennyi/pricing';

/** A copied zone row that keeps its id is valid, but would charge one place's fee for another. */
export function zoneCautions({ providers }: DraftList): string[] {
  const zones = providers.flatMap(provider => provider.zones);
  const names = new Map(zones.map(({ id, name }) => [id, name]));
  const cautions = zones.flatMap(({ id, name }) => {
    const other = names.get(id) ?? name;
    return foldName(other) === foldName(name)
      ? []
      : `The zones "${name}" and "${other}" share the id "${id}", so they count as one place. If they are two, empty the id of the new one.`;
  });
  return [...new Set(cautions)];
}

export function staleCautions(live: DraftList | null, { version }: DraftList): string[] {
  return version !== undefined && version < (live?.version ?? 0)
    ? [`Your file began as version ${version}. Check that it undoes no later change by accident.`]
    : [];
}
