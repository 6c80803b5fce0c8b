import {
  formatColour,
  formatFuelType,
  formatMakeAndModel,
  formatMileage,
  joinCaption,
} from '@keyrail/domain/formatting';

/** "Blue · 2019 · Petrol · 42,310 mi", without the parts that are not recorded. */
export const formatVehicleCaption = ({ isNew, colour, year, fuelType, mileage }) =>
  joinCaption([
    isNew && 'New',
    colour && formatColour(colour),
    year,
    fuelType && formatFuelType(fuelType),
    formatMileage(mileage),
  ]);

export const formatVehicleName = (vehicle) => formatMakeAndModel(vehicle) || 'No make or model';
