import { normalizeName } from '@prepline/contract';

export interface VehicleModel {
  make: string;
  model: string;
}

const MAX_SUGGESTION_COUNT = 8;

function normalizeForMatch(text: string): string {
  return normalizeName(text).toLowerCase();
}

/** Returns the known models that complete `input`, and none once `input` names one of them. */
export function suggestModels(
  knownModels: readonly VehicleModel[],
  input: VehicleModel,
): VehicleModel[] {
  const make = normalizeForMatch(input.make);
  const model = normalizeForMatch(input.model);
  const matches = knownModels.filter(
    (known) =>
      normalizeForMatch(known.make).startsWith(make) &&
      normalizeForMatch(known.model).startsWith(model),
  );

  const isComplete = (known: VehicleModel): boolean =>
    normalizeForMatch(known.make) === make && normalizeForMatch(known.model) === model;
  if (model !== '' && matches.some(isComplete)) return [];

  return matches.filter((known) => !isComplete(known)).slice(0, MAX_SUGGESTION_COUNT);
}
