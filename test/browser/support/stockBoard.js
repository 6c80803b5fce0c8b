export const getVehicleRows = (page) => page.getByTestId('vehicle-row');

export const getEmptyBoard = (page) => page.getByText('No vehicles yet – check in your first car.');
