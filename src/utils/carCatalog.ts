import type { CarName, CatalogMake, CatalogModel } from '../services/generated';
import { foldForSearch } from './text';

/** Also ignores separators, so that "nbox" and "Ｎーbox" match "N-BOX". */
function foldCarName(text: string): string {
  return foldForSearch(text).replace(/[-ー−・:.]/g, '');
}

function matchesKeyword(names: string[], keyword: string): boolean {
  const foldedKeyword = foldCarName(keyword);
  return names.some((name) => foldCarName(name).includes(foldedKeyword));
}

/** Without `model`, the result has empty model names and stands for every model of `make`. */
export function toCarName(make: CatalogMake, model?: CatalogModel): CarName {
  return {
    make: make.name,
    makeJa: make.nameJa,
    model: model?.name ?? '',
    modelJa: model?.nameJa ?? '',
  };
}

export function searchMakes(makes: CatalogMake[], keyword: string): CatalogMake[] {
  return makes.filter((make) => matchesKeyword([make.name, make.nameJa], keyword));
}

function removeMakePrefix(keyword: string, make: CatalogMake): string {
  const foldedKeyword = foldCarName(keyword);
  const prefix = [make.name, make.nameJa]
    .map(foldCarName)
    .find((name) => foldedKeyword.startsWith(name));
  return foldedKeyword.slice(prefix?.length);
}

/** `keyword` is part of a model's name, optionally after its make. Each may be in either language. */
export function searchModels(makes: CatalogMake[], keyword: string): CarName[] {
  return makes.flatMap((make) => {
    const modelKeyword = removeMakePrefix(keyword, make);
    return make.models
      .filter((model) => matchesKeyword([model.name, model.nameJa], modelKeyword))
      .map((model) => toCarName(make, model));
  });
}

/** Drops the other fields of a vehicle or work record. */
export function pickCarName({ make, model, makeJa, modelJa }: CarName): CarName {
  return { make, model, makeJa, modelJa };
}

export function getDistinctCarNames(cars: CarName[]): CarName[] {
  const carByName = new Map(cars.map((car) => [`${car.make} ${car.model}`, pickCarName(car)]));
  return [...carByName.values()];
}
