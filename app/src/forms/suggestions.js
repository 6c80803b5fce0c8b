import { formatMake, formatModel } from '@keyrail/domain/formatting';
import { MAKE_CATALOGUE } from '@keyrail/domain/makeCatalogue';
import { foldText } from '@keyrail/domain/text';

const CATALOGUE_VEHICLES = MAKE_CATALOGUE.flatMap(({ make, models }) =>
  models.map((model) => ({ make, model })),
);

const getOrAddEntry = (entries, name, formatName) => {
  const key = foldText(name);
  if (!entries.has(key)) {
    entries.set(key, { key, name: formatName(name), stockCount: 0, models: new Map() });
  }
  return entries.get(key);
};

/** Indexes the makes and models of the catalogue and of `vehicles`, with their counts in stock. */
export const buildMakeIndex = (vehicles) => {
  const makeIndex = new Map();
  const addVehicle = ({ make, model }, stockCount) => {
    const makeEntry = getOrAddEntry(makeIndex, make, formatMake);
    makeEntry.stockCount += stockCount;
    getOrAddEntry(makeEntry.models, model, formatModel).stockCount += stockCount;
  };
  CATALOGUE_VEHICLES.forEach((vehicle) => addVehicle(vehicle, 0));
  vehicles.filter(({ make }) => foldText(make)).forEach((vehicle) => addVehicle(vehicle, 1));
  return makeIndex;
};

/** The names that start with `text`. A complete name keeps the whole list, to allow another choice. */
const listNames = (entries, text) => {
  const prefix = entries.has(foldText(text)) ? '' : foldText(text);
  return [...entries.values()]
    .filter(({ key }) => key !== '' && key.startsWith(prefix))
    .sort((first, second) => second.stockCount - first.stockCount)
    .map(({ name }) => name);
};

/** `{ field, names }`: makes until `make` is a known one, then its models. The most stocked is first. */
export const listSuggestions = (makeIndex, { make, model }) => {
  const makeEntry = makeIndex.get(foldText(make));
  return makeEntry
    ? { field: 'model', names: listNames(makeEntry.models, model) }
    : { field: 'make', names: listNames(makeIndex, make) };
};
