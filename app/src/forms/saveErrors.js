/**
 * Maps a refused save to a form whose inputs are in `fieldOrder`, main identifier first. `fields`
 * are the inputs to correct, in that order: none for an error such as full storage.
 */
export const describeSaveError = (error, fieldOrder) => {
  const [identifierField] = fieldOrder;
  // A conflict has no field error, since its notice is already beside the field.
  if (error.code === 'duplicate_vehicle') return { fieldErrors: {}, fields: [identifierField] };
  if (error.code === 'key_in_use') return { fieldErrors: {}, fields: ['keyNumber'] };

  const { identifier, ...fieldErrors } = error.details?.fieldErrors ?? {};
  if (identifier) fieldErrors[identifierField] ??= identifier;
  return { fieldErrors, fields: fieldOrder.filter((field) => field in fieldErrors) };
};
